import { useMemo, useState } from 'react';

import { type Edit, together } from '@/domain/edits/edit';
import { setHolidayWorked } from '@/domain/edits/exceptions';
import { saveRule, saveWeekdayAlone } from '@/domain/edits/rules';
import {
  newRules,
  ringAlike,
  sameDays,
  type SimpleKind,
  weekdayAlone,
  weekdayHolder,
} from '@/domain/rules/draft';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useBlankRule } from '@/hooks/use-blank-rule';
import type { SimpleRule, Snooze } from '@/types/rule';

/** What the Rule Editor was opened for. */
export type RuleSubject =
  | { mode: 'new'; kind: SimpleKind }
  | { mode: 'existing'; rule: SimpleRule }
  | { mode: 'oneDay'; weekday: number };

type DayChanges = Partial<Pick<SimpleRule, 'weekdays' | 'weeks'>>;
type AlarmChanges = Partial<Pick<SimpleRule, 'time' | 'serious' | 'enabled'> & Snooze>;

export interface RuleDraft {
  rule: SimpleRule;
  edit: Edit;
  dirty: boolean;
  setKind: (kind: SimpleKind) => void;
  changeDays: (changes: DayChanges) => void;
  changeAlarm: (changes: AlarmChanges) => void;
  worksHoliday: (key: string) => boolean;
  setWorksHoliday: (key: string, works: boolean) => void;
}

/** The Rule Editor's unsaved state. The alarm carries over from kind to kind, while each kind keeps its own days. */
export function useRuleDraft(subject: RuleSubject): RuleDraft {
  const { store } = useEngine();
  const ownerRule = useEngineState(({ data }) =>
    subject.mode === 'oneDay' ? weekdayHolder(data.rules, subject.weekday) : undefined,
  );
  const workedHolidays = useEngineState((state) => state.data.workedHolidays);
  const blank = useBlankRule();
  const [starts] = useState(() => newRules(blank, store.getState().data.rules));
  const [start, setStart] = useState(() => {
    if (subject.mode === 'new') return starts[subject.kind];
    if (subject.mode === 'existing') return subject.rule;
    return weekdayAlone(blank, store.getState().data.rules, subject.weekday);
  });
  const [days, setDays] = useState<Partial<Record<SimpleKind, DayChanges>>>({});
  const [alarm, setAlarm] = useState<AlarmChanges>({});
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(new Map());

  const outcome = useMemo(() => {
    // The Serious switch is hidden while the rule is OFF, and must not stay on unseen.
    const rule = { ...start, ...days[start.kind], ...alarm, ...(alarm.time === null && { serious: false }) };
    const holidayEdits = [...ticks]
      .filter(([key, works]) => rule.kind === 'holiday' && works !== workedHolidays.includes(key))
      .map(([key, works]) => setHolidayWorked([key], works));
    const dirty = !ringAlike(rule, start) || !sameDays(rule, start) || holidayEdits.length > 0;
    if (subject.mode !== 'oneDay') return { rule, dirty, edit: together(saveRule(rule), ...holidayEdits) };

    // A day that was not changed stays in its rule.
    return ownerRule && ringAlike(rule, ownerRule)
      ? { rule: { ...rule, id: ownerRule.id }, dirty, edit: saveRule(ownerRule) }
      : { rule, dirty, edit: saveWeekdayAlone(rule) };
  }, [subject, start, days, alarm, ticks, ownerRule, workedHolidays]);

  return {
    ...outcome,
    setKind: (kind) => setStart(starts[kind]),
    changeDays: (changes) => setDays((all) => ({ ...all, [start.kind]: { ...all[start.kind], ...changes } })),
    changeAlarm: (changes) => setAlarm((earlier) => ({ ...earlier, ...changes })),
    worksHoliday: (key) => ticks.get(key) ?? workedHolidays.includes(key),
    setWorksHoliday: (key, works) => setTicks((earlier) => new Map(earlier).set(key, works)),
  };
}
