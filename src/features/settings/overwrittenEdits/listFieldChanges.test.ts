import { listFieldChanges } from './listFieldChanges';

const UNITS = { massUnit: 'µg', concentrationUnit: 'ng/µL', cqTerm: 'Cq' };

test.each([
  [
    { concentrationNgPerUl: 250 },
    { concentrationNgPerUl: null },
    ['Concentration', '250 ng/µL', '–'],
  ],
  [{ rnaInputNg: 500 }, { rnaInputNg: 1000 }, ['RNA input', '0.5 µg', '1 µg']],
  [{ name: 'A', isArchived: true }, { name: 'A', isArchived: false }, ['Archived', 'Yes', 'No']],
  [
    { recipe: { probeVolumeUl: 0 } },
    { recipe: { probeVolumeUl: 0.2 } },
    ['Probe volume', '0 µL', '0.2 µL'],
  ],
  [
    { wells: [{ position: 'A01' }, { position: 'A02' }] },
    { wells: [{ position: 'A01' }] },
    ['Wells', '2 wells, 1 different', '1 well'],
  ],
  [{ id: 'a', importId: 'b', excludedAt: 1, reason: 'Bubble' }, null, ['Reason', 'Bubble', '–']],
])(
  'describes the change from %j to %j',
  (overwritten, current, [label, overwrittenText, currentText]) => {
    expect(listFieldChanges(overwritten, current, UNITS)).toEqual([
      { label, overwrittenText, currentText },
    ]);
  },
);
