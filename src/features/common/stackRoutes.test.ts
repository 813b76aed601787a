import { popFinishedRoutes, pushUniqueRoute } from './stackRoutes';

const ROOT = { name: 'TabRoot' };
const HOME = { name: 'ExperimentHome', params: { experimentId: 'experiment' } };
const PLATE = { name: 'PlateEditor', params: { plateId: 'first' } };
const CHECKS = { name: 'PlateQc', params: { importId: 'import' } };

test('pushUniqueRoute pops to a destination that is in the stack', () => {
  expect(pushUniqueRoute([ROOT, PLATE, CHECKS], PLATE)).toEqual([ROOT, PLATE]);
});

test('pushUniqueRoute pushes the same screen for another item', () => {
  const otherPlate = { name: 'PlateEditor', params: { plateId: 'second' } };

  expect(pushUniqueRoute([ROOT, PLATE], otherPlate)).toEqual([ROOT, PLATE, otherPlate]);
});

test('popFinishedRoutes pops to the home of the experiment', () => {
  expect(popFinishedRoutes([ROOT, HOME, PLATE, CHECKS], 'experiment')).toEqual([ROOT, HOME]);
});

test('popFinishedRoutes pops one route if the stack has no home of the experiment', () => {
  expect(popFinishedRoutes([ROOT, HOME, PLATE, CHECKS], 'other')).toEqual([ROOT, HOME, PLATE]);
});
