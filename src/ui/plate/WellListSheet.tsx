import { listPositions, type PlateFormat } from '../../domain/plates/positions';
import { ListRow } from '../content/ListRow';
import { VirtualList } from '../content/VirtualList';
import { Button } from '../controls/Button';
import { ChoiceRow } from '../controls/ChoiceRow';
import { Sheet } from '../sheets/Sheet';
import { SIZE } from '../theme/tokens';

export type WellListProps = {
  format: PlateFormat;
  /** Returns the content of a well in words, without its position. */
  describeWell: (position: string) => string;
  selectedPositions?: ReadonlySet<string>;
  onPressWell?: (position: string) => void;
  /** Receives the wells of a tap, a drag, a row label or a column label. Replaces `onPressWell`. */
  onSelectWells?: (positions: string[]) => void;
};

/** The plate as a list, for screen readers and for users who prefer large targets. */
export function WellListSheet(props: WellListProps & { onClose: () => void }) {
  const { format, describeWell, selectedPositions, onPressWell, onSelectWells, onClose } = props;

  function openWell(position: string) {
    onClose();
    onPressWell?.(position);
  }

  function renderWell(position: string) {
    const texts = { title: position, subtitle: describeWell(position) };
    if (!onSelectWells)
      return <ListRow {...texts} onPress={onPressWell && (() => openWell(position))} />;
    return (
      <ChoiceRow
        {...texts}
        role="checkbox"
        isChecked={selectedPositions?.has(position) ?? false}
        onPress={() => onSelectWells([position])}
      />
    );
  }

  return (
    <Sheet
      title="Wells"
      hasOwnScrollView
      footer={onSelectWells && <Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <VirtualList
        data={listPositions(format)}
        extraData={props}
        keyExtractor={(position) => position}
        estimatedItemSize={SIZE.listRowMinHeight}
        contentContainerStyle={{ paddingLeft: SIZE.screenMargin, paddingRight: SIZE.screenMargin }}
        renderItem={({ item }) => renderWell(item)}
      />
    </Sheet>
  );
}
