import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { OverlayProps } from '@/components/ui/Overlay';

interface ConfirmDialogProps extends Omit<OverlayProps, 'onClose'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The question before something is deleted or discarded. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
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
          <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
          <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
        </>
      }
    />
  );
}
