import { useState } from 'react';
import { useCatalogQuery, useQuery } from '../../data/hooks';
import { findDefaultExperimentId } from '../../data/queries/experiments';
import { getLayoutDestination } from '../../data/queries/plates';

export type DestinationParams = { experimentId?: string; plateId?: string };

/** Without an id in `params`, the destination starts as the default experiment. */
export function useLayoutDestination(params: DestinationParams) {
  const defaultExperimentId = useCatalogQuery(findDefaultExperimentId);
  const [experimentId, setExperimentId] = useState(params.experimentId ?? defaultExperimentId);
  const query = useQuery(getLayoutDestination, experimentId, params.plateId ?? null);
  return { query, setExperimentId };
}
