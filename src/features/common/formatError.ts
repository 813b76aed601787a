import type { StorageError } from '../../data/storage/storageError';
import { type DuplicateNameError, type NameError, validateName } from '../../domain/names';
import type { DecimalError } from '../../domain/parseDecimal';

/** Converts the errors that all forms share to user-facing text. */
export function formatError(
  error: NameError | DuplicateNameError | DecimalError | StorageError,
): string {
  switch (error.code) {
    case 'emptyName':
      return 'Enter a name.';
    case 'nameTooLong':
      return `Use at most ${error.maxLength} characters.`;
    case 'duplicateName':
      return `“${error.name}” already exists. Choose another name.`;
    case 'notANumber':
      return 'Enter a number, such as 12.5.';
    case 'ambiguousNumber':
      return `“${error.text}” can be read two ways. Type ${error.text.replace(',', '')}, or ${error.text}0 for the decimal.`;
    case 'storageFailed':
      return error.isStorageFull ? 'Storage is full.' : 'There was a storage error.';
  }
}

/** react-hook-form rules for a field that holds a name. */
export const NAME_RULES = {
  validate(text: string): string | true {
    const result = validateName(text);
    return result.ok || formatError(result.error);
  },
};
