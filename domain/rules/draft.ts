import { FIRST_TIME } from '@/constants/limits';
import type { Instant } from '@/types/fields';
import type { Rule, SimpleRule } from '@/types/rule';
import type { Settings } from '@/types/settings';

import { sortedBy } from '../lists';
import { defaultSnooze } from '../resolution/rule-book';
import { rulesOfKind } from '../resolution/rules-of-kind';
import { timestampOf } from '../time/dates';

export type SimpleKind = SimpleRule['kind'];

export const MON_TO_FRI = [1, 2, 3, 4, 5];
export const WEEKEND = [0, 6];

/** A rule with no days yet, and the default snooze. */
export function blankRule(id: string, now: Instant, settings: Settings): SimpleRule {
  return {
    id,
    kind: 'weekday',
    weekdays: [],
    weeks: [],
    time: FIRST_TIME,
    serious: false,
    ...defaultSnooze(settings),
    enabled: true,
    createdAt: timestampOf(now),
  };
}

/** The rule that holds a weekday, switched on or not. */
export function weekdayHolder(rules: readonly Rule[], weekday: number): SimpleRule | undefined {
  return rulesOfKind(rules, 'weekday').find((rule) => rule.weekdays.includes(weekday));
}

export function holidayRuleIsOn(rules: readonly Rule[]): boolean {
  return rules.some((rule) => rule.kind === 'holiday' && rule.enabled);
}

/** Where each kind starts: a weekday rule on days that are still free, and a holiday rule OFF. */
export function newRules(blank: SimpleRule, rules: readonly Rule[]): Record<SimpleKind, SimpleRule> {
  const weekdays = [MON_TO_FRI, WEEKEND]
    .map((days) => days.filter((day) => !weekdayHolder(rules, day)))
    .find((days) => days.length > 0);
  return {
    weekday: { ...blank, weekdays: weekdays ?? [] },
    holiday: { ...blank, kind: 'holiday', time: null },
    nthWeek: { ...blank, kind: 'nthWeek' },
  };
}

/** A rule for one weekday, with the settings that the day has now. */
export function weekdayAlone(blank: SimpleRule, rules: readonly Rule[], weekday: number): SimpleRule {
  const holder = weekdayHolder(rules, weekday) ?? blank;
  const { id, createdAt } = holder.weekdays.every((day) => day === weekday) ? holder : blank;
  return { ...holder, id, createdAt, weekdays: [weekday], enabled: true };
}

/** Whether two rules do the same on the dates that they decide. */
export function ringAlike(a: SimpleRule, b: SimpleRule): boolean {
  return (['time', 'serious', 'snoozeMinutes', 'snoozeCount', 'enabled'] as const).every(
    (field) => a[field] === b[field],
  );
}

export function sameDays(a: SimpleRule, b: SimpleRule): boolean {
  return (['weekdays', 'weeks'] as const).every(
    (field) => sortedBy(a[field], Number).join() === sortedBy(b[field], Number).join(),
  );
}
