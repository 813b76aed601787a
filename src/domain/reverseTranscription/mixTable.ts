import { listProtocolSteps } from './masterMixes';
import { scaleVolumeUl } from './portions';
import type { ReagentComponent, RtProtocol } from './rtProtocol';
import type { CalculatedRow } from './runRow';

export type MixColumn = { id: string; name: string; stepNumber: number } & (
  | { kind: 'rna' | 'water' }
  // A `stepMix` column sums the components of a step. It shares their marks.
  | { kind: 'component' | 'stepMix'; components: ReagentComponent[] }
);

/** One reagent in one tube. */
export type Addition = { markId: string; volumeUl: number };

const RNA_AND_WATER_COLUMNS: MixColumn[] = [
  { id: 'rna', kind: 'rna', name: 'RNA', stepNumber: 1 },
  { id: 'water', kind: 'water', name: 'Water', stepNumber: 1 },
];

export function getMarkId(rowId: string, columnId: string): string {
  return `${rowId}:${columnId}`;
}

function getComponentColumnId(component: ReagentComponent): string {
  return `component-${component.id}`;
}

export function listMixColumns(protocol: RtProtocol): MixColumn[] {
  const reagentColumns = listProtocolSteps(protocol).flatMap(({ stepNumber, components }) => {
    const columns = components.map((component): MixColumn => ({
      id: getComponentColumnId(component),
      kind: 'component',
      name: component.name,
      stepNumber,
      components: [component],
    }));
    if (components.length > 1) {
      const name = `Step ${stepNumber} mix`;
      columns.push({ id: `step-${stepNumber}`, kind: 'stepMix', name, stepNumber, components });
    }
    return columns;
  });
  return [...RNA_AND_WATER_COLUMNS, ...reagentColumns];
}

/** Returns what the cell of `row` and `column` stands for. A row with an error has no additions. */
export function listAdditions(row: CalculatedRow, column: MixColumn): Addition[] {
  if (!row.result.ok) return [];
  const { portions, rnaVolumeUl, waterVolumeUl } = row.result.value;
  switch (column.kind) {
    case 'rna':
      return [{ markId: getMarkId(row.id, column.id), volumeUl: rnaVolumeUl }];
    case 'water':
      return [{ markId: getMarkId(row.id, column.id), volumeUl: waterVolumeUl }];
    default:
      return column.components.map((component) => ({
        markId: getMarkId(row.id, getComponentColumnId(component)),
        volumeUl: scaleVolumeUl(component.volumePerReactionUl, portions),
      }));
  }
}

/** Returns every addition of a run once. */
export function listRunAdditions(protocol: RtProtocol, rows: readonly CalculatedRow[]): Addition[] {
  return listMixColumns(protocol)
    .filter((column) => column.kind !== 'stepMix')
    .flatMap((column) => rows.flatMap((row) => listAdditions(row, column)));
}

/** True if the cell holds water in place of the enzyme. */
export function isEnzymeReplaced(row: CalculatedRow, column: MixColumn): boolean {
  return (
    row.rowType === 'noRt' &&
    'components' in column &&
    column.components.some((component) => component.isEnzyme)
  );
}
