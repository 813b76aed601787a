import { addPlate, addRun, seedRun } from '../../../test/support/rtRecords';
import { readQuery } from '../../../test/support/testRepository';
import { savePlateRecipe } from '../commands/pipetting';
import { markPlated, undoPlating, updatePlatedVolumes } from '../commands/plating';
import { purgeItems } from '../commands/purgeItems';
import { confirmRtRun } from '../commands/rtConfirmations';
import { updateRunParameters } from '../commands/rtRuns';
import { trashItems } from '../commands/trash';
import { DEFAULT_QPCR_TEMPLATE } from '../records/shippedTemplates';
import { getCdnaDemand } from './cdnaDemand';
import { getPlatePipetting } from './platePipetting';

async function listBalances({ repository, experiment }) {
  return (await readQuery(repository, getCdnaDemand, experiment.id)).balances;
}

/** One sample with 20 µL of cDNA, and a plate that needs 12 µL. */
async function seedPlate({ isConfirmed = true } = {}) {
  const fixture = await seedRun({ isConfirmed });
  return { ...fixture, plate: await addPlate(fixture) };
}

test('demand is summed over the unplated plates', async () => {
  const fixture = await seedPlate();

  await addPlate(fixture);

  expect(await listBalances(fixture)).toMatchObject([
    { demandUl: 24, stockUl: 20, shortageUl: 4, status: 'short' },
  ]);
});

test('a multiplex well counts once and a skipped well not at all', async () => {
  const fixture = await seedRun({ isConfirmed: true });
  const sampleId = fixture.samples[0].id;

  await addPlate(fixture, {
    wellFields: [
      { sampleId },
      { sampleId, position: 'A01', geneName: 'Actb' },
      { sampleId, skipNote: 'Cracked' },
    ],
  });

  expect(await listBalances(fixture)).toMatchObject([{ demandUl: 2, status: 'sufficient' }]);
});

test('no-RT wells consume the no-RT product', async () => {
  const fixture = await seedRun({ isConfirmed: true });
  const sampleId = fixture.samples[0].id;
  await addRun(fixture, { noRtSampleIds: [sampleId], isConfirmed: true });

  await addPlate(fixture, { wellFields: [{ sampleId, role: 'noRt' }] });

  expect(await listBalances(fixture)).toMatchObject([
    { rowType: 'rt', demandUl: 0, stockUl: 40 },
    { rowType: 'noRt', demandUl: 2, stockUl: 20 },
  ]);
});

test('a sample without a confirmed run has no recorded stock', async () => {
  expect(await listBalances(await seedPlate({ isConfirmed: false }))).toMatchObject([
    { demandUl: 12, status: 'noStock' },
  ]);
});

test('the stock of a stale run is unconfirmed', async () => {
  const fixture = await seedPlate();

  await updateRunParameters(fixture.repository, fixture.run.id, { rnaInputNg: 500 });

  expect(await listBalances(fixture)).toMatchObject([
    { stockUl: 0, unconfirmedStockUl: 20, status: 'unconfirmed' },
  ]);
});

test('the stock of a purged run remains', async () => {
  const fixture = await seedPlate();

  await trashItems(fixture.repository, 'rtRun', [fixture.run]);
  await purgeItems(fixture.repository, [fixture.run.id]);

  expect(await listBalances(fixture)).toMatchObject([{ stockUl: 20, status: 'sufficient' }]);
});

describe('a plated plate', () => {
  async function seedPlatedPlate() {
    const fixture = await seedPlate();
    await markPlated(fixture.repository, fixture.plate.id);
    return fixture;
  }

  function setCdnaVolumeUl({ repository, plate }, cdnaVolumeUl) {
    return savePlateRecipe(repository, plate.id, { ...DEFAULT_QPCR_TEMPLATE, cdnaVolumeUl });
  }

  test('leaves product volume × dilutionFactor − its volume', async () => {
    const fixture = await seedPlatedPlate();

    await confirmRtRun(fixture.repository, fixture.run.id, { dilutionFactor: 5 });

    expect(await listBalances(fixture)).toMatchObject([{ demandUl: 0, stockUl: 88 }]);
  });

  test('returns its cDNA when the plating is undone', async () => {
    const fixture = await seedPlatedPlate();

    await undoPlating(fixture.repository, fixture.plate.id);

    expect(await listBalances(fixture)).toMatchObject([{ demandUl: 12, stockUl: 20 }]);
  });

  test('keeps its cDNA consumed after it is purged', async () => {
    const fixture = await seedPlatedPlate();

    await trashItems(fixture.repository, 'plate', [fixture.plate]);
    await purgeItems(fixture.repository, [fixture.plate.id]);

    expect(await listBalances(fixture)).toMatchObject([{ stockUl: 8 }]);
  });

  test('keeps its recorded volume and reports a later recipe change', async () => {
    const fixture = await seedPlatedPlate();

    await setCdnaVolumeUl(fixture, 1);
    await markPlated(fixture.repository, fixture.plate.id);

    expect(await listBalances(fixture)).toMatchObject([{ stockUl: 8 }]);
    expect(await readQuery(fixture.repository, getPlatePipetting, fixture.plate.id)).toMatchObject({
      hasChangedSincePlating: true,
    });
  });

  test('takes the new volume after updatePlatedVolumes', async () => {
    const fixture = await seedPlatedPlate();
    await setCdnaVolumeUl(fixture, 1);

    await updatePlatedVolumes(fixture.repository, fixture.plate.id);

    expect(await listBalances(fixture)).toMatchObject([{ stockUl: 14 }]);
  });
});
