import { inferLayoutSettings } from './inferLayoutSettings';
import { createWell } from './well';

test('reads the replicates and controls of a layout', () => {
  const wells = [
    createWell('A01', { geneName: 'Il6', sampleId: 's1' }),
    createWell('A02', { geneName: 'Il6', sampleId: 's1' }),
    createWell('A03', { geneName: 'Il6', sampleId: 's2' }),
    createWell('A04', { geneName: 'Il6', sampleId: 's2', role: 'noRt' }),
  ];

  expect(inferLayoutSettings({ format: 384, wells })).toEqual({
    format: 384,
    genes: [{ name: 'Il6', isReference: false }],
    technicalReplicateCount: 2,
    ntcCountPerGene: 0,
    noRtSampleIds: ['s2'],
  });
});

test('infers no replicates from nameless wells', () => {
  const wells = [createWell('A01'), createWell('A02')];

  expect(inferLayoutSettings({ format: 96, wells })).toEqual({ format: 96, genes: [] });
});
