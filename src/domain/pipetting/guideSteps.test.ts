import { createWells } from '../../../test/support/rtRecords';
import { getTaskState, listCdnaSteps } from './guideSteps';

test('cDNA steps go through the samples, then the standards and the NTCs', () => {
  const samplesById = new Map([
    ['a', { number: 1, name: 'Fed' }],
    ['b', { number: 2, name: 'Fasted' }],
  ]);
  const wells = createWells([
    { role: 'ntc' },
    { sampleId: 'b' },
    { sampleId: 'a' },
    { sampleId: 'a', geneName: 'Actb' },
    { sampleId: 'a', geneName: 'Actb', role: 'noRt' },
    { role: 'standard', quantity: 100 },
    { role: 'standard', quantity: 10 },
    { sampleId: null },
    { sampleId: 'b', skipNote: 'Cracked' },
  ]);

  const steps = listCdnaSteps(2, wells, samplesById);

  expect(steps.map(({ name, volumeUl, positions }) => [name, volumeUl, positions.join()])).toEqual([
    ['Fed', 2, 'A03,A04'],
    ['Fed no-RT', 2, 'A05'],
    ['Fasted', 2, 'A02'],
    ['Unnamed samples', 2, 'A08'],
    ['Standard 10', 2, 'A07'],
    ['Standard 100', 2, 'A06'],
    ['NTC', 2, 'A01'],
  ]);
});

test.each([
  [{ addedVolumeUl: 2, positions: ['A01'] }, 'added'],
  [{ addedVolumeUl: 3, positions: ['A01'] }, 'changed'],
  [{ addedVolumeUl: 2, positions: ['A02'] }, 'changed'],
  [{ addedVolumeUl: null, positions: ['A02'] }, 'unmarked'],
])('a task of 2 µL into A01 with the mark %j is %s', (mark, expectedState) => {
  expect(getTaskState({ key: 'ntc', volumeUl: 2, positions: ['A01'] }, mark)).toBe(expectedState);
});
