import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { Row } from '../layout/Row';
import { Sheet } from './Sheet';
import { SheetMessage } from './SheetMessage';

type ConfirmSheetProps = {
  title: string;
  message: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The caller closes the sheet, so that it can stay open after a failed save. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const footer = (
    <Row align="stretch">
      <Button flex={1} variant="secondary" label={cancelLabel} onPress={onClose} />
      <Button
        flex={1}
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
    </Row>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <SheetMessage>{message}</SheetMessage>
      {children}
    </Sheet>
  );
}

export function DiscardChangesSheet({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
