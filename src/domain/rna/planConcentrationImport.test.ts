import fc from 'fast-check';
import { BLANK_MEASUREMENTS } from './measurements';
import { getImportedValues, isImported, planConcentrationImport } from './planConcentrationImport';
import { getDefaultRepeatRule } from './readings';

const SHARED_VOLUMES = { elutionVolumeUl: 50, usableVolumeUl: 40 };

function createSample(name, fields = {}) {
  return { ...BLANK_MEASUREMENTS, id: name, name, batchId: 'batch', ...fields };
}

function createReading(sampleName, concentrationNgPerUl) {
  return { sampleName, concentrationNgPerUl, a260A280Ratio: null, a260A230Ratio: null };
}

function planImport(unnumberedReadings, { samples = [], choices = [], ...rules } = {}) {
  const readings = unnumberedReadings.map((reading, index) => ({
    ...reading,
    rowNumber: index + 1,
  }));
  const defaultRules = {
    repeatRule: getDefaultRepeatRule(readings),
    isCaseIgnored: false,
    otherBatchRule: 'skip',
    canReplaceValues: false,
  };
  return planConcentrationImport({
    readings,
    batchId: 'batch',
    experimentSamples: samples,
    rules: { ...defaultRules, ...rules },
    choicesByRowNumber: new Map(choices),
  });
}

function listActions(readings, options) {
  return planImport(readings, options).map(
    ({ action }) => `${action.kind} ${action.reason ?? action.name ?? action.sample.name}`,
  );
}

test('matches a sample by the name rules and creates the others', () => {
  const readings = [createReading('fed 1', 250), createReading('Fed 2', 300)];

  expect(listActions(readings, { samples: [createSample('Fed 1')] })).toEqual([
    'update Fed 1',
    'create Fed 2',
  ]);
});

test.each([
  ['Blank 2', 0.4, 'skip blank'],
  ['S1', -0.3, 'skip notPositive'],
  ['S1', null, 'skip noValue'],
  [null, 250, 'skip noName'],
])('leaves out %s at %s ng/µL', (name, concentration, expectedAction) => {
  expect(listActions([createReading(name, concentration)])).toEqual([expectedAction]);
});

test('creates a chosen negative reading as a sample without a concentration', () => {
  const [row] = planImport([createReading('S1', -0.3)], { choices: [[1, { kind: 'create' }]] });

  expect(getImportedValues(row, SHARED_VOLUMES)).toEqual(SHARED_VOLUMES);
});

describe('repeated names', () => {
  const differentReadings = [createReading('S1', 100), createReading('S1', 300)];

  test('uses the last of readings that agree', () => {
    const readings = [createReading('S1', 100), createReading('S1', 104)];

    expect(listActions(readings)).toEqual(['skip earlierReading', 'create S1']);
  });

  test('leaves out readings that disagree', () => {
    expect(listActions(differentReadings)).toEqual(['skip repeatedName', 'skip repeatedName']);
  });

  test('averages readings on request', () => {
    expect(planImport(differentReadings, { repeatRule: 'mean' })).toMatchObject([
      { reading: { concentrationNgPerUl: 200 }, readingCount: 2 },
    ]);
  });

  test('creates separate samples on request', () => {
    expect(listActions(differentReadings, { repeatRule: 'separate' })).toEqual([
      'create S1',
      'create S1 (2)',
    ]);
  });
});

test.each([
  [false, ['create A', 'update a']],
  [true, ['skip earlierReading', 'update a']],
])('with isCaseIgnored %s, A and a give %j', (isCaseIgnored, expectedActions) => {
  const readings = [createReading('A', 100), createReading('a', 102)];

  expect(listActions(readings, { samples: [createSample('a')], isCaseIgnored })).toEqual(
    expectedActions,
  );
});

test.each([
  [false, 'keep S1'],
  [true, 'replace S1'],
])('with canReplaceValues %s, a measured sample gives %s', (canReplaceValues, expectedAction) => {
  const samples = [createSample('S1', { concentrationNgPerUl: 90 })];

  expect(listActions([createReading('S1', 250)], { samples, canReplaceValues })).toEqual([
    expectedAction,
  ]);
});

test.each([
  ['skip', 'skip otherBatch'],
  ['update', 'update S1'],
  ['create', 'create S1 (2)'],
])('otherBatchRule %s gives %s', (otherBatchRule, expectedAction) => {
  const samples = [createSample('S1', { batchId: 'other' })];

  expect(listActions([createReading('S1', 250)], { samples, otherBatchRule })).toEqual([
    expectedAction,
  ]);
});

test('a row chosen for a sample displaces the row with its name', () => {
  const readings = [createReading('S1', 100), createReading('S1 again', 250)];
  const choices = [[2, { kind: 'update', sampleId: 'S1' }]];

  expect(listActions(readings, { samples: [createSample('S1')], choices })).toEqual([
    'skip otherRowChosen',
    'update S1',
  ]);
});

test('keeps the volumes and the ratios that a table does not have', () => {
  const samples = [createSample('S1', { usableVolumeUl: 20, a260A280Ratio: 2 })];

  const [row] = planImport([createReading('S1', 250)], { samples });

  expect(getImportedValues(row, SHARED_VOLUMES)).toEqual({ concentrationNgPerUl: 250 });
});

test('no two rows write to the same name', () => {
  const names = fc.array(fc.constantFrom('A', 'a', 'A (2)', 'B', 'b', null));
  const repeatRules = fc.constantFrom('last', 'mean', 'separate');
  const samples = [createSample('A'), createSample('B', { batchId: 'other' })];
  const property = fc.property(names, repeatRules, (sampleNames, repeatRule) => {
    const readings = sampleNames.map((name) => createReading(name, 100));
    const writtenNames = planImport(readings, { samples, repeatRule, otherBatchRule: 'create' })
      .filter(isImported)
      .map(({ action }) => action.name ?? action.sample.name);
    expect(new Set(writtenNames).size).toBe(writtenNames.length);
  });

  fc.assert(property, { seed: 1 });
});
