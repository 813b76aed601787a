import { DEFAULT_RT_TEMPLATE } from '../../src/data/records/shippedTemplates';
import { calculateRows } from '../../src/domain/reverseTranscription/calculateRows';

/**
 * Calculates a row for each of `rowFields`. The defaults are 1 portion of 1,000 ng from 40 µL at
 * 250 ng/µL, in a 20 µL reaction with a 12 µL slot.
 */
export function calculateTestRows(
  rowFields,
  { rnaInputNg = 1000, protocol = DEFAULT_RT_TEMPLATE } = {},
) {
  const rows = rowFields.map((fields, index) => ({
    id: `row-${index}`,
    sampleId: `sample-${index}`,
    rowType: 'rt',
    portions: 1,
    preDilutionFactor: 1,
    allowsFractionalPortions: true,
    concentrationNgPerUl: 250,
    remainingVolumeUl: 40,
    confirmedRow: null,
    ...fields,
  }));
  return calculateRows({ rnaInputNg, protocol }, rows);
}
