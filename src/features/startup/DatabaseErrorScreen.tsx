import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { DatabaseOpenError } from '../../data/repository';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Screen } from '../../ui/layout/Screen';

function formatOpenError(error: DatabaseOpenError): string {
  if (error.code === 'newerDatabase')
    return 'It was saved by a newer version. Update the app to open it.';
  if (error.isStorageFull) return 'Storage is full. Free some space, then try again.';
  return 'Try again, or restart the device.';
}

export function DatabaseErrorScreen({
  error,
  onRetry,
}: {
  error: DatabaseOpenError;
  onRetry: () => Promise<void>;
}) {
  return (
    <Screen>
      <EmptyState
        tone="error"
        icon={DatabaseZap}
        title="Couldn’t open your data"
        message={`${formatOpenError(error)} Nothing was changed or deleted.`}
      >
        <Button label="Try again" icon={RefreshCw} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
