import { findResultImpact, listOverwrittenPositions } from './layoutChanges';
import { createWell } from './well';

const WELLS = ['A01', 'A02', 'A03'].map((position) =>
  createWell(position, { geneName: 'Il6', sampleId: 's1' }),
);
const CQ_ROWS = ['A01', 'A02'].map((position) => ({
  position,
  cq: 20,
  geneName: null,
  dyeName: null,
  assignedGeneName: null,
}));

test('names the reassigned and the skipped wells that have a value', () => {
  const nextWells = [
    { ...WELLS[0], sampleId: 's2' },
    { ...WELLS[1], skipNote: 'Dry' },
  ];

  expect(findResultImpact(WELLS, nextWells, CQ_ROWS)).toEqual({
    reassignedPositions: ['A01'],
    removedPositions: ['A02'],
  });
});

test('finds no impact in clearing a well without a value', () => {
  expect(findResultImpact(WELLS, WELLS.slice(0, 2), CQ_ROWS)).toBeNull();
});

test('finds no impact in naming a nameless well', () => {
  expect(findResultImpact([createWell('A01')], WELLS, CQ_ROWS)).toBeNull();
});

test('lists reassigned and cleared wells as overwritten', () => {
  const nextWells = [{ ...WELLS[0], role: 'noRt' }, WELLS[1]];

  expect(listOverwrittenPositions(WELLS, nextWells)).toEqual(['A01', 'A03']);
});

test('adding a missing sample or a second gene overwrites nothing', () => {
  const wells = [{ ...WELLS[0], sampleId: null }, WELLS[1]];
  const nextWells = [...WELLS, { ...WELLS[1], geneName: 'Gapdh' }];

  expect(listOverwrittenPositions(wells, nextWells)).toEqual([]);
});
