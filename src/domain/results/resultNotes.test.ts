import { createDeltaCqRows } from '../../../test/support/chartInput';
import { createSimulatedResult } from '../../../test/support/simulatedAnalysis';
import { listResultNotes } from './resultNotes';

function listNotes(simulation) {
  return listResultNotes(createSimulatedResult(simulation), 'Cq');
}

test('a complete result has no notes', () => {
  expect(listNotes()).toEqual([]);
});

test('names each left-out sample with its reason', () => {
  const rows = createDeltaCqRows({ Control: [4, 5, 6, 5], Treated: [7, 7.5, 8, null] });

  const notes = listNotes({ rows, settings: { leftOutSampleIds: ['Control 4'] } });

  expect(notes).toEqual([
    {
      title: 'Samples left out',
      message: 'Left out in the plan: Control 4\nIl6 not detected: Treated 4',
      isWarning: true,
    },
  ]);
});

test('genes that were not tested for the same reason share a note with the remedy', () => {
  const notes = listNotes({ targetGeneNames: ['Il6', 'Tnf'], replicateCount: 2 });

  expect(notes).toMatchObject([
    { title: 'No test for Il6 and Tnf', message: expect.stringContaining('needs at least 3') },
  ]);
});

test('names a group that is too small for the model', () => {
  const rows = createDeltaCqRows({ Control: [4, 5, 6], Treated: [7, 7.5, 8], Pilot: [3, 4] });

  expect(listNotes({ rows })).toMatchObject([
    { message: expect.stringContaining('omitted Pilot') },
  ]);
});
