import { screen } from '@testing-library/react-native';
import { createGroupRows } from '../support/analysisRows';
import { flushPendingWork, pressButton, renderApp } from '../support/renderApp';
import { insertSimulatedExperiment } from '../support/simulatedAnalysis';
import { openTestRepository, seedRecords } from '../support/testRepository';

test('two groups of three replicates give a control of 1.00 and a p-value', async () => {
  const storage = await openTestRepository();
  const rows = [
    ...createGroupRows('Control', [4, 5, 6]),
    ...createGroupRows('Treated', [7, 7.5, 8]),
  ];
  const { experiment } = await seedRecords(storage.repository, (transaction) =>
    insertSimulatedExperiment(transaction, { rows }),
  );
  await renderApp({
    storage,
    route: { name: 'PlanEditor', params: { experimentId: experiment.id } },
  });

  await pressButton('Run analysis');
  await screen.findByRole('button', { name: 'Export' });
  await flushPendingWork();

  // R's t.test gives p = 0.03156 for these ΔCq values, and 2^−2.5 = 0.1768.
  expect(
    await screen.findByRole('img', {
      name: /Control: 1\.00, n = 3\. Treated: 0\.18, n = 3, p = 0\.032/,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByText('0.032')).toBeOnTheScreen();
});
