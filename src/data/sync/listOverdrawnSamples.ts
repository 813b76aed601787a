import { isItemVisible } from '../queries/catalog';
import type { Repository, StorageResult } from '../repository';
import { createRecordReader } from '../storage/recordReader';

export type OverdrawnSample = {
  id: string;
  name: string;
  experimentId: string;
  batchId: string;
  usableVolumeUl: number;
  consumedVolumeUl: number;
};

const OVERDRAWN_SAMPLES_SQL = `
  WITH consumption AS (
    SELECT entry.value ->> 'sampleId' AS sampleId,
           ROUND(SUM(entry.value ->> 'consumedRnaVolumeUl'), 9) AS consumedVolumeUl
    FROM records AS confirmation, json_each(confirmation.json, '$.rows') AS entry
    WHERE confirmation.type = 'rtConfirmation'
    GROUP BY sampleId
  )
  SELECT id, json ->> 'name' AS name, scope_id AS experimentId, json ->> 'batchId' AS batchId,
         json ->> 'usableVolumeUl' AS usableVolumeUl, consumedVolumeUl
  FROM consumption CROSS JOIN records ON type = 'rnaSample' AND id = sampleId
  WHERE consumedVolumeUl > usableVolumeUl
  ORDER BY scope_id, json ->> 'sortIndex'`;

/**
 * Returns the visible samples whose confirmed runs use more than their usable volume. Only a merge
 * can cause that. The sum runs in SQL, so that no experiment has to be loaded.
 */
export function listOverdrawnSamples(repository: Repository): StorageResult<OverdrawnSample[]> {
  return repository.readDatabase(async (database) => {
    const samples = await database.getAllAsync<OverdrawnSample>(OVERDRAWN_SAMPLES_SQL, []);
    const reader = createRecordReader(repository.store);
    return samples.filter((sample) => isItemVisible(reader, sample));
  });
}
