import { useMemo, useState } from 'react';

import { type Edit, together } from '@/domain/edits/edit';
import { deleteRule, saveRotaEndingPrevious, saveRule } from '@/domain/edits/rules';
import { rulesOfKind } from '@/domain/resolution/rules-of-kind';
import { blankRota, type DraftChange, draftOf, type RotaDraft, typingError } from '@/domain/rota/draft';
import { canHandOver, carrySwaps, rotaOf } from '@/domain/rota/save';
import { useEngineState } from '@/hooks/engine-provider';
import { useToday } from '@/hooks/use-app-state';
import { useBlankRule } from '@/hooks/use-blank-rule';
import type { RotaRule } from '@/types/rule';

export interface DraftProps {
  draft: RotaDraft;
  change: (how: DraftChange | Partial<RotaDraft>) => void;
}

interface RotaEditing extends DraftProps {
  /** The draft as it would be stored. */
  rota: RotaRule;
  dirty: boolean;
  save: Edit;
  /** The rota that is under way when this one starts. */
  previous: RotaRule | undefined;
  /** Also ends `previous` on the day before `startDate`, or deletes a rota that has the same `startDate`. */
  saveReplacingPrevious: Edit;
}

export function useRotaDraft(saved: RotaRule | undefined): RotaEditing {
  const blank = useBlankRule();
  const today = useToday();
  const rules = useEngineState((state) => state.data.rules);
  const [initial] = useState(() => draftOf(saved ?? blankRota(blank, today), today));
  const [draft, setDraft] = useState(initial);

  return useMemo(() => {
    const others = rulesOfKind(rules, 'rota').filter((other) => other.id !== draft.id);
    const rota = rotaOf(draft);
    const swaps = carrySwaps(initial, draft);
    const sameStartRota = others.find((other) => other.startDate === rota.startDate);
    return {
      draft,
      change: (how) => setDraft(typeof how === 'function' ? how : (before) => ({ ...before, ...how })),
      rota,
      dirty: typingError(draft) !== null || JSON.stringify(rota) !== JSON.stringify(rotaOf(initial)),
      save: together(swaps, saveRule(rota)),
      previous: others.find((other) => canHandOver(other, rota)),
      saveReplacingPrevious: sameStartRota
        ? together(swaps, deleteRule(sameStartRota.id), saveRule(rota))
        : together(swaps, saveRotaEndingPrevious(rota)),
    };
  }, [draft, initial, rules]);
}
