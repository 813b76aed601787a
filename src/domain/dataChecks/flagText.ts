import { formatCq, formatFixed, formatTrimmed } from '../formatNumber';
import type { CqTerm } from '../units';
import type { Finding, OpenFlag } from './flag';

/** `summary` fits a list row; `description` is whole sentences. */
type FindingText = { title: string; summary: string; description: string };

/** `subject` names the well or the gene. */
type FlagText = { title: string; subject: string; description: string };

const THRESHOLD_DECIMAL_COUNT = 4;
const CONTROL_TEXTS = {
  ntc: {
    title: 'NTC amplified',
    name: 'no-template control',
    cause: 'contamination or primer dimers',
  },
  noRt: { title: 'No-RT amplified', name: 'no-RT control', cause: 'genomic DNA in the RNA' },
};

export function formatThreshold(threshold: number): string {
  return formatTrimmed(threshold, THRESHOLD_DECIMAL_COUNT);
}

/** Formats as `1 cycle` or `0.5 cycles`. */
export function formatThresholdCycles(thresholdCycles: number): string {
  return `${formatThreshold(thresholdCycles)} ${thresholdCycles === 1 ? 'cycle' : 'cycles'}`;
}

export function formatStabilityM(stabilityM: number): string {
  return formatFixed(stabilityM, 2);
}

export function formatFinding(finding: Finding, cqTerm: CqTerm): FindingText {
  switch (finding.code) {
    case 'highCq':
      return {
        title: `High ${cqTerm}`,
        summary: `${cqTerm} above ${formatThreshold(finding.thresholdCq)}`,
        description: `The ${cqTerm} is above ${formatThreshold(finding.thresholdCq)}, where there is too little template for a precise value.`,
      };
    case 'amplifiedControl': {
      const { title, name, cause } = CONTROL_TEXTS[finding.role];
      const summary = `${cqTerm} below ${formatThreshold(finding.thresholdCq)}`;
      return {
        title,
        summary,
        description: `The ${name} amplified with a ${summary}, which suggests ${cause}.`,
      };
    }
    case 'controlNearSamples': {
      const { title, name, cause } = CONTROL_TEXTS[finding.role];
      const margin = formatThresholdCycles(finding.thresholdCycles);
      return {
        title,
        summary: `Within ${margin} of a sample`,
        description: `The ${name} amplified within ${margin} of this gene’s highest sample ${cqTerm} (${formatCq(finding.highestSampleCq)}), so ${cause} may add to that sample’s signal.`,
      };
    }
    case 'replicateOutlier': {
      const deviationText = formatCq(Math.abs(finding.deviationCycles));
      return {
        title: 'Replicate outlier',
        summary: `${deviationText} from the median`,
        description: `The ${cqTerm} is ${deviationText} cycles ${finding.deviationCycles > 0 ? 'above' : 'below'} the median of its technical replicates. The limit is ${formatThresholdCycles(finding.thresholdCycles)}.`,
      };
    }
    case 'divergentPair':
      return {
        title: 'Replicates disagree',
        summary: `${formatCq(finding.differenceCycles)} cycles apart`,
        description: `The two detected replicates are ${formatCq(finding.differenceCycles)} cycles apart, and there is no third to show which is right. The limit is ${formatThresholdCycles(finding.thresholdCycles)}.`,
      };
    case 'partialDetection':
      return {
        title: `${finding.detectedCount} of ${finding.wellCount} detected`,
        summary: 'Not every replicate amplified',
        description: `Only ${finding.detectedCount} of ${finding.wellCount} technical replicates amplified. The mean uses detected wells only, so it can overstate expression.`,
      };
  }
}

export function formatFlag(flag: OpenFlag, cqTerm: CqTerm): FlagText {
  switch (flag.kind) {
    case 'well': {
      const { title, description } = formatFinding(flag.finding, cqTerm);
      const names = [flag.plateName, flag.position, flag.sampleName, flag.geneName];
      return { title, subject: names.filter(Boolean).join(' · '), description };
    }
    case 'referenceDrift':
      return {
        title: 'Reference drift',
        subject: flag.geneName,
        description: `The mean ${cqTerm} of ${flag.geneName} differs by ${formatCq(flag.driftCycles)} cycles between groups, which can shift every fold change. The limit is ${formatThresholdCycles(flag.thresholdCycles)}.`,
      };
    case 'referenceAgreement':
      return {
        title: 'Reference genes disagree',
        subject: flag.geneName,
        description: `${flag.geneName} does not keep a steady ratio to the other reference genes: its geNorm M is ${formatStabilityM(flag.stabilityM)}. The limit is ${formatThreshold(flag.thresholdM)}.`,
      };
  }
}
