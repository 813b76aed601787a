import { createSimulatedResult } from '../../../test/support/simulatedAnalysis';
import { formatComparisonLabels } from './resultText';

// The conditions are WT · Control, WT · LPS, Knockout · Control and Knockout · LPS.
test.each([
  [3, 2, 'Knockout: LPS', 'Control'],
  [2, 0, 'Control: Knockout', 'WT'],
  [3, 0, 'Knockout · LPS', 'WT · Control'],
])('names condition %d against %d', (conditionIndex, baselineIndex, label, baselineLabel) => {
  const result = createSimulatedResult({ question: 'interaction' });

  expect(formatComparisonLabels(result, conditionIndex, baselineIndex)).toEqual({
    label,
    baselineLabel,
  });
});
