import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import type { ImportChecks, WellFlag } from '../../../domain/dataChecks/findWellFlags';
import { formatFinding } from '../../../domain/dataChecks/flagText';
import { formatCq } from '../../../domain/formatNumber';
import type { PlateSamplesById } from '../../../domain/plates/wellText';
import type { WellMeasurement } from '../../../domain/resultImport/joinWellMeasurements';
import { ListRow } from '../../../ui/content/ListRow';
import { Text } from '../../../ui/content/Text';
import { TextButton } from '../../../ui/controls/TextButton';
import { Row } from '../../../ui/layout/Row';
import { PositionBadge, WellName } from '../well/WellText';

type FlagItem = WellFlag & { kind: 'open' | 'kept' };
export type ExcludedItem = {
  kind: 'excluded';
  measurement: WellMeasurement;
  rowIndex: number;
  reason: string;
};
type ReviewItem = FlagItem | ExcludedItem;

type RowProps<Item> = {
  item: Item;
  samplesById: PlateSamplesById;
  onPress: () => void;
  /** `null` if the import is read-only. */
  onRestore: ((item: ExcludedItem) => unknown) | null;
};

/** Returns the open flags, then the excluded wells, then the kept flags. */
export function listReviewItems({
  measurements,
  openFlags,
  keptFlags,
}: ImportChecks): ReviewItem[] {
  // A weakly expressed gene has many high Cq flags, which must not hide an amplified control.
  const getRank = ({ finding }: WellFlag) => Number(finding.code === 'highCq');
  const rankedFlags = [...openFlags].sort((first, second) => getRank(first) - getRank(second));
  return [
    ...rankedFlags.map((flag): FlagItem => ({ kind: 'open', ...flag })),
    ...measurements.flatMap((measurement): ExcludedItem[] => {
      const { rowIndex, exclusionReason: reason } = measurement;
      return rowIndex === null || reason === null
        ? []
        : [{ kind: 'excluded', measurement, rowIndex, reason }];
    }),
    ...keptFlags.map((flag): FlagItem => ({ kind: 'kept', ...flag })),
  ];
}

export function getReviewItemKey(item: ReviewItem): string {
  return `${item.measurement.rowIndex}:${item.kind === 'excluded' ? item.kind : item.finding.code}`;
}

function FlagRow({ item, samplesById, onPress }: RowProps<FlagItem>) {
  const { cqTerm } = useLocalValue('units');
  const { title, summary } = formatFinding(item.finding, cqTerm);
  const { well, cq } = item.measurement;
  const isOpen = item.kind === 'open';
  return (
    <ListRow
      leading={<PositionBadge position={well.position} variant={isOpen ? 'flagged' : 'plain'} />}
      title={isOpen ? title : `Kept: ${title}`}
      subtitle={
        <>
          <WellName well={well} samplesById={samplesById} />
          {`\n${summary}`}
        </>
      }
      trailing={<Text variant="numberMedium">{formatCq(cq)}</Text>}
      onPress={onPress}
    />
  );
}

function ExcludedRow({ item, samplesById, onPress, onRestore }: RowProps<ExcludedItem>) {
  const { cqTerm } = useLocalValue('units');
  const { well, cq } = item.measurement;
  const valueText = cq === null ? 'Not detected' : `Raw ${cqTerm} ${formatCq(cq)}`;
  return (
    <Row gap={0}>
      <View style={styles.fill}>
        <ListRow
          leading={<PositionBadge position={well.position} variant="excluded" />}
          title={`Excluded: ${item.reason}`}
          subtitle={
            <>
              <WellName well={well} samplesById={samplesById} />
              {`\n${valueText}`}
            </>
          }
          hasChevron={onRestore === null}
          onPress={onPress}
        />
      </View>
      {onRestore && (
        <TextButton
          label="Restore"
          accessibilityLabel={`Restore ${well.position}`}
          onPress={() => onRestore(item)}
        />
      )}
    </Row>
  );
}

export function ReviewRow({ item, ...props }: RowProps<ReviewItem>) {
  return item.kind === 'excluded' ? (
    <ExcludedRow item={item} {...props} />
  ) : (
    <FlagRow item={item} {...props} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
