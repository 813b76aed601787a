import { formatFieldText } from '../../../domain/formatNumber';
import { validatePortions } from '../../../domain/reverseTranscription/portions';
import { convertFromUnit, convertToUnit, type MassUnit } from '../../../domain/units';
import { createNumberRules, readFieldNumber } from '../../common/numberRules';
import { formatPortionsError } from '../rowText';

const MAX_DILUTION_FACTOR = 1000;

export const AUTOMATIC_PORTIONS_HINT = 'Leave portions blank to use all available RNA.';

/** A blank target makes the run a draft. */
export const RNA_INPUT_RULES = createNumberRules(
  (mass) => mass === null || mass > 0 || 'Enter an amount above 0.',
);

/** A blank factor means undiluted. */
export const DILUTION_FACTOR_RULES = createNumberRules(
  (factor) =>
    factor === null ||
    (factor >= 1 && factor <= MAX_DILUTION_FACTOR) ||
    `Enter 1 to ${MAX_DILUTION_FACTOR}, such as 5 for 1 in 5.`,
);

export function createPortionsRules(allowsFractionalPortions: boolean) {
  return createNumberRules((portions) => {
    const result = validatePortions(portions, allowsFractionalPortions);
    return result.ok || formatPortionsError(result.error);
  });
}

export function formatRnaInputText(rnaInputNg: number | null, unit: MassUnit): string {
  return formatFieldText(rnaInputNg === null ? null : convertToUnit(rnaInputNg, unit));
}

export function readRnaInputNg(text: string, unit: MassUnit): number | null {
  const mass = readFieldNumber(text);
  return mass === null ? null : convertFromUnit(mass, unit);
}
