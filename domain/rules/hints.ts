import { LAST_WEEK, type Rule, type SimpleRule } from '@/types/rule';

import { describeWeekdays } from '../describe';
import { rulesOfKind } from '../resolution/rules-of-kind';
import { weekdayHolder } from './draft';

const FIFTH_WEEK = 5;

export function getOneDayHint({ weekdays }: SimpleRule, rules: readonly Rule[]): string | null {
  const [weekday] = weekdays;
  if (weekday === undefined) return null;
  const ownerRule = weekdayHolder(rules, weekday);
  return ownerRule && ownerRule.weekdays.length > 1
    ? `A change gives ${describeWeekdays(weekdays)} its own rule. The rest of ${describeWeekdays(ownerRule.weekdays)} stays as it is.`
    : null;
}

export function getKindHint({ id, kind, time, weeks }: SimpleRule, rules: readonly Rule[]): string | null {
  if (kind === 'holiday') {
    return time === null
      ? 'Holidays are OFF. Switch on Ring to wake at a set time on every holiday instead.'
      : 'This time rings on every holiday, even one that falls on a day you have OFF.';
  }
  if (kind === 'nthWeek') {
    return weeks.includes(FIFTH_WEEK) && !weeks.includes(LAST_WEEK)
      ? 'Only some months have a 5th. For the final one of every month, pick Last.'
      : null;
  }
  const reservedWeekdays = rulesOfKind(rules, 'weekday').flatMap((rule) =>
    rule.id === id ? [] : rule.weekdays,
  );
  if (reservedWeekdays.length === 0) return null;
  return reservedWeekdays.length === 7
    ? 'Your other rules cover every day. To change one day, tap it at the top of Rules.'
    : `Your other rules cover ${describeWeekdays(reservedWeekdays)}.`;
}
