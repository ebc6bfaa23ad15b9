import type { ReactElement } from 'react';

import type { Removal } from '@/components/editor/removals';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSave } from '@/hooks/use-save';

interface RemovalDialogProps {
  removal: Removal;
  onClose: () => void;
  onDeleted?: () => void;
}

export function RemovalDialog({ removal, onClose, onDeleted }: RemovalDialogProps): ReactElement {
  const save = useSave();

  async function remove(): Promise<void> {
    onClose();
    const { ok } = await save(removal.edit, { confirm: 'Deleted' });
    if (ok) onDeleted?.();
  }

  return (
    <ConfirmDialog
      visible
      title={removal.question}
      message={removal.consequence}
      confirmLabel="Delete"
      onConfirm={() => void remove()}
      onCancel={onClose}
    />
  );
}
