import { getLevelName, GROUP_VARIABLE, TIME_VARIABLE } from '../analysis/designVariables';
import type { DesignSample } from '../analysis/experimentData';
import type { DesignVariable } from '../analysis/planSettings';
import { areNamesEqual, listDistinctNames } from '../names';

/** A variable that an analysis can compare, or the biological source that matches samples. */
export type DesignColumn = DesignVariable | { kind: 'source'; name: string };

/** Hours in the time column and a name in any other. `null` means not set. */
export type DesignValue = string | number | null;

export const SOURCE_COLUMN: DesignColumn = { kind: 'source', name: 'Donor' };

export function listDesignColumns(factorNames: readonly string[]): DesignColumn[] {
  const factorColumns = factorNames.map((name): DesignColumn => ({ kind: 'custom', name }));
  return [GROUP_VARIABLE, TIME_VARIABLE, SOURCE_COLUMN, ...factorColumns];
}

/** Returns blank text if `sample` has no value in `column`. */
export function getDesignText(sample: DesignSample, column: DesignColumn): string {
  return column.kind === 'source' ? sample.biologicalSourceId : getLevelName(sample, column);
}

export function getDesignValue(sample: DesignSample, column: DesignColumn): DesignValue {
  return column.kind === 'time' ? sample.timeHours : getDesignText(sample, column) || null;
}

/** Returns the distinct values that `samples` have in `column`, each in its first spelling. */
export function listDesignLevels(samples: readonly DesignSample[], column: DesignColumn) {
  const valuesByText = new Map(
    samples.map((sample) => [getDesignText(sample, column).trim(), getDesignValue(sample, column)]),
  );
  const texts = listDistinctNames(valuesByText.keys());
  return texts.map((text) => ({ text, value: valuesByText.get(text) ?? null }));
}

/** Returns a copy of `sample` with `value` in `column`. */
export function applyDesignValue<Sample extends DesignSample>(
  sample: Sample,
  column: DesignColumn,
  value: DesignValue,
): Sample {
  const text = String(value ?? '');
  switch (column.kind) {
    case 'group':
      return { ...sample, groupName: text };
    case 'time':
      return { ...sample, timeHours: value === null ? null : Number(value) };
    case 'source':
      return { ...sample, biologicalSourceId: text };
    case 'custom': {
      const factors = sample.factors.filter(
        ({ factorName }) => !areNamesEqual(factorName, column.name),
      );
      if (value !== null) factors.push({ factorName: column.name, levelName: text });
      return { ...sample, factors };
    }
  }
}
