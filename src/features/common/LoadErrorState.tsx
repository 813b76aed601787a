import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { StorageError } from '../../data/storage/storageError';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { formatError } from './formatError';

export function LoadErrorState({
  error,
  onRetry,
}: {
  error: StorageError;
  onRetry: () => unknown;
}) {
  return (
    <EmptyState
      tone="error"
      icon={DatabaseZap}
      title="Couldn’t load this"
      message={`${formatError(error)} Nothing was changed.`}
    >
      <Button label="Try again" icon={RefreshCw} onPress={onRetry} />
    </EmptyState>
  );
}
