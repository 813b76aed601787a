import type { PrimerTemplate } from '../../data/records/templateRecords';
import { formatFieldText } from '../../domain/formatNumber';
import { normaliseSequence } from '../../domain/primerSequence';
import { readFieldNumber } from '../common/numberRules';

type Primer = Omit<PrimerTemplate, 'id'>;
type NumericField = 'efficiencyPercent' | 'ampliconLengthBp';
export type PrimerFormValues = Omit<Primer, NumericField> & Record<NumericField, string>;

export const BLANK_PRIMER: Primer = {
  name: '',
  isReference: false,
  efficiencyPercent: null,
  forwardSequence: '',
  reverseSequence: '',
  ampliconLengthBp: null,
};

export function getPrimerFormValues(primer: Primer): PrimerFormValues {
  return {
    ...primer,
    efficiencyPercent: formatFieldText(primer.efficiencyPercent),
    ampliconLengthBp: formatFieldText(primer.ampliconLengthBp),
  };
}

export function readPrimerFormValues(values: PrimerFormValues): Primer {
  return {
    name: values.name,
    isReference: values.isReference,
    efficiencyPercent: readFieldNumber(values.efficiencyPercent),
    forwardSequence: normaliseSequence(values.forwardSequence),
    reverseSequence: normaliseSequence(values.reverseSequence),
    ampliconLengthBp: readFieldNumber(values.ampliconLengthBp),
  };
}
