import { insertExperiment } from '../../src/data/commands/experiments';
import { importResults } from '../../src/data/commands/importResults';
import { insertBatch, insertSamples } from '../../src/data/commands/insertSamples';
import { insertPlate } from '../../src/data/commands/plates';
import { createWell } from '../../src/domain/plates/well';
import { INITIAL_IMPORT_CHOICES } from '../../src/domain/resultImport/importChoices';
import { createSimulatedWells } from './simulatedExports';

export function createResultRow(fields) {
  return {
    position: 'A01',
    sampleName: null,
    geneName: null,
    dyeName: null,
    cq: 20,
    oddValueText: null,
    role: null,
    quantity: null,
    groupName: null,
    isOmitted: false,
    plateName: null,
    ...fields,
  };
}

/** Inserts an experiment with a plate whose layout agrees with `fileWells`. It has no results. */
export function insertPlannedPlate(transaction, fileWells = createSimulatedWells()) {
  const experimentId = insertExperiment(transaction, { name: 'LPS response' }).id;
  const batch = insertBatch(transaction, { experimentId, name: 'Batch 1' });
  const sampleNames = [...new Set(fileWells.map((well) => well.sampleName))];
  const samples = insertSamples(
    transaction,
    batch,
    sampleNames.map((name) => ({ name })),
  );
  const wells = fileWells.map(({ position, sampleName, geneName }) =>
    createWell(position, {
      geneName,
      role: geneName === 'GAPDH' ? 'reference' : 'target',
      sampleId: samples[sampleNames.indexOf(sampleName)].id,
    }),
  );
  return insertPlate(transaction, { experimentId, name: 'Plate 2', format: 96, wells });
}

/** Imports partial result rows, by default into a new experiment. */
export function importRows(
  repository,
  rows,
  { experimentId = null, plateId = null, ...choices } = {},
) {
  return importResults(repository, {
    source: { rows: rows.map(createResultRow), numericPositionFormat: null },
    destination: { experimentId, plateId },
    choices: { ...INITIAL_IMPORT_CHOICES, ...choices },
    fileName: 'simulated.xlsx',
    sheetName: 'Results',
    runDate: '2027-01-07',
    newNames: { experiment: 'Simulated run', plate: 'Plate 1' },
  });
}
