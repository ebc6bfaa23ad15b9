import { useMemo, useState } from 'react';

import { type Edit, together } from '@/domain/edits/edit';
import { saveRotaEndingPrevious, saveRule } from '@/domain/edits/rules';
import { defaultSnooze } from '@/domain/resolution/rule-book';
import { rulesOfKind } from '@/domain/resolution/rules-of-kind';
import { type DraftChange, draftOf, type RotaDraft, typingError } from '@/domain/rota/draft';
import { canHandOver, carrySwaps, rotaOf } from '@/domain/rota/save';
import { timestampOf } from '@/domain/time/dates';
import type { Engine } from '@/services/engine';
import { OFF_CODE, type RotaRule } from '@/types/rule';

import { useEngine, useEngineState } from './engine-provider';
import { useToday } from './use-app-state';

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
  saveEndingPrevious: Edit;
}

function blankRota({ device, store }: Engine): RotaRule {
  const { now, today, data } = store.getState();
  return {
    id: device.newId(),
    kind: 'rota',
    weekdays: [],
    weeks: [],
    time: null,
    serious: false,
    enabled: true,
    createdAt: timestampOf(now),
    ...defaultSnooze(data.settings),
    startDate: today,
    endDate: null,
    pattern: OFF_CODE.repeat(7),
    shifts: [],
    ringsOnHolidays: true,
  };
}

export function useRotaDraft(saved: RotaRule | undefined): RotaEditing {
  const engine = useEngine();
  const today = useToday();
  const rules = useEngineState((state) => state.data.rules);
  const [initial] = useState(() => draftOf(saved ?? blankRota(engine), today));
  const [draft, setDraft] = useState(initial);

  return useMemo(() => {
    const others = rulesOfKind(rules, 'rota').filter((other) => other.id !== draft.id);
    const rota = rotaOf(draft, others, today);
    const swaps = carrySwaps(initial, draft);
    return {
      draft,
      change: (how) => setDraft(typeof how === 'function' ? how : (before) => ({ ...before, ...how })),
      rota,
      dirty:
        typingError(draft) !== null ||
        JSON.stringify(rota) !== JSON.stringify(rotaOf(initial, others, today)),
      save: together(swaps, saveRule(rota)),
      previous: others.find((other) => canHandOver(other, rota)),
      saveEndingPrevious: together(swaps, saveRotaEndingPrevious(rota)),
    };
  }, [draft, initial, rules, today]);
}
