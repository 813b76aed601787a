import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCatalogQuery } from '../data/hooks';
import { getVisibleItem } from '../data/queries/catalog';
import type { RecordReader } from '../data/storage/recordReader';
import { useListNavigation } from '../features/common/listNavigation';
import { ResultHistoryList } from '../features/results/history/ResultHistoryScreen';

function getResultExperimentId(reader: RecordReader, resultId: string): string | null {
  return getVisibleItem(reader, 'analysisResult', resultId)?.experimentId ?? null;
}

/** A tablet's list pane shows the result history beside a result, and otherwise the tab's `list`. */
export function ListPaneContent({
  stackState,
  list,
}: {
  stackState: NavigationState;
  list: ReactNode;
}) {
  const { openDetail } = useListNavigation();
  const params = stackState.routes[stackState.index]?.params ?? {};
  const experimentId = useCatalogQuery(
    getResultExperimentId,
    'resultId' in params ? String(params.resultId) : '',
  );
  if (experimentId === null) return list;
  return (
    <ResultHistoryList
      experimentId={experimentId}
      onBack={() => openDetail({ name: 'ExperimentHome', params: { experimentId } })}
    />
  );
}
