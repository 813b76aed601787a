import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { QueryState } from '../../data/storage/queryObserver';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SkeletonRows } from '../../ui/feedback/SkeletonRows';
import { Screen, type ScreenSurface } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { useListNavigation } from './listNavigation';
import { LoadErrorState } from './LoadErrorState';

type QueryScreenProps<Value> = {
  /** A `null` value means that the item has been deleted. */
  query: QueryState<Value | null>;
  /** The header's title in the loading, error and deleted states. */
  title: string;
  surface?: ScreenSurface;
  children: (value: Value) => ReactNode;
};

/** Renders the loading, error and deleted states of a screen, and `children` once it has a value. */
export function QueryScreen<Value>({ query, title, surface, children }: QueryScreenProps<Value>) {
  const { openDetail } = useListNavigation();
  if (query.status === 'ready' && query.value !== null) return children(query.value);
  return (
    <Screen surface={surface} header={<ScreenHeader title={title} />}>
      {query.status === 'loading' && <SkeletonRows />}
      {query.status === 'error' && <LoadErrorState error={query.error} onRetry={query.retry} />}
      {query.status === 'ready' && (
        <EmptyState
          tone="neutral"
          icon={SearchX}
          title="This was deleted"
          message="Deleted items stay in the trash for 30 days."
        >
          <Button
            variant="tonal"
            label="Open the trash"
            onPress={() => openDetail({ name: 'Trash', params: undefined })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
