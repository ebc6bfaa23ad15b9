import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { RemovalDialog } from '@/components/editor/RemovalDialog';
import type { Removal } from '@/components/editor/removals';
import { IconButton } from '@/components/ui/IconButton';

/** A confirmed delete that needs no editor. */
export function DeleteButton(removal: Removal): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={removal.label} tone="muted" onPress={() => setAsking(true)} />
      {asking && <RemovalDialog removal={removal} onClose={() => setAsking(false)} />}
    </>
  );
}
