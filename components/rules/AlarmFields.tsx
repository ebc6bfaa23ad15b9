import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { AlarmTimeField } from '@/components/editor/AlarmTimeField';
import { SnoozeRow } from '@/components/editor/SnoozeRow';
import { NextDates } from '@/components/rules/NextDates';
import { SeriousDates } from '@/components/rules/SeriousDates';
import { SeriousSwitch } from '@/components/serious/SeriousSwitch';
import { Group } from '@/components/ui/Group';
import type { Reach } from '@/domain/rules/reach';
import { monthlyCharge, trialsLeft } from '@/domain/serious/ledger';
import { monthOf } from '@/domain/time/dates';
import { countOf } from '@/domain/time/format';
import { useEngineState } from '@/hooks/engine-provider';
import { useAppSettings, useIsPremium } from '@/hooks/use-app-state';
import { usePreview } from '@/hooks/use-preview';
import type { RuleDraft } from '@/hooks/use-rule-draft';
import type { LocalTime } from '@/types/fields';

interface AlarmFieldsProps {
  draft: RuleDraft;
  onTimeError: (error: string | null) => void;
}

/** Null while the draft could not be saved. Deferred, so that looking a year ahead never holds up the dial. */
function useReach(draft: RuleDraft): Reach | null {
  const rule = useDeferredValue(draft.rule);
  const preview = usePreview(useDeferredValue(draft.edit));
  const now = useEngineState((state) => state.now);
  return useMemo(() => (preview.ok ? { outlook: preview.outlook, rule, now } : null), [preview, rule, now]);
}

/** The fields that preview the draft. They follow all engine state, which must not re-render the dial. */
function PreviewFields({ draft }: { draft: RuleDraft }): ReactElement {
  const { rule, changeAlarm } = draft;
  const { stepGoal } = useAppSettings();
  const premium = useIsPremium();
  const usesLeft = useEngineState(
    ({ data, today }) => trialsLeft(data.uses) + (monthlyCharge(data.uses, monthOf(today)) ? 0 : 1),
  );
  const reach = useReach(draft);

  return (
    <>
      {reach?.rule.enabled && <NextDates reach={reach} />}
      {rule.time !== null && (
        <Group>
          <SeriousSwitch
            title="Serious Alarm"
            subtitle={`Stops after ${stepGoal} steps${premium ? '' : ` · ${countOf(usesLeft, 'use')} left`}`}
            value={rule.serious}
            onChange={(serious) => changeAlarm({ serious })}
          />
          {reach?.rule.serious && <SeriousDates reach={reach} />}
        </Group>
      )}
    </>
  );
}

/** What the rule does on its dates, and which dates those turn out to be. */
export function AlarmFields({ draft, onTimeError }: AlarmFieldsProps): ReactElement {
  const { rule, changeAlarm } = draft;

  function setTime(time: LocalTime | null): void {
    // Whoever sets a time expects it to ring, also on a rule that was switched off.
    changeAlarm(time === null ? { time } : { time, enabled: true });
  }

  return (
    <>
      <AlarmTimeField value={rule.time} onChange={setTime} onError={onTimeError} />
      <PreviewFields draft={draft} />
      {rule.time !== null && (
        <Group>
          <SnoozeRow value={rule} onChange={changeAlarm} />
        </Group>
      )}
    </>
  );
}
