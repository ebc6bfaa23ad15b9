import { useMemo } from 'react';

import { type Edit, type Refusal, tryEdit } from '@/domain/edits/edit';
import { type Outlook, outlookBuilder } from '@/domain/outlook';
import { useEngineState } from '@/hooks/engine-provider';

export type Preview = { ok: true; outlook: Outlook } | Refusal;

/** What would ring if `edit` were saved now, or why it would be refused. Memoize `edit`. */
export function usePreview(edit: Edit): Preview {
  const state = useEngineState((whole) => whole);
  return useMemo(() => {
    const outcome = tryEdit(edit, state);
    if (!outcome.ok) return outcome;
    return { ok: true, outlook: outlookBuilder()({ ...state, data: { ...state.data, ...outcome.changes } }) };
  }, [edit, state]);
}
