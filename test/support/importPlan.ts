import { createResultRow } from './importedPlate';
import { createWell } from '../../src/domain/plates/well';
import { INITIAL_IMPORT_CHOICES } from '../../src/domain/resultImport/importChoices';
import { planImport } from '../../src/domain/resultImport/planImport';

export const SAMPLE = { id: 's1', name: 'Ctrl 1', groupName: 'Control', isTrashed: false };
export const WELL = { sampleId: 's1', geneName: 'IL6' };
export const ROW = { sampleName: 'Ctrl 1', geneName: 'IL6' };

export function createPlan({ rows, wells = [], choices = {}, ...targetFields }) {
  const target = {
    experiment: null,
    plate: null,
    wells: wells.map((fields) => createWell('A01', { geneName: 'IL6', ...fields })),
    samplesById: new Map(wells.length > 0 ? [[SAMPLE.id, SAMPLE]] : []),
    isReferenceByGeneKey: new Map(),
    activeImport: null,
    ...targetFields,
  };
  const source = { rows: rows.map(createResultRow), numericPositionFormat: null };
  return planImport(source, target, { ...INITIAL_IMPORT_CHOICES, ...choices });
}

export function listGeneCqs(plan) {
  return plan.assignments.map(({ well, row }) => [well.geneName, row.cq]);
}
