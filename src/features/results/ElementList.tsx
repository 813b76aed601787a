import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { VirtualList } from '../../ui/content/VirtualList';
import { usePane } from '../../ui/layout/pane';
import { SIZE, SPACING } from '../../ui/theme/tokens';

type ElementListProps = {
  header?: ReactElement;
  elements: ReactElement[];
  estimatedHeight?: number;
};

const ESTIMATED_CARD_HEIGHT = 240;

function useHorizontalMargin(): number {
  const { isTablet, isListPane } = usePane();
  if (isListPane) return SPACING.sm;
  return isTablet ? SPACING.xxl : SIZE.screenMargin;
}

/** Returns the width of the elements of an `ElementList`. */
export function useContentWidth(): number {
  return usePane().width - 2 * useHorizontalMargin();
}

/** Adds the standard gap below an element. */
export function ListBlock({ children }: { children: ReactNode }) {
  return <View style={{ gap: SPACING.md, paddingBottom: SPACING.md }}>{children}</View>;
}

/** Mounts only the visible `elements`, so a chart is laid out when it scrolls into view. */
export function ElementList({
  header,
  elements,
  estimatedHeight = ESTIMATED_CARD_HEIGHT,
}: ElementListProps) {
  const margin = useHorizontalMargin();
  return (
    <VirtualList
      data={elements}
      ListHeaderComponent={header}
      keyExtractor={(element) => String(element.key)}
      renderItem={({ item }) => item}
      estimatedItemSize={estimatedHeight}
      contentContainerStyle={{
        paddingLeft: margin,
        paddingRight: margin,
        paddingBottom: SPACING.md,
      }}
    />
  );
}
