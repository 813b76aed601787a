import Big from 'big.js';
import { multiplyDecimals, subtractDecimals, sumDecimals } from '../decimalArithmetic';
import { getOrCreate, memoize } from '../memoize';
import type { Result } from '../result';
import { roundPipettedVolumeUl } from '../volumes';
import { calculateAutomaticPortions, scaleVolumeUl, validatePortions } from './portions';
import { MIN_PRE_DILUTION_STOCK_VOLUME_UL } from './preDilution';
import { calculateMaxRnaInputNg } from './rnaInputLimits';
import type { RtProtocol } from './rtProtocol';
import type { CalculatedRow, RowError, RowInput, RowVolumes, RunSettings } from './runRow';
import { calculateSlotVolumeUl } from './validateRtProtocol';

/** Consumed volumes are rounded down to this precision, so that three thirds fit into the whole. */
const CONSUMED_VOLUME_DECIMAL_COUNT = 9;

type RowResult = Result<RowVolumes, RowError>;

type TubeVolumes = { totalVolumeUl: number; rnaAndWaterVolumeUl: number };

type SharedVolumes = {
  slotVolumeUl: number;
  getTubeVolumes: (portions: number) => TubeVolumes;
};

type Reaction = SharedVolumes & {
  rnaInputNg: number;
  concentrationNgPerUl: number;
  preDilutionFactor: number;
};

/** Subtracts the components as they are displayed, so that a row adds up to `totalVolumeUl`. */
function calculateTubeVolumes(protocol: RtProtocol, portions: number): TubeVolumes {
  const totalVolumeUl = scaleVolumeUl(protocol.reactionVolumeUl, portions);
  const componentVolumeUl = sumDecimals(
    protocol.components.map((component) => scaleVolumeUl(component.volumePerReactionUl, portions)),
  );
  return { totalVolumeUl, rnaAndWaterVolumeUl: subtractDecimals(totalVolumeUl, componentVolumeUl) };
}

function calculateVolumes(reaction: Reaction, portions: number): RowVolumes {
  const { concentrationNgPerUl, preDilutionFactor } = reaction;
  const rnaMassNg = Big(reaction.rnaInputNg).times(portions);
  const rnaVolumeUl = rnaMassNg.times(preDilutionFactor).div(concentrationNgPerUl);
  const isPreDiluted = preDilutionFactor > 1;
  const stockVolumeUl = isPreDiluted ? rnaMassNg.div(concentrationNgPerUl) : rnaVolumeUl;
  const { totalVolumeUl, rnaAndWaterVolumeUl } = reaction.getTubeVolumes(portions);
  const pipettedRnaVolumeUl = roundPipettedVolumeUl(rnaVolumeUl.toNumber());
  return {
    portions,
    concentrationNgPerUl,
    rnaMassNg: rnaMassNg.toNumber(),
    rnaVolumeUl: rnaVolumeUl.toNumber(),
    waterVolumeUl: Math.max(subtractDecimals(rnaAndWaterVolumeUl, pipettedRnaVolumeUl), 0),
    consumedRnaVolumeUl: Math.max(
      stockVolumeUl.round(CONSUMED_VOLUME_DECIMAL_COUNT, Big.roundDown).toNumber(),
      isPreDiluted ? MIN_PRE_DILUTION_STOCK_VOLUME_UL : 0,
    ),
    totalVolumeUl,
  };
}

function findSlotError(reaction: Reaction): RowError | null {
  const { rnaInputNg, concentrationNgPerUl, preDilutionFactor, slotVolumeUl } = reaction;
  const undilutedCapacityNg = Big(concentrationNgPerUl).times(slotVolumeUl);
  if (Big(rnaInputNg).times(preDilutionFactor).lte(undilutedCapacityNg)) return null;
  return {
    code: 'rnaVolumeExceedsSlot',
    maxRnaInputNg: calculateMaxRnaInputNg(reaction),
    rnaVolumeUl: calculateVolumes(reaction, 1).rnaVolumeUl,
    slotVolumeUl,
  };
}

/**
 * Returns the volumes of a row that is unchanged since its confirmation. Its RNA is already in the
 * tube, so neither its automatic portions nor its validity depend on what other runs consume.
 */
