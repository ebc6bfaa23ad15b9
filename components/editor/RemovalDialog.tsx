import type { ReactElement } from 'react';

import type { Removal } from '@/components/editor/removals';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSave } from '@/hooks/use-save';

export function RemovalDialog({ removal, onClose }: { removal: Removal; onClose: () => void }): ReactElement {
  const save = useSave();

  function remove(): void {
    onClose();
    void save(removal.edit, { confirm: 'Deleted' });
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={removal.question}
      message={removal.consequence}
      confirmLabel="Delete"
      onConfirm={remove}
      onCancel={onClose}
    />
  );
}
