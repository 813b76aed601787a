import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import { memo, type ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { usePane } from '../layout/pane';

/** Only the native scroll view accepts this prop. */
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled' as const },
});

/**
 * Skips updates while the screen is hidden. Hidden rows can measure zero, and the list then mounts
 * every row to fill its viewport.
 */
const FrozenWhileHidden = memo(
  function FrozenWhileHidden({ children }: { isHidden: boolean; children: ReactNode }) {
    return children;
  },
  (_, nextProps) => nextProps.isHidden,
);

/**
 * A list that renders only visible rows. Pass `extraData` if a row depends on more than its item.
 * In `contentContainerStyle`, use `paddingLeft` and `paddingRight`, not `paddingHorizontal`.
 */
export function VirtualList<Item>(props: LegendListProps<Item>) {
  const { width, isFocused } = usePane();
  const { height } = useWindowDimensions();
  return (
    <FrozenWhileHidden isHidden={!isFocused}>
      <LegendList
        estimatedListSize={{ width, height }}
        recycleItems={false}
        {...KEYBOARD_PROPS}
        style={{ flex: 1 }}
        {...props}
      />
    </FrozenWhileHidden>
  );
}
