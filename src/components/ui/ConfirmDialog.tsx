import type { ReactElement } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** True while the confirmed operation runs. */
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. Mount it only while it is shown. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} message={message} onRequestClose={onCancel}>
      <ButtonRow>
        <Button label="Cancel" isCompact disabled={isBusy} onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant="danger"
          isCompact
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
