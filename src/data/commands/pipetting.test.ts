import { addPlate, seedRun } from '../../../test/support/rtRecords';
import { readQuery } from '../../../test/support/testRepository';
import { getPlateRecipe } from '../queries/plateMixes';
import { DEFAULT_QPCR_TEMPLATE } from '../records/shippedTemplates';
import { copyRecipeToUnplatedPlates } from './pipetting';
import { markPlated } from './plating';

test('copies a recipe to an unplated plate, and not to a plated one', async () => {
  const fixture = await seedRun();
  const { repository, experiment } = fixture;
  const unplatedPlate = await addPlate(fixture);
  const platedPlate = await addPlate(fixture, { name: 'Plate 2' });
  await markPlated(repository, platedPlate.id);

  await copyRecipeToUnplatedPlates(repository, experiment.id, {
    ...DEFAULT_QPCR_TEMPLATE,
    cdnaVolumeUl: 3,
  });

  expect((await readQuery(repository, getPlateRecipe, unplatedPlate.id)).cdnaVolumeUl).toBe(3);
  expect((await readQuery(repository, getPlateRecipe, platedPlate.id)).cdnaVolumeUl).toBe(2);
});
