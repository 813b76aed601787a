import type { InactiveImportError } from '../../../data/commands/dataChecks';
import type { StorageError } from '../../../data/storage/storageError';
import { formatError } from '../../common/formatError';

export type ReviewError = InactiveImportError | { code: 'missingReason' } | StorageError;

export function formatReviewError(error: ReviewError): string {
  switch (error.code) {
    case 'missingReason':
      return 'Choose or type a reason.';
    case 'importNotActive':
      return 'These results have been replaced or deleted.';
    case 'storageFailed':
      return formatError(error);
  }
}
