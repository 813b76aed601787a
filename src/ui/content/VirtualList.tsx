import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import { Platform, useWindowDimensions } from 'react-native';
import { usePane } from '../layout/pane';

/** Only the native scroll view accepts these props. */
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

/**
 * A list that renders only visible rows. Pass `extraData` if a row depends on more than its item.
 * In `contentContainerStyle`, use `paddingLeft` and `paddingRight`, not `paddingHorizontal`.
 */
export function VirtualList<Item>(props: LegendListProps<Item>) {
  const { width } = usePane();
  const { height } = useWindowDimensions();
  return (
    <LegendList
      estimatedListSize={{ width, height }}
      recycleItems={false}
      tabIndex={0}
      {...KEYBOARD_PROPS}
      style={{ flex: 1 }}
      {...props}
    />
  );
}
