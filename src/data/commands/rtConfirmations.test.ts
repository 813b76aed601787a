import {
  addRun,
  createDefaultSamples,
  seedOverdrawnRun,
  seedRun,
} from '../../../test/support/rtRecords';
import { readQuery } from '../../../test/support/testRepository';
import { getConsumedRnaVolumesUl } from '../queries/rnaStock';
import { getRunCalculation } from '../queries/runCalculation';
import { getRunSummary } from '../queries/runSummary';
import { SHIPPED_RT_TEMPLATES } from '../records/shippedTemplates';
import { purgeItems } from './purgeItems';
import { confirmRtRun, undoRtConfirmation } from './rtConfirmations';
import { removeRtRow, setRunSamples, updateRtRow } from './rtRows';
import { updateRunKit, updateRunParameters } from './rtRuns';
import { saveSamples } from './saveSamples';
import { trashItems } from './trash';

/** Two samples of 40 µL, each with 4 µL consumed and 20 µL of product. */
function seedConfirmedRun() {
  return seedRun({ samples: createDefaultSamples(2), isConfirmed: true });
}

async function listConsumedVolumesUl({ repository, experiment, samples }) {
  const volumesUl = await readQuery(repository, getConsumedRnaVolumesUl, experiment.id);
  return samples.map((sample) => volumesUl.get(sample.id) ?? 0);
}

const getCalculation = ({ repository, run }) => readQuery(repository, getRunCalculation, run.id);
const getSummary = ({ repository, run }) => readQuery(repository, getRunSummary, run.id);
const getFirstRowId = ({ run, samples }) => `${run.id}:${samples[0].id}:rt`;
const setParameters = ({ repository, run }, parameters) =>
  updateRunParameters(repository, run.id, parameters);
const removeFirstRow = (fixture) =>
  removeRtRow(fixture.repository, fixture.run.id, getFirstRowId(fixture));
const editFirstRow = (fixture, changes) =>
  updateRtRow(fixture.repository, fixture.run.id, getFirstRowId(fixture), changes);
const editFirstSample = ({ repository, batch, samples }, changes) =>
  saveSamples(repository, batch, { updates: [{ sampleId: samples[0].id, changes }] });

test('confirming consumes the RNA of valid rows only', async () => {
  const fixture = await seedRun({
    samples: [{}, { concentrationNgPerUl: 10 }],
    portions: 1.5,
    isConfirmed: true,
  });

  expect(await listConsumedVolumesUl(fixture)).toEqual([6, 0]);
});

test('a run without a valid row cannot be confirmed', async () => {
  const { repository, run } = await seedRun({ samples: [{ concentrationNgPerUl: 10 }] });

  expect((await confirmRtRun(repository, run.id)).error).toEqual({ code: 'noValidRows' });
});

test('only confirmed runs reduce the RNA available to another run', async () => {
  const fixture = await seedRun({ portions: null });

  await addRun(fixture, { portions: 3, isConfirmed: true });
  await addRun(fixture, { portions: 5 });

  expect((await getCalculation(fixture)).rows[0].result.value.portions).toBe(7);
});

test.each([
  ['rnaInput', (fixture) => setParameters(fixture, { rnaInputNg: 500 })],
  ['recipe', (fixture) => setParameters(fixture, { protocol: SHIPPED_RT_TEMPLATES[1] })],
  ['portions', (fixture) => editFirstRow(fixture, { portions: 2 })],
  ['portions', (fixture) => editFirstRow(fixture, { portions: null })],
  ['preDilution', (fixture) => editFirstRow(fixture, { preDilutionFactor: 2 })],
  ['concentration', (fixture) => editFirstSample(fixture, { concentrationNgPerUl: 500 })],
  ['rows', removeFirstRow],
  [
    'rows',
    ({ repository, run, samples }) => setRunSamples(repository, run.id, 'noRt', [samples[0].id]),
  ],
])(
  'a change of %s makes the run stale and keeps its RNA consumed',
  async (expectedChange, changeRun) => {
    const fixture = await seedConfirmedRun();

    await changeRun(fixture);

    expect(await getSummary(fixture)).toMatchObject({ status: 'stale', changes: [expectedChange] });
    expect(await listConsumedVolumesUl(fixture)).toEqual([4, 4]);
  },
);