function findConfirmedVolumes(reaction: Reaction, row: RowInput): RowVolumes | null {
  const { confirmedRow, portions } = row;
  if (!confirmedRow) return null;
  const hasSamePortions =
    portions === null ? confirmedRow.isAutomatic : portions === confirmedRow.portions;
  if (!hasSamePortions) return null;
  const volumes = calculateVolumes(reaction, confirmedRow.portions);
  return volumes.consumedRnaVolumeUl === confirmedRow.consumedRnaVolumeUl ? volumes : null;
}

function allocateRna(reaction: Reaction, row: RowInput, availableVolumeUl: number): RowResult {
  const { allowsFractionalPortions } = row;
  const validation = validatePortions(row.portions, allowsFractionalPortions);
  if (!validation.ok) return validation;
  const availableMassNg = multiplyDecimals(reaction.concentrationNgPerUl, availableVolumeUl);
  const automaticPortions = calculateAutomaticPortions({
    availableMassNg,
    rnaInputNg: reaction.rnaInputNg,
    allowsFractionalPortions,
  });
  const portions = row.portions ?? automaticPortions;
  const volumes = portions === null ? null : calculateVolumes(reaction, portions);
  if (volumes && volumes.consumedRnaVolumeUl <= availableVolumeUl) {
    return { ok: true, value: volumes };
  }
  return {
    ok: false,
    error: { code: 'insufficientRna', availableVolumeUl, availableMassNg, automaticPortions },
  };
}

function calculateRow(
  { rnaInputNg, protocol, slotVolumeUl, getTubeVolumes }: RunSettings & SharedVolumes,
  row: RowInput,
  availableVolumeUl: number,
): RowResult {
  const { concentrationNgPerUl, preDilutionFactor } = row;
  if (concentrationNgPerUl === null || row.remainingVolumeUl === null) {
    return { ok: false, error: { code: 'notMeasured' } };
  }
  if (rnaInputNg === null) return { ok: false, error: { code: 'missingRnaInput' } };
  if (row.rowType === 'noRt' && !protocol.components.some((component) => component.isEnzyme)) {
    return { ok: false, error: { code: 'missingEnzyme' } };
  }
  const reaction = {
    rnaInputNg,
    concentrationNgPerUl,
    preDilutionFactor,
    slotVolumeUl,
    getTubeVolumes,
  };
  const slotError = findSlotError(reaction);
  if (slotError) return { ok: false, error: slotError };
  const confirmedVolumes = findConfirmedVolumes(reaction, row);
  if (confirmedVolumes) return { ok: true, value: confirmedVolumes };
  return allocateRna(reaction, row, availableVolumeUl);
}

/**
 * Calculates every row of a run. A sample's RT and no-RT rows share its RNA: rows with typed
 * portions are allocated first, and an automatic row takes the remainder.
 */
export function calculateRows(settings: RunSettings, rows: readonly RowInput[]): CalculatedRow[] {
  const context = {
    ...settings,
    slotVolumeUl: calculateSlotVolumeUl(settings.protocol),
    getTubeVolumes: memoize((portions: number) =>
      calculateTubeVolumes(settings.protocol, portions),
    ),
  };
  const remainingVolumesUl = new Map(rows.map((row) => [row.sampleId, row.remainingVolumeUl]));

  function allocateRow(row: RowInput): RowResult {
    // Reconfirming replaces a row's earlier consumption, so that volume is available to it.
    const availableVolumeUl = sumDecimals([
      remainingVolumesUl.get(row.sampleId) ?? 0,
      row.confirmedRow?.consumedRnaVolumeUl ?? 0,
    ]);
    const result = calculateRow(context, row, Math.max(availableVolumeUl, 0));
    if (result.ok) {
      const { consumedRnaVolumeUl } = result.value;
      remainingVolumesUl.set(
        row.sampleId,
        subtractDecimals(availableVolumeUl, consumedRnaVolumeUl),
      );
    }
    return result;
  }

  const manualRows = rows.filter((row) => row.portions !== null);
  const results = new Map(manualRows.map((row) => [row, allocateRow(row)]));
  return rows.map((row) => ({ ...row, result: getOrCreate(results, row, () => allocateRow(row)) }));
}
