import type { CqTerm } from '../units';
import type { CheckThresholds } from './checkThresholds';

type ThresholdText = {
  name: keyof CheckThresholds;
  label: string;
  unit: string;
  description: string;
};

/** Describes every threshold, in display order. */
export function listThresholdTexts(cqTerm: CqTerm): ThresholdText[] {
  return [
    {
      name: 'highCq',
      label: `High ${cqTerm}`,
      unit: 'cycles',
      description: `Flags samples and standards above this ${cqTerm}.`,
    },
    {
      name: 'negativeControlCq',
      label: 'Negative control',
      unit: 'cycles',
      description: `Flags NTC and no-RT wells below this ${cqTerm}.`,
    },
    {
      name: 'negativeControlMarginCycles',
      label: 'Control margin',
      unit: 'cycles',
      description: `Flags NTC and no-RT wells this close to the gene’s highest sample ${cqTerm}.`,
    },
    {
      name: 'replicateDeviationCycles',
      label: 'Replicate outlier',
      unit: 'cycles',
      description: 'Flags wells further than this from the median of their replicates.',
    },
    {
      name: 'referenceDriftCycles',
      label: 'Reference drift',
      unit: 'cycles',
      description: 'Flags a reference gene whose group means differ by more than this.',
    },
    {
      name: 'referenceStabilityM',
      label: 'Reference stability',
      unit: 'M',
      description: 'Flags a reference gene whose geNorm M is above this.',
    },
  ];
}
