import { getNameKey } from '../names';

const CONTROL_WORD_PATTERN =
  /^((si|sh|sg)?(control|cont?|cn?trl?|ctl|nc|scr|scrambled?)|vehicle|veh|dmso|pbs|saline|placebo|wt|wildtype|mock|sham|untreated|unstimulated|uninfected|baseline|naive|healthy|normal)$/;
/** A dose or time of zero, with or without a unit: `0`, `0 h`, `0 ng/mL`. */
const ZERO_LEVEL_PATTERN = /^0\s*[^\d\s.,]*$/;

/** Returns the proportion of the words of `levelName` that name a control. */
function scoreControlName(levelName: string): number {
  const nameKey = getNameKey(levelName).replace(/wild[\s_-]type/, 'wildtype');
  if (ZERO_LEVEL_PATTERN.test(nameKey)) return 1;
  const words = nameKey.split(/[\s_+·/(),.-]+/).filter((word) => word !== '');
  return words.filter((word) => CONTROL_WORD_PATTERN.test(word)).length / Math.max(words.length, 1);
}

/** Returns the level that is named most like a control, or `null` if none is or several tie. */
export function inferControlLevel(levelNames: readonly string[]): string | null {
  const scores = levelNames.map(scoreControlName);
  const maxScore = Math.max(...scores);
  const [bestName, tiedName] = levelNames.filter((_, index) => scores[index] === maxScore);
  return maxScore > 0 && tiedName === undefined ? (bestName ?? null) : null;
}
