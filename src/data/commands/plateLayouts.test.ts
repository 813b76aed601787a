import {
  openTestRepository,
  readQuery,
  seedRecords,
  unwrapResult,
} from '../../../test/support/testRepository';
import { createDraftSamples } from '../../domain/plates/layoutSamples';
import { createWell } from '../../domain/plates/well';
import { listBatches, listPlates } from '../queries/catalog';
import { getPlateLayout } from '../queries/plateLayout';
import { getPlateRecipe, getPlating } from '../queries/plateMixes';
import { listSamples } from '../queries/samples';
import { insertExperiment } from './experiments';
import { saveLayoutDraft } from './plateLayouts';
import { markPlated } from './plating';

const DRAFT_SAMPLES = createDraftSamples(['LPS'], 2);
const NAMED_WELL = createWell('A01', { geneName: 'Il6', sampleId: DRAFT_SAMPLES[0].id });

async function openExperiment() {
  const { repository } = await openTestRepository();
  const { id: experimentId } = await seedRecords(repository, (transaction) =>
    insertExperiment(transaction, { name: 'Study' }),
  );

  async function saveWells(wellsByPlate, plate = null) {
    const draft = { format: 96, wellsByPlate, draftSamples: DRAFT_SAMPLES };
    return unwrapResult(await saveLayoutDraft(repository, { experimentId, plate }, draft)).plate;
  }

  return { repository, experimentId, saveWells };
}

test('creates the used draft samples in a batch named after the plate', async () => {
  const { repository, experimentId, saveWells } = await openExperiment();

  await saveWells([[NAMED_WELL]]);

  expect(await readQuery(repository, listBatches, experimentId)).toMatchObject([
    { name: 'Plate 1' },
  ]);
  expect(await readQuery(repository, listSamples, experimentId)).toMatchObject([
    { name: 'LPS 1', groupName: 'LPS', concentrationNgPerUl: null },
  ]);
});

test('shares a new sample between the plates of a split', async () => {
  const { repository, experimentId, saveWells } = await openExperiment();

  await saveWells([[NAMED_WELL], [NAMED_WELL]]);

  const plates = await readQuery(repository, listPlates, experimentId);
  const { wells } = await readQuery(repository, getPlateLayout, plates[1].id);
  expect(plates.map((plate) => plate.name)).toEqual(['Plate 1', 'Plate 2']);
  expect(await readQuery(repository, listSamples, experimentId)).toMatchObject([
    { id: wells[0].sampleId },
  ]);
});

test('gives a new plate the recipe of the newest plate', async () => {
  const { repository, saveWells } = await openExperiment();
  const { id } = await saveWells([[]]);
  await seedRecords(repository, (transaction) =>
    transaction.putRecord('plateRecipe', {
      id,
      recipe: { ...getPlateRecipe(transaction, id), cdnaVolumeUl: 3 },
    }),
  );

  const plate = await saveWells([[]]);

  expect((await readQuery(repository, getPlateRecipe, plate.id)).cdnaVolumeUl).toBe(3);
});

test('deducts the cDNA of a plated well once it has a sample', async () => {
  const { repository, saveWells } = await openExperiment();
  const plate = await saveWells([[createWell('A01')]]);
  await markPlated(repository, plate.id);

  await saveWells([[NAMED_WELL]], plate);

  expect((await readQuery(repository, getPlating, plate)).usedVolumes).toMatchObject([
    { volumeUl: 2 },
  ]);
});

test('keeps cDNA consumed when a plated well is cleared', async () => {
  const { repository, saveWells } = await openExperiment();
  const plate = await saveWells([[NAMED_WELL]]);
  await markPlated(repository, plate.id);

  await saveWells([[]], plate);

  expect((await readQuery(repository, getPlating, plate)).usedVolumes).toMatchObject([
    { volumeUl: 2 },
  ]);
});

test('keeps cDNA consumed when a plated well is cleared together with a nameless one', async () => {
  const { repository, saveWells } = await openExperiment();
  const plate = await saveWells([[NAMED_WELL, createWell('A02')]]);
  await markPlated(repository, plate.id);

  await saveWells([[]], plate);

  expect((await readQuery(repository, getPlating, plate)).usedVolumes).toMatchObject([
    { volumeUl: 2 },
  ]);
});

test('keeps the cDNA of a cleared well consumed when a nameless well is added later', async () => {
  const { repository, saveWells } = await openExperiment();
  const plate = await saveWells([[NAMED_WELL]]);
  await markPlated(repository, plate.id);
  await saveWells([[]], plate);

  await saveWells([[createWell('B01', { geneName: 'Il6' })]], plate);

  expect((await readQuery(repository, getPlating, plate)).usedVolumes).toMatchObject([
    { volumeUl: 2 },
  ]);
});
