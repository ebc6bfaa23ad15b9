import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { deleteEntries, type Entry } from '@/domain/rule-list';
import { useSave } from '@/hooks/use-save';

interface DeleteButtonProps {
  entries: readonly Entry[];
  label: string;
  question: string;
  message: string;
}

/** A confirmed delete for records that can no longer be edited. */
export function DeleteButton({ entries, label, question, message }: DeleteButtonProps): ReactElement {
  const save = useSave();
  const [asking, setAsking] = useState(false);

  function remove(): void {
    setAsking(false);
    void save(deleteEntries(entries), { confirm: 'Deleted' });
  }

  return (
    <>
      <IconButton icon={Trash} label={label} tone="muted" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={question}
        message={message}
        confirmLabel="Delete"
        danger
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
