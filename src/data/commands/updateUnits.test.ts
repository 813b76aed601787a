import { openTestRepository } from '../../../test/support/testRepository';
import { updateUnits } from './updateUnits';

test('two changes that overlap are both saved', async () => {
  const { repository } = await openTestRepository();

  await Promise.all([
    updateUnits(repository, { massUnit: 'µg' }),
    updateUnits(repository, { cqTerm: 'Ct' }),
  ]);

  expect(repository.store.getLocalValue('units')).toMatchObject({ massUnit: 'µg', cqTerm: 'Ct' });
});
