import { OFF_CODE, type RotaRule, type Rule, type SimpleRule } from '@/types/rule';

import { rulesOfKind } from '../resolution/rules-of-kind';
import { weekOrder } from '../time/dates';
import { formatShortDate, weekdayName } from '../time/format';
import { type EditContext, refuse } from './edit';

export function isPremiumKind(kind: Rule['kind']): boolean {
  return kind === 'nthWeek' || kind === 'rota';
}

function checkWeekday(rule: SimpleRule, others: SimpleRule[], { locale }: EditContext): void {
  if (rule.weekdays.length === 0) refuse('Pick at least one day.');
  for (const weekday of weekOrder(locale.firstWeekday).filter((day) => rule.weekdays.includes(day))) {
    const holder = others.find((other) => other.weekdays.includes(weekday));
    if (holder) refuse(`${weekdayName(weekday)} already has a rule`, holder);
  }
}

function checkRota(rota: RotaRule, others: RotaRule[], { today }: EditContext): void {
  const codes = rota.shifts.map((shift) => shift.code);
  const worked = [...rota.pattern].filter((code) => code !== OFF_CODE);
  const unknown = worked.find((code) => !codes.includes(code));
  if (unknown) refuse(`No shift uses the letter ${unknown}.`);
  if (worked.length === 0) refuse('The cycle needs at least one shift.');
  if (new Set(codes).size < codes.length) refuse('Each shift needs its own letter.');
  if (rota.endDate !== null && rota.endDate < rota.startDate) refuse('The rota ends before it starts.');

  for (const other of others) {
    const firstShared = other.startDate > rota.startDate ? other.startDate : rota.startDate;
    if ([rota, other].every(({ endDate }) => firstShared <= (endDate ?? firstShared))) {
      refuse(`Another rota already covers ${formatShortDate(firstShared, today)}.`, other);
    }
  }
}

/** Refuses a rule that says nothing or clashes with another. A disabled rule still holds its days. */
export function checkRule(rule: Rule, context: EditContext): void {
  const others = context.data.rules.filter((other) => other.id !== rule.id);
  switch (rule.kind) {
    case 'weekday':
      return checkWeekday(rule, rulesOfKind(others, 'weekday'), context);
    case 'rota':
      return checkRota(rule, rulesOfKind(others, 'rota'), context);
    case 'holiday': {
      const [existing] = rulesOfKind(others, 'holiday');
      if (existing) refuse('Holidays already have a rule', existing);
      return;
    }
    case 'nthWeek':
      if (rule.weeks.length === 0) refuse('Pick at least one week of the month.');
      if (rule.weekdays.length === 0) refuse('Pick a day of the week.');
  }
}
