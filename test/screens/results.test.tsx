import { screen } from '@testing-library/react-native';
import { insertWellExclusion } from '../../src/data/commands/dataChecks';
import { formatCq, formatFoldChange, formatPValue } from '../../src/domain/formatNumber';
import { createDeltaCqRows } from '../support/chartInput';
import { parseCsv } from '../support/parseCsv';
import { flushPendingWork, pressButton, pressControl, renderApp } from '../support/renderApp';
import { insertSimulatedAnalysis } from '../support/simulatedAnalysis';
import { openTestRepository, seedRecords } from '../support/testRepository';

const ROWS = createDeltaCqRows({ Control: [4, 5, 6], Treated: [7, 7.5, 8] });

async function renderResult(simulation, editRecords = () => {}) {
  const storage = await openTestRepository();
  const resultId = await seedRecords(storage.repository, (transaction) => {
    const records = insertSimulatedAnalysis(transaction, simulation);
    editRecords(transaction, records);
    return records.result.id;
  });
  const appOptions = { storage, route: { name: 'AnalysisResult', params: { resultId } } };
  return { ...(await renderApp(appOptions)), appOptions };
}

function renderStaleResult() {
  return renderResult({ targetGeneNames: ['Il6'] }, (transaction, { imports }) =>
    insertWellExclusion(transaction, { importId: imports[0].id, rowIndex: 0, reason: 'Bubble' }),
  );
}

async function shareCsv() {
  await pressButton('Export');
  await pressControl('radio', /^CSV table/);
  await pressButton('Share CSV');
  await flushPendingWork();
}

async function exportCsvRows(files) {
  await shareCsv();
  await pressButton('Close');
  return parseCsv(files.exportedFiles[0].bytes);
}

test('a card shows the fold change, its 95% CI, p and the direction', async () => {
  await renderResult({ rows: ROWS });

  for (const text of ['0.18×', '0.042–0.75', '0.032', 'Lower in Treated']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a card claims no direction for a difference that is not significant', async () => {
  await renderResult({ rows: createDeltaCqRows({ Control: [4, 5, 6], Treated: [3, 4, 6] }) });

  expect(screen.getByText('Not significant')).toBeOnTheScreen();
  expect(screen.queryByText(/Higher in/)).toBeNull();
});

test('a gene without a test says why and what would let it run', async () => {
  await renderResult({ targetGeneNames: ['Pck1'], replicateCount: 2 });

  expect(screen.getByText('Descriptive only')).toBeOnTheScreen();
  expect(screen.getAllByText(/fewer than 3 .* A test needs at least 3/)).not.toHaveLength(0);
});

test.each(['twoGroups', 'severalGroups', 'interaction'])(
  'the screen shows the numbers of the CSV for %s',
  async (question) => {
    const { files } = await renderResult({
      question,
      targetGeneNames: ['Il6'],
      replicateCount: 3,
      getLog2FoldChange: (_, conditionIndex) => conditionIndex / 2,
    });
    const rows = await exportCsvRows(files);

    await pressControl('img', /^Bar chart of Il6/);

    const comparedRows = rows.filter((row) => row['Compared with']);
    expect(comparedRows).not.toHaveLength(0);
    for (const row of comparedRows) {
      const [foldChange, lower, upper] = ['fold change', '95% CI lower', '95% CI upper'].map(
        (name) => formatFoldChange(row[`Comparison ${name}`]),
      );
      const pattern = `Fold change ${foldChange} ${lower}–${upper}, (\\w+ )?p ${formatPValue(row['Comparison p'])} `;
      expect(screen.getByLabelText(new RegExp(pattern))).toBeOnTheScreen();
    }
    for (const row of rows) {
      const label = `${row.Sample}: ΔCq ${formatCq(row.ΔCq)}, ΔΔCq ${formatCq(row.ΔΔCq)}, Fold change ${formatFoldChange(row['Fold change'])}`;
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  },
);

test('a sample opens the raw wells behind its value', async () => {
  await renderResult({ rows: [...ROWS, { ...ROWS[0], cq: 31.25, exclusionReason: 'Bubble' }] });

  await pressControl('img', /^Bar chart of Il6/);
  await pressButton('Control 1');

  expect(screen.getByText('Excluded: Bubble')).toBeOnTheScreen();
  expect(screen.getByText('31.25')).toBeOnTheScreen();
});

test('chart options survive a restart and do not make the result stale', async () => {
  const { appOptions } = await renderResult({ rows: ROWS });
  await pressControl('checkbox', 'Log₂');
  await pressButton('Chart');
  await pressControl('radio', 'Scatter');

  await screen.unmountAsync();
  await renderApp(appOptions);

  expect(screen.getByLabelText(/^Scatter chart of Il6, log2 .* Treated: −2.50/)).toBeOnTheScreen();
  expect(screen.queryByText('This result is out of date')).toBeNull();
});

test('a stale result names the change', async () => {
  await renderStaleResult();

  expect(await screen.findByText(/^A well was excluded on Plate 1/)).toBeOnTheScreen();
});

test('a stale result still exports', async () => {
  const { files } = await renderStaleResult();

  expect(await exportCsvRows(files)).toHaveLength(8);
});

test('a result whose current data fail to load does not look current', async () => {
  const storage = await openTestRepository();
  const { experiment, imports } = await seedRecords(storage.repository, insertSimulatedAnalysis);
  const { getAllAsync } = storage.database;
  storage.database.getAllAsync = (sql, parameters) =>
    String(parameters).includes(imports[0].id)
      ? Promise.reject(new Error('disk I/O error'))
      : getAllAsync(sql, parameters);
  const route = { name: 'ResultHistory', params: { experimentId: experiment.id } };
  await renderApp({ storage, route });

  await pressButton(/May be out of date/);

  expect(await screen.findByText('This result may be out of date')).toBeOnTheScreen();
});

test('rerunning keeps the stale result in the history', async () => {
  await renderStaleResult();

  await pressButton('Rerun');
  await screen.findByText(/^Result updated/);
  await pressButton('History');

  expect(await screen.findAllByText('Out of date')).toHaveLength(1);
  expect(screen.getByText('Two groups · 2 results')).toBeOnTheScreen();
});

test('a result deleted from the history leaves its plan', async () => {
  await renderResult({ rows: ROWS });
  await pressButton('History');

  await pressButton('More for result LPS vs Control');
  await pressButton('Delete result');

  expect(await screen.findByText('Two groups · no result')).toBeOnTheScreen();
});

test('a failed export is shown', async () => {
  const { files } = await renderResult({ rows: ROWS });
  files.shareFile = async () => ({ ok: false, error: { code: 'fileExportFailed' } });

  await shareCsv();

  expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
});
