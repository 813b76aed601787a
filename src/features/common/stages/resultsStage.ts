import { listPlates } from '../../../data/queries/catalog';
import { getImportChecks } from '../../../data/queries/dataChecks';
import { listActiveImports } from '../../../data/queries/importMeasurements';
import { getPlating } from '../../../data/queries/plateMixes';
import type { ResultImport } from '../../../data/records/importRecords';
import type { RecordReader } from '../../../data/storage/recordReader';
import { formatCount } from '../../../domain/formatNumber';
import type { NextStep, Stage } from './stage';

export function listImportSteps(reader: RecordReader, experimentId: string): NextStep[] {
  const imports = listActiveImports(reader, experimentId);
  return listPlates(reader, experimentId)
    .filter((plate) => !plate.isArchived && getPlating(reader, plate))
    .filter((plate) => imports.every(({ plateId }) => plateId !== plate.id))
    .map((plate) => ({
      title: `Import results for ${plate.name}`,
      kind: 'import',
      destination: { name: 'ResultImport', params: { experimentId, plateId: plate.id } },
    }));
}

/** The flags of an archived record or plate need no review. */
function countFlaggedWells(reader: RecordReader, resultImport: ResultImport): number {
  if (resultImport.isArchived || reader.getRecord('plate', resultImport.plateId)?.isArchived)
    return 0;
  const { openFlags } = getImportChecks(reader, resultImport);
  return new Set(openFlags.map(({ measurement }) => measurement.well.position)).size;
}

export function getResultsStage(reader: RecordReader, experimentId: string): Stage {
  const imports = listActiveImports(reader, experimentId);
  const nextSteps = listImportSteps(reader, experimentId);
  const shownImport =
    imports.find((resultImport) => countFlaggedWells(reader, resultImport) > 0) ?? imports[0];
  if (!shownImport) {
    return {
      label: 'Results',
      state: 'notStarted',
      headline: 'Nothing imported',
      detail: 'The instrument’s export',
      destination: { name: 'ResultImport', params: { experimentId } },
      nextSteps,
    };
  }

  const checksDestination = { name: 'PlateQc', params: { importId: shownImport.id } } as const;
  const flaggedCount = imports.reduce(
    (count, resultImport) => count + countFlaggedWells(reader, resultImport),
    0,
  );
  if (flaggedCount > 0) {
    nextSteps.push({
      title: `Review ${formatCount(flaggedCount, 'flagged well')}`,
      kind: 'review',
      isWarning: true,
      destination: checksDestination,
    });
  }
  return {
    label: 'Results',
    state: nextSteps.length > 0 ? 'inProgress' : 'done',
    headline: `${imports.length} imported`,
    detail: 'No flags to review',
    warning: flaggedCount > 0 ? `${formatCount(flaggedCount, 'well')} flagged` : null,
    thumbnail: { kind: 'heatmap', resultImport: shownImport },
    destination:
      imports.length > 1
        ? { name: 'ExperimentRecords', params: { experimentId } }
        : checksDestination,
    nextSteps,
  };
}
