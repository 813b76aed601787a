import { useState } from 'react';
import { useCatalogQuery, useQuery } from '../../data/hooks';
import { listActiveExperiments } from '../../data/queries/experiments';
import { getLayoutDestination } from '../../data/queries/plates';

export type DestinationParams = { experimentId?: string; plateId?: string };

/** Without an id in `params`, the destination starts as the newest experiment. */
export function useLayoutDestination(params: DestinationParams) {
  const [newestExperiment] = useCatalogQuery(listActiveExperiments);
  const [experimentId, setExperimentId] = useState(
    params.experimentId ?? newestExperiment?.id ?? null,
  );
  const query = useQuery(getLayoutDestination, experimentId, params.plateId ?? null);
  return { query, setExperimentId };
}
