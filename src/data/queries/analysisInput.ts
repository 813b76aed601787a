import { createInputDigest } from '../../domain/analysis/createInputDigest';
import type { ExperimentData } from '../../domain/analysis/experimentData';
import type { InputDigest } from '../../domain/analysis/inputDigest';
import { createDefaultPlanSettings } from '../../domain/analysis/planDefaults';
import type { PlanSettings } from '../../domain/analysis/planSettings';
import type { ResultRun } from '../../domain/analysis/resultContent';
import type { ResultImport } from '../records/importRecords';
import type { RecordReader } from '../storage/recordReader';
import { getPlateName, listVisibleItems } from './catalog';
import { getExperimentDesign } from './experiments';
import { listActiveImports, listCqRows, listWellMeasurements } from './importMeasurements';
import { getPlateLayout } from './plateLayout';
import { listSamples } from './samples';

function compareRuns(first: ResultImport, second: ResultImport): number {
  if (first.runDate === second.runDate) return first.createdAt - second.createdAt;
  return first.runDate < second.runDate ? -1 : 1;
}

/** Returns the active imports, oldest run first, with their scopes loaded. */
function listRunImports(
  reader: RecordReader,
  experimentId: string,
  leftOutPlateIds: readonly string[] = [],
): ResultImport[] {
  const imports = listActiveImports(reader, experimentId).filter(
    ({ plateId }) => !leftOutPlateIds.includes(plateId),
  );
  reader.requireScopes([experimentId, ...imports.flatMap(({ id, plateId }) => [id, plateId])]);
  // During a sync, an import can arrive before its values.
  return imports.filter(({ id }) => reader.getScopedRecord('cqTable', id)).sort(compareRuns);
}

function getResultRun(
  reader: RecordReader,
  { id, plateId, fileName, runDate }: ResultImport,
): ResultRun {
  const plateName = getPlateName(reader, plateId);
  return { importId: id, plateId, plateName, fileName, runDate };
}

export function getExperimentData(reader: RecordReader, experimentId: string): ExperimentData {
  const runs = listRunImports(reader, experimentId).map((resultImport) => ({
    run: getResultRun(reader, resultImport),
    wellMeasurements: listWellMeasurements(reader, resultImport),
  }));
  return {
    runs,
    samples: listSamples(reader, experimentId),
    groupOrder: getExperimentDesign(reader, experimentId).groupOrder,
  };
}

export function getDefaultPlanSettings(reader: RecordReader, experimentId: string): PlanSettings {
  return createDefaultPlanSettings(
    getExperimentData(reader, experimentId),
    listVisibleItems(reader, 'primerTemplate'),
  );
}

export function getInputDigest(
  reader: RecordReader,
  experimentId: string,
  settings: PlanSettings,
): InputDigest {
  const runLayouts = listRunImports(reader, experimentId, settings.leftOutPlateIds).map(
    (resultImport) => {
      const rows = listCqRows(reader, resultImport.id);
      return {
        run: getResultRun(reader, resultImport),
        wells: getPlateLayout(reader, resultImport.plateId).wells,
        exclusions: reader
          .listScopedRecords('wellExclusion', resultImport.id)
          .map(({ rowIndex }) => ({ rowIndex, row: rows[rowIndex] })),
      };
    },
  );
  return createInputDigest(settings, listSamples(reader, experimentId), runLayouts);
}
