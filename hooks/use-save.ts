import { useCallback } from 'react';

import type { Edit } from '@/domain/edits/edit';
import { useEngine } from '@/hooks/engine-provider';
import { useToast } from '@/hooks/toast-provider';
import type { EditResult } from '@/services/engine';
import { saveConfirmation } from '@/services/save-confirmation';

interface SaveOptions {
  /** Opens the toast that says when the next alarm rings, as in "Saved". Without it a success is silent. */
  confirm?: string;
  /** For a caller that shows the refusal itself. */
  quietRefusal?: boolean;
}

/** Saves an edit and tells the user how it went. */
export function useSave(): (edit: Edit, options?: SaveOptions) => Promise<EditResult> {
  const engine = useEngine();
  const toast = useToast();
  return useCallback(
    async (edit, { confirm, quietRefusal } = {}) => {
      const before = engine.store.getState();
      const result = await engine.edit(edit);
      if (result.ok && confirm)
        toast.showConfirmation(`${confirm}. ${saveConfirmation(before, engine.store.getState())}`);
      if (!result.ok && !quietRefusal) toast.show(result.message);
      return result;
    },
    [engine, toast],
  );
}
