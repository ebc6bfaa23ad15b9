import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { OverlayProps } from '@/components/ui/Overlay';

interface ConfirmDialogProps extends Omit<OverlayProps, 'onClose'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For an action that loses something. */
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  danger = false,
  busy,
  onConfirm,
  onCancel,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      {...dialog}
      onClose={onCancel}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'filled'}
            busy={busy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
        </>
      }
    />
  );
}
