import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import { useWindowDimensions } from 'react-native';
import { usePane } from '../layout/pane';

/** A list that renders only visible rows. Pass `extraData` if a row depends on more than its item. */
export function VirtualList<Item>(props: LegendListProps<Item>) {
  const { width } = usePane();
  const { height } = useWindowDimensions();
  return (
    <LegendList
      estimatedListSize={{ width, height }}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      {...props}
    />
  );
}
