import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { openBatchRepository } from '../support/rnaBatches';

test('a sample of 250 ng/µL with 40 µL usable shows a yield of 10,000 ng', async () => {
  const storage = await openBatchRepository();
  await renderApp({
    storage,
    route: { name: 'BatchDetail', params: { batchId: storage.batch.id } },
  });

  await pressButton('Add one sample');
  await fillField('Concentration', '250');
  await fillField('Usable volume', '40');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Sample 1' })).toHaveTextContent(/10,000/);
  expect(screen.getByText('10,000 ng')).toBeOnTheScreen();
});
