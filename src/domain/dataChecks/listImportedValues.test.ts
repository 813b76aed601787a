import { listImportedValues } from './listImportedValues';

test('lists file rows and absent wells in row-major order, each with its own status', () => {
  const rows = ['A05', 'A04', 'A02', 'A01'].map((position) => ({ position }));
  const measurements = [
    { well: { position: 'A01' }, rowIndex: 3, cq: 24, exclusionReason: null },
    { well: { position: 'A02' }, rowIndex: 2, cq: null, exclusionReason: null },
    { well: { position: 'A03' }, rowIndex: null, cq: null, exclusionReason: null },
    { well: { position: 'A04' }, rowIndex: 1, cq: 26, exclusionReason: 'Bubble' },
  ];

  const values = listImportedValues(rows, measurements);

  expect(values.map(({ position, status }) => `${position} ${status}`)).toEqual([
    'A01 detected',
    'A02 notDetected',
    'A03 absent',
    'A04 excluded',
    'A05 unused',
  ]);
});
