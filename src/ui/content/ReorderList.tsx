import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { TextButton } from '../controls/TextButton';
import { SIZE, SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

type ReorderItem = { id: string; title: string; subtitle?: string };
type ReorderListProps = {
  items: readonly ReorderItem[];
  onReorder: (orderedIds: string[]) => void;
};

/** Draggable rows cannot be virtualized, so a long list is revealed in pages. */
const PAGE_SIZE = 20;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];
const HANDLE_STYLE = { padding: (SIZE.minTouchTarget - SIZE.icon) / 2 };

/** A scrolling list whose rows are dragged by their handle, or moved by screen reader actions. */
export function ReorderList({ items, onReorder }: ReorderListProps) {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function moveItem(fromIndex: number, toIndex: number): void {
    const ids = items.map((item) => item.id);
    ids.splice(Math.max(toIndex, 0), 0, ...ids.splice(fromIndex, 1));
    onReorder(ids);
  }

  const renderRow = ({ item, index }: { item: ReorderItem; index: number }) => (
    <Card>
      <ListRow
        title={item.title}
        subtitle={item.subtitle}
        trailing={
          <Sortable.Handle>
            <View
              accessible
              role="button"
              aria-label={`Reorder ${item.title}`}
              accessibilityActions={MOVE_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                moveItem(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
              }
              style={HANDLE_STYLE}
            >
              <Icon icon={GripHorizontal} color="textSecondary" />
            </View>
          </Sortable.Handle>
        }
      />
    </Card>
  );

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={{ padding: SIZE.screenMargin }}>
      <Sortable.Grid
        customHandle
        columns={1}
        rowGap={SPACING.sm}
        dragActivationDelay={0}
        activeItemScale={1.03}
        overDrag="vertical"
        scrollableRef={scrollViewRef}
        data={items.slice(0, visibleCount)}
        renderItem={renderRow}
        onDragEnd={({ fromIndex, toIndex }) => moveItem(fromIndex, toIndex)}
      />
      {visibleCount < items.length && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount * 2)} />
      )}
    </Animated.ScrollView>
  );
}
