import { putChartOptions } from '../../src/data/commands/chartOptions';
import { expect, tapButton, tapControl } from './browser';
import { createSimulatedRows, insertSimulatedAnalysis } from './simulatedAnalysis';

/** Like `insertSimulatedAnalysis`, with `chartOptions` and with plates named after `planName`. */
export function insertNamedAnalysis(transaction, { chartOptions, ...options }) {
  const rows = (options.rows ?? createSimulatedRows(options)).map((row) => ({
    ...row,
    plate: `${options.planName.slice(0, 20)} ${row.plate}`,
  }));
  const records = insertSimulatedAnalysis(transaction, { ...options, rows });
  putChartOptions(transaction, records.result.planId, chartOptions);
  return records;
}

/** Restarts the app and opens the newest result of an `insertNamedAnalysis` experiment. */
export async function openResult(page, planName) {
  await page.reload();
  await tapControl(page, 'tab', 'Records');
  await page.getByLabel('Search records').fill(planName.slice(0, 20));
  await page
    .getByRole('button', { name: planName.slice(0, 20) })
    .first()
    .tap();
  await tapButton(page, /^(Open plate QC|Review \d+ flags?)$/);
  await tapButton(page, 'Open analysis');
  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
}
