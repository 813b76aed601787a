import Big from 'big.js';
import { areVariablesEqual, getLevelKey, listVaryingVariables } from '../analysis/designVariables';
import type { DesignSample } from '../analysis/experimentData';
import type { DesignVariable } from '../analysis/planSettings';
import { groupBy } from '../collections';
import { getNameKey, listDistinctNames, sortByName } from '../names';
import { type DesignColumn, SOURCE_COLUMN } from './designColumns';

/** One value for each sample, in the samples' order. */
type DesignSuggestion = {
  kind: 'fromNames' | 'matchedSources';
  values: (string | number)[];
};

const MINUTES_PER_UNIT = new Map([
  ['m', 1],
  ['h', 60],
  ['d', 1440],
]);
/** The unit must end its word, so that the `D` of `Mouse 4 D1` is not read as days. */
const TIME_PATTERN = /(\d+(?:[.,]\d+)?) ?(mins?|h|hrs?|hours?|d|days?)(?![a-z\d])/i;

function parseTimeInName(name: string): number | null {
  const [, numberText, unit = ''] = TIME_PATTERN.exec(name) ?? [];
  const minutesPerUnit = MINUTES_PER_UNIT.get(unit.charAt(0).toLowerCase());
  if (numberText === undefined || minutesPerUnit === undefined) return null;
  return Big(numberText.replace(',', '.')).times(minutesPerUnit).div(60).toNumber();
}

function listTimesInNames(samples: readonly DesignSample[]): number[][] {
  const timesHours = samples.map((sample) => parseTimeInName(sample.name));
  return timesHours.every((timeHours) => timeHours !== null) ? [timesHours] : [];
}

/** Returns the nth word of every name, for each n at which the words repeat and are not numbers. */
function listRepeatedWords(samples: readonly DesignSample[]): string[][] {
  // A hyphen separates words only between letters or digits, which keeps `Il6-/-` whole.
  const wordLists = samples.map((sample) => sample.name.split(/[\s_]+|\b-\b/));
  return (wordLists[0] ?? [])
    .map((_, index) => wordLists.map((words) => words[index] ?? ''))
    .filter((words) => words.every((word) => /\D/.test(word)))
    .filter((words) => listDistinctNames(words).length < samples.length);
}

/** Returns the numbers that end the names, if they identify a source in every condition. */
function findReplicateNumbers(conditions: readonly DesignSample[][]): number[][] | null {
  const numberLists = conditions.map((samples) =>
    samples.map((sample) => Number(/\d+$/.exec(sample.name)?.[0])),
  );
  const allNumbers = numberLists.flat();
  const isUsable =
    !allNumbers.includes(NaN) &&
    numberLists.every((numbers) => new Set(numbers).size === numbers.length) &&
    new Set(allNumbers).size < allNumbers.length;
  return isUsable ? numberLists : null;
}

/** Numbers samples by index. With unequal conditions, that could pair the wrong samples. */
function findIndexNumbers(conditions: readonly DesignSample[][]): number[][] | null {
  const isBalanced = new Set(conditions.map((samples) => samples.length)).size === 1;
  return isBalanced ? conditions.map((samples) => samples.map((_, index) => index + 1)) : null;
}

/** Groups `samples` by their levels of all variables. Each condition is in natural name order. */
function listConditions(samples: readonly DesignSample[]): DesignSample[][] {
  const variables = listVaryingVariables({ samples, groupOrder: [] });
  const samplesByCondition = groupBy(
    sortByName(samples, (sample) => sample.name),
    (sample) => JSON.stringify(variables.map((variable) => getLevelKey(sample, variable))),
  );
  return [...samplesByCondition.values()];
}

/** Gives replicate n of every condition the source `Donor n`. */
function suggestMatchedSources(
  samples: readonly DesignSample[],
  conditions: readonly DesignSample[][],
): DesignSuggestion[] {
  const numbers = (findReplicateNumbers(conditions) ?? findIndexNumbers(conditions))?.flat();
  if (conditions.length < 2 || !numbers) return [];
  const numbersBySample = new Map(
    conditions.flat().map((sample, index) => [sample, numbers[index]]),
  );
  const values = samples.map((sample) => `${SOURCE_COLUMN.name} ${numbersBySample.get(sample)}`);
  return [{ kind: 'matchedSources', values }];
}

function suggestSources(samples: readonly DesignSample[]): DesignSuggestion[] {
  const conditions = listConditions(samples);
  // A word that repeats within a condition would merge its replicates into one.
  const wordLists = listRepeatedWords(samples).filter((words) => {
    const wordsBySample = new Map(samples.map((sample, index) => [sample, words[index] ?? '']));
    return conditions.every((condition) => {
      const conditionWords = condition.map((sample) => wordsBySample.get(sample) ?? '');
      return listDistinctNames(conditionWords).length === condition.length;
    });
  });
  if (wordLists.length === 0) return suggestMatchedSources(samples, conditions);
  return wordLists.map((values) => ({ kind: 'fromNames', values }));
}

/** Omits the words that are already the levels of another factor. */
function listUnusedWords(samples: readonly DesignSample[], column: DesignVariable): string[][] {
  const otherFactors = listVaryingVariables({ samples, groupOrder: [] }).filter(
    (variable) => variable.kind === 'custom' && !areVariablesEqual(variable, column),
  );
  const areLevelsOf = (factor: DesignVariable, words: string[]) =>
    samples.every(
      (sample, index) => getLevelKey(sample, factor) === getNameKey(words[index] ?? ''),
    );
  return listRepeatedWords(samples).filter(
    (words) => !otherFactors.some((factor) => areLevelsOf(factor, words)),
  );
}

/** Returns the ways to fill `column` with a different value per sample. `samples` is not empty. */
export function listDesignSuggestions(
  samples: readonly DesignSample[],
  column: DesignColumn,
): DesignSuggestion[] {
  if (column.kind === 'source') return suggestSources(samples);
  const valueLists =
    column.kind === 'time' ? listTimesInNames(samples) : listUnusedWords(samples, column);
  return valueLists.map((values) => ({ kind: 'fromNames', values }));
}
