import type { LayoutChoices } from '../../../data/queries/plates';
import { canHoldSample } from '../../../domain/plates/wellRoles';
import { formatQuantity } from '../../../domain/plates/wellText';
import { GeneSymbol } from '../../../ui/content/Text';
import { SelectField } from '../../../ui/fields/SelectField';
import { findCommonGeneText, findCommonValue, formatNumberRange } from './selectionText';
import type { WellSelection } from './useWellSelection';

export type AssignProps = { selection: WellSelection; choices: LayoutChoices };

const UNASSIGNED_FIELD = { value: 'Choose', valueColor: 'accent' } as const;
const MIXED_FIELD = { value: 'Several', valueColor: 'textSecondary' } as const;

function describeSampleField({ selection, choices }: AssignProps) {
  const sampleId = findCommonValue(selection.assignedWells.map((well) => well.sampleId));
  if (sampleId === undefined) return { label: 'Sample', ...MIXED_FIELD };
  const draftSample = selection.draft.draftSamples?.find((sample) => sample.id === sampleId);
  if (draftSample) return { label: 'New sample', value: draftSample.name };
  const sample = choices.samplesById.get(sampleId ?? '');
  return sample
    ? { label: `Sample ${sample.number}`, value: sample.name }
    : { label: 'Sample', ...UNASSIGNED_FIELD };
}

function describeGeneField({ assignedWells }: WellSelection) {
  const geneText = findCommonGeneText(assignedWells);
  if (geneText === undefined) return MIXED_FIELD;
  return geneText === '' ? UNASSIGNED_FIELD : { value: <GeneSymbol>{geneText}</GeneSymbol> };
}

function describeQuantityField({ assignedWells }: WellSelection) {
  const quantities = assignedWells.flatMap((well) => well.quantity ?? []);
  return quantities.length === 0
    ? UNASSIGNED_FIELD
    : { value: formatNumberRange(quantities, formatQuantity) };
}

/** The sample, quantity and gene fields that apply to the roles of the selected wells. */
export function ContentFields(props: AssignProps) {
  const { selection } = props;
  const { assignedWells, setOpenSheet } = selection;
  return (
    <>
      {assignedWells.some((well) => canHoldSample(well.role)) && (
        <SelectField
          flex={1}
          {...describeSampleField(props)}
          onPress={() => setOpenSheet('sample')}
        />
      )}
      {assignedWells.some((well) => well.role === 'standard') && (
        <SelectField
          flex={1}
          label="Quantity"
          {...describeQuantityField(selection)}
          onPress={() => setOpenSheet('series')}
        />
      )}
      <SelectField
        flex={1}
        label="Gene"
        {...describeGeneField(selection)}
        onPress={() => setOpenSheet('gene')}
      />
    </>
  );
}

export function ReplicateFields({ selection }: AssignProps) {
  const { assignedWells, setOpenSheet } = selection;
  const sampleWells = assignedWells.filter((well) => canHoldSample(well.role));
  return (
    <>
      {sampleWells.length > 0 && (
        <SelectField
          flex={1}
          label="Biological rep."
          value={formatNumberRange(sampleWells.map((well) => well.biologicalReplicate))}
          onPress={() => setOpenSheet('biologicalReplicate')}
        />
      )}
      <SelectField
        flex={1}
        label="Technical rep."
        value={formatNumberRange(assignedWells.map((well) => well.technicalReplicate))}
        onPress={() => setOpenSheet('technicalReplicate')}
      />
    </>
  );
}
