import { createListItemFields } from '../../src/data/commands/listItemFields';
import { getPositionAtIndex } from '../../src/domain/plates/positions';
import { createSimulatedRows, insertSimulatedExperiment } from './simulatedAnalysis';

/** B05 is a replicate outlier, G05 an amplified NTC, D10 excluded and G12 absent from the file. */
const WELL_OVERRIDES = {
  B04: { cq: 24.78 },
  B05: { cq: 25.9 },
  B06: { cq: 24.75 },
  D10: { cq: 26.41, exclusionReason: 'Bubble' },
  G05: { cq: 36.42 },
};
const NTC_GENE_NAMES = ['Il6', 'Tnf', 'Gapdh'];
const NTC_COUNT_PER_GENE = 4;

function renameImport(transaction, resultImport, fileName) {
  const renamedImport = { ...resultImport, name: fileName, fileName, sheetName: 'Results' };
  transaction.putRecord('resultImport', renamedImport);
  return renamedImport;
}

/** Inserts an experiment with one simulated 96-well plate that has two flags. Returns its import. */
export function insertFlaggedPlate(transaction) {
  const rows = [
    ...createSimulatedRows({
      targetGeneNames: ['Il6', 'Tnf'],
      referenceGeneNames: ['Gapdh'],
      getLog2FoldChange: (geneIndex, conditionIndex) => conditionIndex * [2.3, 4.6][geneIndex],
    }),
    ...NTC_GENE_NAMES.flatMap((gene) =>
      Array(NTC_COUNT_PER_GENE).fill({ gene, role: 'ntc', cq: null }),
    ),
  ].map((row, wellIndex) => {
    const position = getPositionAtIndex(wellIndex, 96);
    return { ...row, position, ...WELL_OVERRIDES[position] };
  });
  const [resultImport] = insertSimulatedExperiment(transaction, { rows }).imports;
  const layout = transaction.getScopedRecord('plateLayout', resultImport.plateId);
  const cqTable = transaction.getScopedRecord('cqTable', resultImport.id);
  transaction.putRecord('plateLayout', { ...layout, format: 96 });
  transaction.putRecord('cqTable', { ...cqTable, rows: cqTable.rows.slice(0, -1) });
  return renameImport(transaction, resultImport, 'LPS_plate1.xlsx');
}

/** Imports the same values again, which makes `resultImport` a replaced import. */
export function insertReplacement(transaction, resultImport) {
  const replacement = { ...resultImport, ...createListItemFields(transaction, 'resultImport', '') };
  const { rows } = transaction.getScopedRecord('cqTable', resultImport.id);
  transaction.putRecord('cqTable', { id: replacement.id, rows });
  return renameImport(transaction, replacement, 'LPS_plate1_rerun.xlsx');
}

/** Inserts a full 384-well triplex plate with a late target and a reference that drifts. */
export function insertMultiplexPlate(transaction, experimentName) {
  const getShiftCycles = ({ gene, conditionIndex }) =>
    ({ Ifnb1: 11.5, Actb: 0.55 * conditionIndex })[gene] ?? 0;
  const rows = createSimulatedRows({
    question: 'severalGroups',
    targetGeneNames: ['Ifnb1'],
    referenceGeneNames: ['Gapdh', 'Actb'],
    replicateCount: 32,
  }).map((row, rowIndex) => ({
    ...row,
    plate: 'Triplex',
    position: getPositionAtIndex(rowIndex % 384, 384),
    cq: row.cq + getShiftCycles(row),
  }));
  const { experiment, imports } = insertSimulatedExperiment(transaction, { rows });
  transaction.putRecord('experiment', { ...experiment, name: experimentName });
  return renameImport(transaction, imports[0], 'triplex.xlsx');
}
