import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { StorageError } from '../../data/storage/storageError';
import { Button, type ButtonProps } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { formatError } from './formatError';

export function SaveErrorBanner({ error }: { error: StorageError | null }) {
  if (!error) return null;
  return (
    <Banner
      tone="error"
      title="Couldn’t save"
      message={`${formatError(error)} Your values are still here.`}
    />
  );
}

/** A form's primary button. After a failed save it reads "Try again", below the error. */
export function SaveButton({
  error,
  ...buttonProps
}: ButtonProps & { error: StorageError | null }) {
  const retryProps = error && { label: 'Try again', icon: RefreshCw };
  return (
    <>
      <SaveErrorBanner error={error} />
      <Button {...buttonProps} {...retryProps} />
    </>
  );
}
