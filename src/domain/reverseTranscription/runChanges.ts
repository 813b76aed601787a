import { formatNameList } from '../names';
import type { RunConfirmation } from './confirmation';
import type { RtProtocol } from './rtProtocol';
import { type CalculatedRow, getProductKey, type RunSettings } from './runRow';

export type RunChange =
  'rnaInput' | 'recipe' | 'concentration' | 'preDilution' | 'portions' | 'rows';

const CHANGE_NAMES: Record<RunChange, string> = {
  rnaInput: 'target',
  recipe: 'template',
  concentration: 'concentration',
  preDilution: 'pre-dilution',
  portions: 'portions',
  rows: 'samples',
};

/** Covers everything but the kit and the lot, which can be filled in after the run. */
function getRecipeKey({ name, reactionVolumeUl, components, program }: RtProtocol): string {
  return JSON.stringify([
    name,
    reactionVolumeUl,
    components.map((item) => [item.name, item.volumePerReactionUl, item.stepNumber, item.isEnzyme]),
    program.map((step) => [step.temperatureC, step.durationSeconds]),
  ]);
}

function findRowChange(row: CalculatedRow): RunChange | null {
  const { confirmedRow, result } = row;
  if (!confirmedRow || confirmedRow.isLeftOut) return result.ok ? 'rows' : null;
  if (row.concentrationNgPerUl !== confirmedRow.concentrationNgPerUl) return 'concentration';
  if (row.preDilutionFactor !== (confirmedRow.preDilutionFactor ?? 1)) return 'preDilution';
  if (result.ok) return result.value.portions === confirmedRow.portions ? null : 'portions';
  const typedPortions = confirmedRow.isAutomatic ? null : confirmedRow.portions;
  return row.portions === typedPortions ? 'rows' : 'portions';
}

/**
 * Returns what differs from `confirmation`; an empty list means that it is current. Trashing a
 * sample hides its row and is no change, so that the other samples keep their stock.
 */
export function listRunChanges(
  current: RunSettings & { rows: readonly CalculatedRow[] },
  confirmation: RunConfirmation,
  isSampleVisible: (sampleId: string) => boolean,
): RunChange[] {
  const changes = new Set<RunChange>();
  if (current.rnaInputNg !== confirmation.rnaInputNg) changes.add('rnaInput');
  if (getRecipeKey(current.protocol) !== getRecipeKey(confirmation.protocol)) changes.add('recipe');
  // Differences in the rows would be consequences of these two.
  if (changes.size > 0) return [...changes];
  for (const change of current.rows.map(findRowChange)) {
    if (change) changes.add(change);
  }
  const currentKeys = new Set(current.rows.map(getProductKey));
  const hasRemovedRow = confirmation.rows.some(
    (row) =>
      !row.isLeftOut && !currentKeys.has(getProductKey(row)) && isSampleVisible(row.sampleId),
  );
  if (hasRemovedRow) changes.add('rows');
  return [...changes];
}

/** Formats non-empty `changes`: `Target changed`, `Target and portions changed`. */
export function formatRunChanges(changes: readonly RunChange[]): string {
  const text = formatNameList(changes.map((change) => CHANGE_NAMES[change]));
  return `${text.charAt(0).toUpperCase()}${text.slice(1)} changed`;
}
