import type { RnaSample } from '../../../data/records/rnaRecords';
import type { PlannedRow, RowAction, RowChoice } from '../../../domain/rna/planConcentrationImport';
import { getReadingName, hasConcentration } from '../../../domain/rna/readings';
import { type Option, OptionSheet } from '../../../ui/sheets/OptionSheet';

type RowChoiceSheetProps = {
  row: PlannedRow;
  samples: readonly RnaSample[];
  onChoose: (choice: RowChoice) => void;
  onClose: () => void;
};

/** Returns `skip`, `create` or a sample's id. */
function getOptionValue(action: RowAction): string {
  if (action.kind === 'keep') return 'skip';
  return 'sample' in action ? action.sample.id : action.kind;
}

function createSampleOption({ id, name, concentrationNgPerUl }: RnaSample): Option<string> {
  const description = concentrationNgPerUl === null ? undefined : 'Replaces its measured values';
  return { value: id, label: name, description };
}

export function RowChoiceSheet({ row, samples, onChoose, onClose }: RowChoiceSheetProps) {
  const isMeasured = hasConcentration(row.reading);
  const options = [
    { value: 'skip', label: 'Leave out' },
    { value: 'create', label: isMeasured ? 'New sample' : 'New sample, not measured' },
    ...(isMeasured ? samples.map(createSampleOption) : []),
  ];

  function chooseOption(value: string): void {
    if (value === 'skip' || value === 'create') onChoose({ kind: value });
    else onChoose({ kind: 'update', sampleId: value });
  }

  return (
    <OptionSheet
      title={getReadingName(row.reading)}
      subtitle={`Where does row ${row.reading.rowNumber} go?`}
      options={options}
      value={getOptionValue(row.action)}
      onChange={chooseOption}
      onClose={onClose}
    />
  );
}
