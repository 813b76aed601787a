import Big from 'big.js';
import fc from 'fast-check';
import { addRun, seedBatch } from '../../../test/support/rtRecords';
import { readQuery } from '../../../test/support/testRepository';
import { updateBatch } from './batches';
import { duplicateItems } from './duplicateItems';
import { purgeItems } from './purgeItems';
import { confirmRtRun, undoRtConfirmation } from './rtConfirmations';
import { removeRtRow, setRunSamples, updateRtRow } from './rtRows';
import { updateRunParameters } from './rtRuns';
import { saveSamples } from './saveSamples';
import { restoreItems, trashItems } from './trash';

function editSample({ repository, batch, sample }, changes) {
  return saveSamples(repository, batch, { updates: [{ sampleId: sample.id, changes }] });
}

const COMMANDS = {
  undoConfirmation: ({ repository, run }) => undoRtConfirmation(repository, run.id),
  setRnaInput: ({ repository, run, rnaInputNg }) =>
    updateRunParameters(repository, run.id, { rnaInputNg }),
  setAllPortions: ({ repository, run, portions }) =>
    updateRunParameters(repository, run.id, { portions }),
  setRowPortions: ({ repository, run, rowId, portions }) =>
    updateRtRow(repository, run.id, rowId, { portions }),
  setPreDilution: ({ repository, run, rowId, isEnabled }) =>
    updateRtRow(repository, run.id, rowId, { preDilutionFactor: isEnabled ? 2 : 1 }),
  addRows: ({ repository, run, rowType, samples }) =>
    setRunSamples(
      repository,
      run.id,
      rowType,
      samples.map(({ id }) => id),
    ),
  removeRow: ({ repository, run, rowId }) => removeRtRow(repository, run.id, rowId),
  setPortionRule: ({ repository, batch, isEnabled }) =>
    updateBatch(repository, batch.id, { allowsFractionalPortions: isEnabled }),
  setUsableVolume: (context) => editSample(context, { usableVolumeUl: context.usableVolumeUl }),
  setConcentration: (context) =>
    editSample(context, { concentrationNgPerUl: context.concentrationNgPerUl }),
  trashItem: ({ repository, itemType, item, isEnabled }) =>
    trashItems(repository, itemType, [item], { shouldReleaseStock: isEnabled }),
  restoreAllItems: ({ repository, runs, samples, batch }) =>
    restoreItems(
      repository,
      [...runs, ...samples, batch].map(({ id }) => id),
    ),
  purgeRuns: ({ repository, runs }) =>
    purgeItems(
      repository,
      runs.map(({ id }) => id),
    ),
  async duplicateRun({ repository, run, runs }) {
    const result = await duplicateItems(repository, 'rtRun', [run.id]);
    runs.push(...result.value.map((id) => ({ ...run, id })));
  },
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  shouldConfirm: fc.boolean(),
  runIndex: fc.nat(5),
  sampleIndex: fc.nat(1),
  rowType: fc.constantFrom('rt', 'noRt'),
  itemType: fc.constantFrom('rtRun', 'rtRun', 'rnaSample', 'rnaBatch'),
  isEnabled: fc.boolean(),
  portions: fc.constantFrom(null, null, 0.5, 1, 1.33, 2, 3),
  rnaInputNg: fc.constantFrom(null, 50, 333, 1000, 1400),
  usableVolumeUl: fc.constantFrom(null, 0.7, 5, 9.99, 16),
  concentrationNgPerUl: fc.constantFrom(null, 30, 117.3, 250, 3000),
});

function listOverdrawnSampleNames(reader, experimentId) {
  const rows = reader
    .listScopedRecords('rtConfirmation', experimentId)
    .flatMap((confirmation) => confirmation.rows);
  const isOverdrawn = (sample) =>
    rows
      .filter((row) => row.sampleId === sample.id)
      .reduce((sum, row) => sum.plus(row.consumedRnaVolumeUl), Big(0))
      .gt(sample.usableVolumeUl ?? 0);
  return reader
    .listScopedRecords('rnaSample', experimentId)
    .filter(isOverdrawn)
    .map((sample) => sample.name);
}

test('no sequence of commands consumes more RNA than a sample has', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const fixture = await seedBatch([
        { usableVolumeUl: 13 },
        { usableVolumeUl: 20, concentrationNgPerUl: 150 },
      ]);
      const { repository, experiment, batch, samples } = fixture;
      const runs = [
        await addRun(fixture, { noRtSampleIds: samples.map(({ id }) => id) }),
        await addRun(fixture, { portions: null }),
      ];

      for (const step of steps) {
        const run = runs[step.runIndex % runs.length];
        const sample = samples[step.sampleIndex];
        const item = { rtRun: run, rnaSample: sample, rnaBatch: batch }[step.itemType];
        const rowId = `${run.id}:${sample.id}:${step.rowType}`;
        await COMMANDS[step.commandName]({ ...fixture, ...step, runs, run, sample, item, rowId });
        if (step.shouldConfirm) await confirmRtRun(repository, run.id);

        expect(await readQuery(repository, listOverdrawnSampleNames, experiment.id)).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
