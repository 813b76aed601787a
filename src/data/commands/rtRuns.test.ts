import { createDefaultSamples, seedRun } from '../../../test/support/rtRecords';
import { readQuery, seedRecords } from '../../../test/support/testRepository';
import { listRunAdditions } from '../../domain/reverseTranscription/mixTable';
import { getRunCalculation } from '../queries/runCalculation';
import { getRunSummary } from '../queries/runSummary';
import { DEFAULT_RT_TEMPLATE } from '../records/shippedTemplates';
import { toggleMixCellMarks } from './mixCellMarks';
import { setRunSamples, updateRtRow } from './rtRows';
import { updateRunParameters } from './rtRuns';
import { saveTemplate } from './templates';

async function listRows({ repository, run }) {
  return (await readQuery(repository, getRunCalculation, run.id)).rows;
}

function getSummary({ repository, run }) {
  return readQuery(repository, getRunSummary, run.id);
}

async function toggleAllCells(fixture) {
  const { repository, run } = fixture;
  await toggleMixCellMarks(
    repository,
    run.id,
    listRunAdditions(run.protocol, await listRows(fixture)),
  );
}

test('a sample that is not measured does not enter a run', async () => {
  const fixture = await seedRun({
    samples: [{ concentrationNgPerUl: null }, { usableVolumeUl: null }, {}],
  });

  expect(await listRows(fixture)).toMatchObject([{ sampleName: 'S3', portions: 1 }]);
});

test('a run without rnaInputNg is a draft', async () => {
  expect(await getSummary(await seedRun({ rnaInputNg: null }))).toMatchObject({ status: 'draft' });
});

test('editing the library template leaves the run unchanged', async () => {
  const fixture = await seedRun({ protocol: DEFAULT_RT_TEMPLATE });

  await saveTemplate(fixture.repository, 'rtTemplate', {
    ...DEFAULT_RT_TEMPLATE,
    reactionVolumeUl: 50,
  });

  expect((await getSummary(fixture)).run.protocol.reactionVolumeUl).toBe(20);
});

test.each([
  [2, [2, 2]],
  [null, [null, 1]],
])(
  'setting all portions to %s gives the RT and no-RT rows %j',
  async (portions, expectedPortions) => {
    const fixture = await seedRun();
    await setRunSamples(fixture.repository, fixture.run.id, 'noRt', [fixture.samples[0].id]);

    await updateRunParameters(fixture.repository, fixture.run.id, { portions });

    expect((await listRows(fixture)).map((row) => row.portions)).toEqual(expectedPortions);
  },
);

test('invalid portions save none of the parameters', async () => {
  const fixture = await seedRun({ rnaInputNg: 1000 });

  const result = await updateRunParameters(fixture.repository, fixture.run.id, {
    rnaInputNg: 500,
    portions: 0.4,
  });

  expect(result.error.code).toBe('portionsBelowMinimum');
  expect((await getSummary(fixture)).run.rnaInputNg).toBe(1000);
});

describe('a batch without allowsFractionalPortions', () => {
  async function seedOlderBatch() {
    const fixture = await seedRun();
    await seedRecords(fixture.repository, (transaction) =>
      transaction.putRecord('rnaBatch', { ...fixture.batch, allowsFractionalPortions: undefined }),
    );
    return fixture;
  }

  test('rejects 1.5 portions', async () => {
    const fixture = await seedOlderBatch();
    const [row] = await listRows(fixture);

    const result = await updateRtRow(fixture.repository, fixture.run.id, row.id, { portions: 1.5 });

    expect(result.error.code).toBe('portionsNotWhole');
  });

  test('accepts 1.5 portions together with the switch', async () => {
    const fixture = await seedOlderBatch();

    await updateRunParameters(fixture.repository, fixture.run.id, {
      portions: 1.5,
      allowsFractionalPortions: true,
    });

    expect((await listRows(fixture))[0].result.value.rnaVolumeUl).toBe(6);
  });
});

describe('marks', () => {
  test('are removed by a second toggle', async () => {
    const fixture = await seedRun();
    await toggleAllCells(fixture);

    await toggleAllCells(fixture);

    expect(await getSummary(fixture)).toMatchObject({ addedCellCount: 0, cellCount: 6 });
  });

  test('of RNA and water stop counting when rnaInputNg changes', async () => {
    const fixture = await seedRun();
    await toggleAllCells(fixture);

    await updateRunParameters(fixture.repository, fixture.run.id, { rnaInputNg: 500 });

    expect(await getSummary(fixture)).toMatchObject({ addedCellCount: 4, cellCount: 6 });
  });

  test('of a removed row do not return with its sample', async () => {
    const fixture = await seedRun({ samples: createDefaultSamples(2) });
    const { repository, run, samples } = fixture;
    await toggleAllCells(fixture);

    await setRunSamples(repository, run.id, 'rt', [samples[0].id]);
    await setRunSamples(repository, run.id, 'rt', [samples[0].id, samples[1].id]);

    expect(await getSummary(fixture)).toMatchObject({ addedCellCount: 6, cellCount: 12 });
  });
});
