import { listPlates, listRtRuns } from '../../../data/queries/catalog';
import { listActiveImports } from '../../../data/queries/importMeasurements';
import type { RecordReader } from '../../../data/storage/recordReader';
import { getAnalysisStage } from './analysisStage';
import { getPlatesStage } from './platesStage';
import { getResultsStage } from './resultsStage';
import { getRnaStage } from './rnaStage';
import { getRtStage } from './rtStage';
import type { Stage } from './stage';

export function listStages(reader: RecordReader, experimentId: string): Stage[] {
  const items = [
    ...listRtRuns(reader, experimentId),
    ...listPlates(reader, experimentId),
    ...listActiveImports(reader, experimentId),
  ];
  reader.requireScopes([experimentId, ...items.map((item) => item.id)]);
  return [getRnaStage, getRtStage, getPlatesStage, getResultsStage, getAnalysisStage].map(
    (getStage) => getStage(reader, experimentId),
  );
}
