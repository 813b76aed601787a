import { findEfficiencyPercent } from '../../domain/analysis/planGenes';
import type { PlanSettings } from '../../domain/analysis/planSettings';
import { parseEfficiencyPercent } from '../../domain/efficiency';
import { formatFieldText } from '../../domain/formatNumber';
import { areNamesEqual } from '../../domain/names';
import { formatEfficiencyError } from '../common/efficiencyText';

export type EfficiencyText = { geneName: string; text: string };

export type EfficiencyField = EfficiencyText & {
  /** `null` if `text` is blank or invalid. */
  efficiencyPercent: number | null;
  primerEfficiencyPercent: number | null;
  errorMessage: string | null;
};

/** A gene without an entry in `texts` shows its primer's efficiency. */
export function listEfficiencyFields(
  geneNames: string[],
  texts: EfficiencyText[],
  primerEfficiencies: PlanSettings['efficiencies'],
): EfficiencyField[] {
  return geneNames.map((geneName) => {
    const primerEfficiencyPercent = findEfficiencyPercent(primerEfficiencies, geneName);
    const text =
      texts.find((entry) => areNamesEqual(entry.geneName, geneName))?.text ??
      formatFieldText(primerEfficiencyPercent);
    const parsed = parseEfficiencyPercent(text);
    return {
      geneName,
      text,
      primerEfficiencyPercent,
      efficiencyPercent: parsed.ok ? parsed.value : null,
      errorMessage: parsed.ok ? null : formatEfficiencyError(parsed.error),
    };
  });
}

export function mergeEfficiencyTexts(
  texts: EfficiencyText[],
  updates: EfficiencyText[],
): EfficiencyText[] {
  const isUpdated = ({ geneName }: EfficiencyText) =>
    updates.some((update) => areNamesEqual(update.geneName, geneName));
  return [...texts.filter((entry) => !isUpdated(entry)), ...updates];
}
