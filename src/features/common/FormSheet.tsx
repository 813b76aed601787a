import { useState } from 'react';
import type { StorageError } from '../../data/storage/storageError';
import { DiscardChangesSheet } from '../../ui/sheets/ConfirmSheet';
import { Sheet, type SheetProps } from '../../ui/sheets/Sheet';
import { SaveButton } from './SaveButton';

type FormSheetProps = SheetProps & {
  submitLabel: string;
  onSubmit: () => unknown;
  /** If true, closing the sheet requires a confirmation. */
  isDirty: boolean;
  saveError: StorageError | null;
  isSubmitDisabled?: boolean;
};

/** A sheet with a submit button. `footer` is shown above that button. */
export function FormSheet({
  submitLabel,
  onSubmit,
  isDirty,
  saveError,
  isSubmitDisabled,
  footer,
  onClose,
  ...sheetProps
}: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <>
            {footer}
            <SaveButton
              label={submitLabel}
              error={saveError}
              isDisabled={isSubmitDisabled}
              onPress={onSubmit}
            />
          </>
        }
      />
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
