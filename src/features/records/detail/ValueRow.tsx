import type { ImportedValue } from '../../../domain/dataChecks/listImportedValues';
import { areNamesEqual } from '../../../domain/names';
import type { PlateSamplesById } from '../../../domain/plates/wellText';
import { ListRow } from '../../../ui/content/ListRow';
import type { WellKey } from '../well/WellSheet';
import { formatTemplateName, PositionBadge, RawCq, WellName } from '../well/WellText';

type ValueRowProps = {
  value: ImportedValue;
  samplesById: PlateSamplesById;
  onOpenWell: (well: WellKey) => void;
};

/** Returns the names that the file gives and the layout does not. */
function listFileOnlyNames(
  { row, measurement }: ImportedValue,
  samplesById: PlateSamplesById,
): string[] {
  const layoutNames = measurement
    ? [formatTemplateName(measurement.well, samplesById), measurement.well.geneName]
    : [];
  return [row?.sampleName, row?.geneName]
    .flatMap((name) => name ?? [])
    .filter((name) => !layoutNames.some((layoutName) => areNamesEqual(layoutName, name)));
}

function formatNotes({ row, measurement }: ImportedValue, fileNames: string): string {
  const unusedText = row?.isDiscardedDuplicate
    ? 'Not used: duplicate row'
    : 'Not used: empty or skipped in the layout';
  return [
    row?.dyeName,
    !measurement && unusedText,
    measurement?.exclusionReason && `Excluded: ${measurement.exclusionReason}`,
    measurement && fileNames !== '' && `Named “${fileNames}” in the file`,
    row?.oddValueText && `Odd value: “${row.oddValueText}”`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ValueRow({ value, samplesById, onOpenWell }: ValueRowProps) {
  const { position, status, row, measurement } = value;
  const isExcluded = status === 'excluded';
  const fileNames = listFileOnlyNames(value, samplesById).join(' · ');
  return (
    <ListRow
      leading={<PositionBadge position={position} variant={isExcluded ? 'excluded' : 'plain'} />}
      title={
        measurement ? (
          <WellName well={measurement.well} samplesById={samplesById} />
        ) : (
          fileNames || 'No name'
        )
      }
      subtitle={formatNotes(value, fileNames)}
      trailing={
        <RawCq cq={row?.cq ?? null} isAbsent={status === 'absent'} isExcluded={isExcluded} />
      }
      hasChevron={false}
      onPress={measurement ? () => onOpenWell(measurement.well) : undefined}
    />
  );
}
