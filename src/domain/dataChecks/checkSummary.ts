import { formatCount, formatCq } from '../formatNumber';
import { getNameKey } from '../names';
import { isNegativeControl } from '../plates/wellRoles';
import type { WellMeasurement } from '../resultImport/joinWellMeasurements';
import type { CqTerm } from '../units';
import type { ImportChecks } from './findWellFlags';
import { type Finding, isControlFinding } from './flag';
import { formatStabilityM } from './flagText';
import type { ReferenceChecks } from './referenceChecks';
import { getReplicateKey, isIncluded } from './replicateSets';

export type CheckOutcome = {
  title: string;
  status: 'passed' | 'flagged' | 'notChecked';
  valueText: string;
};

function createUncheckedOutcome(title: string): CheckOutcome {
  return { title, status: 'notChecked', valueText: 'Not checked' };
}

function summariseFlags(
  title: string,
  checks: ImportChecks,
  isMatch: (finding: Finding) => boolean,
): CheckOutcome {
  const openCount = checks.openFlags.filter(({ finding }) => isMatch(finding)).length;
  if (openCount > 0) return { title, status: 'flagged', valueText: formatCount(openCount, 'flag') };
  const keptCount = checks.keptFlags.filter(({ finding }) => isMatch(finding)).length;
  return { title, status: 'passed', valueText: keptCount > 0 ? `${keptCount} kept` : 'No flags' };
}

function hasReplicates(measurements: readonly WellMeasurement[]): boolean {
  const setKeys = measurements.flatMap(({ well }) => {
    const replicateKey = getReplicateKey(well);
    return replicateKey === null ? [] : `${replicateKey}:${getNameKey(well.geneName)}`;
  });
  return new Set(setKeys).size < setKeys.length;
}

/** A check that has no well to examine is `notChecked`, never `passed`. */
export function summariseWellChecks(checks: ImportChecks, cqTerm: CqTerm): CheckOutcome[] {
  const included = checks.measurements.filter(isIncluded);
  const templateWells = included.filter(({ well }) => !isNegativeControl(well.role));
  const isHighCq = ({ code }: Finding) => code === 'highCq';
  const wellChecks = [
    {
      title: 'Negative controls',
      canCheck: included.length > templateWells.length,
      isMatch: isControlFinding,
    },
    {
      title: 'Replicates',
      canCheck: hasReplicates(templateWells),
      isMatch: (finding: Finding) => !isControlFinding(finding) && !isHighCq(finding),
    },
    { title: `High ${cqTerm}`, canCheck: templateWells.length > 0, isMatch: isHighCq },
  ];
  return wellChecks.map(({ title, canCheck, isMatch }) =>
    canCheck ? summariseFlags(title, checks, isMatch) : createUncheckedOutcome(title),
  );
}

function summariseDrift({ drifts }: ReferenceChecks): CheckOutcome {
  const title = 'Reference drift';
  if (drifts.length === 0) return createUncheckedOutcome(title);
  const maxDriftCycles = Math.max(...drifts.map(({ driftCycles }) => driftCycles));
  const status = drifts.some(({ isFlagged }) => isFlagged) ? 'flagged' : 'passed';
  return { title, status, valueText: `${formatCq(maxDriftCycles)} cycles` };
}

function summariseAgreement({ agreements }: ReferenceChecks): CheckOutcome {
  const title = 'Reference agreement';
  if (agreements.length === 0) return createUncheckedOutcome(title);
  const maxStabilityM = Math.max(...agreements.map(({ stabilityM }) => stabilityM));
  const status = agreements.some(({ isFlagged }) => isFlagged) ? 'flagged' : 'passed';
  return { title, status, valueText: `M ${formatStabilityM(maxStabilityM)}` };
}

/** Each outcome reports the worst of the reference genes. */
export function summariseReferenceChecks(checks: ReferenceChecks): CheckOutcome[] {
  return [summariseDrift(checks), summariseAgreement(checks)];
}
