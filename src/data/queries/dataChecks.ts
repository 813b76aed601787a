import { checkExperimentReferences } from '../../domain/dataChecks/checkExperimentReferences';
import {
  type CheckThresholds,
  DEFAULT_CHECK_THRESHOLDS,
} from '../../domain/dataChecks/checkThresholds';
import {
  findWellFlags,
  type ImportChecks,
  type WellFlag,
} from '../../domain/dataChecks/findWellFlags';
import type { OpenWellFlag } from '../../domain/dataChecks/flag';
import type { ReferenceChecks } from '../../domain/dataChecks/referenceChecks';
import { createInputCache } from '../../domain/memoize';
import type { ResultImport } from '../records/importRecords';
import type { RecordReader } from '../storage/recordReader';
import { getExperimentData } from './analysisInput';
import { getPlateName, listVisibleItems } from './catalog';
import { listActiveImports, listWellMeasurements } from './importMeasurements';

const getCachedChecks = createInputCache<ImportChecks>();

export function getCheckThresholds(reader: RecordReader, experimentId: string): CheckThresholds {
  return (
    reader.getScopedRecord('checkSettings', experimentId)?.thresholds ?? DEFAULT_CHECK_THRESHOLDS
  );
}

function checkImport(reader: RecordReader, resultImport: ResultImport): ImportChecks {
  const measurements = listWellMeasurements(reader, resultImport);
  const flags = findWellFlags(measurements, getCheckThresholds(reader, resultImport.experimentId));
  const reviews = reader.listScopedRecords('flagReview', resultImport.id);
  const keptCodesByRowIndex = new Map(
    reviews.map((review) => [review.rowIndex, review.findingCodes]),
  );
  const isKept = ({ measurement, finding }: WellFlag) =>
    keptCodesByRowIndex.get(measurement.rowIndex)?.includes(finding.code);
  return {
    measurements,
    openFlags: flags.filter((flag) => !isKept(flag)),
    keptFlags: flags.filter(isKept),
  };
}

/** Returns the same object until a record that the checks read changes. */
export function getImportChecks(reader: RecordReader, resultImport: ResultImport): ImportChecks {
  const { id, plateId, experimentId } = resultImport;
  reader.requireScopes([id, plateId, experimentId]);
  const cqTables = reader.listScopedRecords('cqTable', id);
  const inputs = [
    reader.getScopedRecord('plateLayout', plateId),
    reader.listScopedRecords('wellExclusion', id),
    reader.listScopedRecords('flagReview', id),
    getCheckThresholds(reader, experimentId),
  ];
  return getCachedChecks(cqTables, inputs, () => checkImport(reader, resultImport));
}

export function countOpenFlags(reader: RecordReader, resultImport: ResultImport): number {
  return getImportChecks(reader, resultImport).openFlags.length;
}

function listImportOpenFlags(reader: RecordReader, resultImport: ResultImport): OpenWellFlag[] {
  const { id: importId, plateId, experimentId } = resultImport;
  const plateName = getPlateName(reader, plateId);
  return getImportChecks(reader, resultImport).openFlags.map(({ measurement, finding }) => {
    const { position, geneName, sampleId } = measurement.well;
    const sample =
      sampleId === null ? null : reader.getScopedRecord('rnaSample', experimentId, sampleId);
    const sampleName = sample?.name ?? null;
    return {
      kind: 'well',
      importId,
      plateName,
      position,
      geneName,
      sampleName,
      cq: measurement.cq,
      finding,
    };
  });
}

/** Returns the open well flags of the experiment's active imports. */
export function listOpenFlags(reader: RecordReader, experimentId: string): OpenWellFlag[] {
  const imports = listActiveImports(reader, experimentId);
  reader.requireScopes(imports.flatMap(({ id, plateId }) => [id, plateId]).concat(experimentId));
  return imports.flatMap((resultImport) => listImportOpenFlags(reader, resultImport));
}

export function getReferenceChecks(reader: RecordReader, experimentId: string): ReferenceChecks {
  return checkExperimentReferences(
    getExperimentData(reader, experimentId),
    listVisibleItems(reader, 'primerTemplate'),
    getCheckThresholds(reader, experimentId),
  );
}