test.each([
  ['changing the loss factor', (fixture) => setParameters(fixture, { lossFactor: 0.2 })],
  [
    'entering the lot',
    ({ repository, run }) => updateRunKit(repository, run.id, { kitName: 'Kit', lotNumber: '42' }),
  ],
  [
    'trashing a sample',
    ({ repository, samples }) => trashItems(repository, 'rnaSample', [samples[0]]),
  ],
])('%s leaves the run confirmed', async (_, changeRun) => {
  const fixture = await seedConfirmedRun();

  await changeRun(fixture);

  expect((await getSummary(fixture)).status).toBe('confirmed');
});

test('confirmed automatic portions stay the same when another run releases RNA', async () => {
  const fixture = await seedRun({ portions: null });
  const otherRun = await addRun(fixture, { portions: 3, isConfirmed: true });
  await confirmRtRun(fixture.repository, fixture.run.id);

  await undoRtConfirmation(fixture.repository, otherRun.id);

  expect(await getCalculation(fixture)).toMatchObject({
    status: 'confirmed',
    rows: [{ result: { value: { portions: 7 } } }],
  });
});

describe('reconfirming', () => {
  test('replaces the consumed volume of a row', async () => {
    const fixture = await seedConfirmedRun();
    await editFirstRow(fixture, { portions: 10 });

    await confirmRtRun(fixture.repository, fixture.run.id);

    expect(await listConsumedVolumesUl(fixture)).toEqual([40, 4]);
  });

  test.each([
    ['was removed', removeFirstRow],
    ['became invalid', (fixture) => editFirstSample(fixture, { concentrationNgPerUl: 10 })],
  ])('keeps the RNA consumed and drops the cDNA of a row that %s', async (_, dropRow) => {
    const fixture = await seedConfirmedRun();
    await dropRow(fixture);

    await confirmRtRun(fixture.repository, fixture.run.id);

    expect(await getSummary(fixture)).toMatchObject({ status: 'confirmed', cdnaVolumeUl: 20 });
    expect(await listConsumedVolumesUl(fixture)).toEqual([4, 4]);
  });

  test('keeps the dilution and a measured product volume', async () => {
    const fixture = await seedRun();
    const productVolumesUl = new Map([[getFirstRowId(fixture), 18]]);
    await confirmRtRun(fixture.repository, fixture.run.id, { dilutionFactor: 5, productVolumesUl });
    await setParameters(fixture, { rnaInputNg: 500 });

    await confirmRtRun(fixture.repository, fixture.run.id);

    expect((await getSummary(fixture)).cdnaVolumeUl).toBe(90);
  });
});

test('RNA stays consumed after its run is purged', async () => {
  const fixture = await seedConfirmedRun();

  await trashItems(fixture.repository, 'rtRun', [fixture.run]);
  await purgeItems(fixture.repository, [fixture.run.id]);

  expect(await listConsumedVolumesUl(fixture)).toEqual([4, 4]);
});

test('undoing the confirmation releases the RNA', async () => {
  const fixture = await seedConfirmedRun();

  await undoRtConfirmation(fixture.repository, fixture.run.id);

  expect(await listConsumedVolumesUl(fixture)).toEqual([0, 0]);
});

describe('two merged confirmations that each take 28 µL of 40 µL', () => {
  test('overdraw the sample', async () => {
    expect((await getSummary(await seedOverdrawnRun())).isOverdrawn).toBe(true);
  });

  test('leave the run confirmed', async () => {
    expect((await getSummary(await seedOverdrawnRun())).status).toBe('confirmed');
  });
});
