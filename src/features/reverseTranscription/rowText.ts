import type { RunCandidate } from '../../data/queries/runCandidates';
import { formatPipettedVolume, formatTrimmed } from '../../domain/formatNumber';
import type { PortionsError } from '../../domain/reverseTranscription/portions';
import type { CalculatedRow, RowError } from '../../domain/reverseTranscription/runRow';
import {
  type ConcentrationUnit,
  formatConcentration,
  formatMass,
  type MassUnit,
} from '../../domain/units';
import type { Option } from '../../ui/sheets/OptionSheet';

export function formatMassWithUnit(massNg: number, unit: MassUnit): string {
  return `${formatMass(massNg, unit)} ${unit}`;
}

export function formatPortionCount(portions: number): string {
  return `${formatTrimmed(portions)} ${portions === 1 ? 'portion' : 'portions'}`;
}

function formatRowPortions({ portions, result }: CalculatedRow): string {
  if (portions !== null) return `× ${formatTrimmed(portions)}`;
  return result.ok ? `× ${formatTrimmed(result.value.portions)} auto` : 'auto';
}

/** Formats as `× 2`, `× 3.4 auto` or `no-RT × 1`. */
export function formatRowCaption(row: CalculatedRow): string {
  return row.rowType === 'noRt' ? `no-RT ${formatRowPortions(row)}` : formatRowPortions(row);
}

export function formatPortionsError(error: PortionsError): string {
  switch (error.code) {
    case 'portionsBelowMinimum':
      return `Use at least ${formatPortionCount(error.minPortions)}.`;
    case 'portionsNotWhole':
      return 'Use a whole number, or switch on fractional portions.';
    case 'portionsTooPrecise':
      return 'Use at most two decimals.';
  }
}

export function formatRowError(error: RowError, unit: MassUnit): { title: string; detail: string } {
  switch (error.code) {
    case 'rnaVolumeExceedsSlot':
      return {
        title: `Too dilute · max ${formatMassWithUnit(error.maxRnaInputNg, unit)}`,
        detail: `Needs ${formatPipettedVolume(error.rnaVolumeUl)} µL, only ${formatTrimmed(error.slotVolumeUl)} µL fits`,
      };
    case 'insufficientRna':
      return {
        title: 'Not enough RNA',
        detail: `${formatTrimmed(error.availableVolumeUl)} µL left, ${formatMassWithUnit(error.availableMassNg, unit)}`,
      };
    case 'missingRnaInput':
      return { title: 'No target yet', detail: 'Set the RNA per reaction' };
    case 'notMeasured':
      return { title: 'Not measured', detail: 'Needs a concentration and a volume' };
    case 'missingEnzyme':
      return { title: 'No enzyme to leave out', detail: 'The template marks none' };
    default:
      return { title: 'Whole portions only', detail: 'Fractional portions are off for its batch' };
  }
}

export function describeRnaStock(
  { concentrationNgPerUl, remainingVolumeUl }: RunCandidate | CalculatedRow,
  unit: ConcentrationUnit,
): string {
  if (concentrationNgPerUl === null) return 'Not measured';
  if (remainingVolumeUl === null) return 'No usable volume entered';
  const volumeText = formatTrimmed(Math.max(remainingVolumeUl, 0));
  return `${formatConcentration(concentrationNgPerUl, unit)} ${unit} · ${volumeText} µL left`;
}

export function createSampleOptions(
  candidates: readonly RunCandidate[],
  unit: ConcentrationUnit,
): Option<string>[] {
  return candidates.map((candidate) => ({
    value: candidate.id,
    label: candidate.name,
    description: `${describeRnaStock(candidate, unit)} · ${candidate.batchName}`,
    isDisabled: !candidate.canEnterRun,
  }));
}
