import { useMemo } from 'react';

import { listEntries, type RuleList } from '@/domain/rules/list';
import { useEngineState } from '@/hooks/engine-provider';
import { useToday } from '@/hooks/use-app-state';

/** Sorted again only when a listed collection changes, not with each ring or step. */
export function useRuleList(): RuleList {
  const rules = useEngineState((state) => state.data.rules);
  const overrides = useEngineState((state) => state.data.overrides);
  const timeOff = useEngineState((state) => state.data.timeOff);
  const extras = useEngineState((state) => state.data.extras);
  const today = useToday();
  return useMemo(
    () => listEntries({ rules, overrides, timeOff, extras }, today),
    [rules, overrides, timeOff, extras, today],
  );
}
