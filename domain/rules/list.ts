import type { PremiumState } from '@/types/entitlement';
import type { DateOverride, ExtraAlarm, TimeOff } from '@/types/exceptions';
import type { LocalDate } from '@/types/fields';
import type { RotaRule, SimpleRule } from '@/types/rule';
import type { UserData } from '@/types/stored-data';

import type { Edit } from '../edits/edit';
import { sortedBy, without } from '../lists';
import { rotaGraceEnd } from '../resolution/rule-book';
import { rulesOfKind } from '../resolution/rules-of-kind';
import { lastGraceDate } from '../rota/grace';
import type { Zone } from '../time/zone';

/** One of the records that Rules lists. */
export type Entry = { id: string } & (
  | { kind: 'override'; override: DateOverride }
  | { kind: 'timeOff'; timeOff: TimeOff }
  | { kind: SimpleRule['kind']; rule: SimpleRule }
  | { kind: 'rota'; rule: RotaRule }
  | { kind: 'extra'; extra: ExtraAlarm }
);

export type EntryKind = Entry['kind'];

/** Strongest first. Extra alarms come last: they outrank nothing, and ring besides. */
export const ENTRY_KINDS: EntryKind[] = [
  'override',
  'timeOff',
  'holiday',
  'nthWeek',
  'rota',
  'weekday',
  'extra',
];

export function needsPremium(kind: EntryKind): kind is Exclude<EntryKind, 'weekday' | 'holiday'> {
  return kind !== 'weekday' && kind !== 'holiday';
}

export function entryKey({ kind, id }: Pick<Entry, 'kind' | 'id'>): string {
  return `${kind}-${id}`;
}

/** Counted from Monday, so that the working week is listed before the weekend. */
function firstDayOf({ weekdays }: SimpleRule): number {
  return Math.min(...weekdays.map((day) => (day + 6) % 7));
}

function lastDateOf(entry: Entry): LocalDate | null {
  if (entry.kind === 'override') return entry.override.date;
  if (entry.kind === 'timeOff') return entry.timeOff.endDate;
  if (entry.kind === 'extra') return entry.extra.date;
  return entry.kind === 'rota' ? entry.rule.endDate : null;
}

function isPast(entry: Entry, today: LocalDate): boolean {
  return (lastDateOf(entry) ?? today) < today;
}

export interface RuleList {
  /** Within a kind: dated ones soonest first, and nth-week rules in the order in which they win. */
  current: Entry[];
  /** Latest first. */
  past: Entry[];
}

export function listEntries(
  { rules, overrides, timeOff, extras }: Pick<UserData, 'rules' | 'overrides' | 'timeOff' | 'extras'>,
  today: LocalDate,
): RuleList {
  const simpleRules = [
    ...rulesOfKind(rules, 'holiday'),
    ...rulesOfKind(rules, 'nthWeek'),
    ...sortedBy(rulesOfKind(rules, 'weekday'), firstDayOf),
  ];
  const byStart = ({ startDate }: TimeOff | RotaRule): string => startDate;
  const entries = [
    ...sortedBy(overrides, ({ date }) => date).map((override): Entry => ({
      kind: 'override',
      id: override.date,
      override,
    })),
    ...sortedBy(timeOff, byStart).map((range): Entry => ({ kind: 'timeOff', id: range.id, timeOff: range })),
    ...simpleRules.map((rule): Entry => ({ kind: rule.kind, id: rule.id, rule })),
    ...sortedBy(rulesOfKind(rules, 'rota'), byStart).map((rule): Entry => ({
      kind: 'rota',
      id: rule.id,
      rule,
    })),
    ...sortedBy(extras, ({ date, time }) => `${date ?? ''} ${time}`).map((extra): Entry => ({
      kind: 'extra',
      id: extra.id,
      extra,
    })),
  ];
  const past = entries.filter((entry) => isPast(entry, today));
  return {
    current: without(entries, (entry) => isPast(entry, today)),
    past: sortedBy(past, (entry) => lastDateOf(entry) ?? today).reverse(),
  };
}

type EntryStanding =
  | { state: 'on' | 'off' | 'past' | 'lapsed' }
  /** A rota that still rings after Premium has ended. */
  | { state: 'grace'; until: LocalDate };

export function entryStanding(
  entry: Entry,
  entitlement: PremiumState,
  zone: Zone,
  today: LocalDate,
): EntryStanding {
  if (isPast(entry, today)) return { state: 'past' };
  if (entitlement.premium || !needsPremium(entry.kind))
    return { state: 'rule' in entry && !entry.rule.enabled ? 'off' : 'on' };

  const until = entry.kind === 'rota' && lastGraceDate(entry.rule, rotaGraceEnd(entitlement, zone));
  return until && until >= today ? { state: 'grace', until } : { state: 'lapsed' };
}

/** One pass over each collection, however many go. */
export function deleteEntries(entries: readonly Entry[]): Edit {
  return ({ data }) => {
    const keys = new Set(entries.map(entryKey));
    const goes = (kind: EntryKind, id: string): boolean => keys.has(entryKey({ kind, id }));
    return {
      rules: without(data.rules, ({ kind, id }) => goes(kind, id)),
      overrides: without(data.overrides, ({ date }) => goes('override', date)),
      timeOff: without(data.timeOff, ({ id }) => goes('timeOff', id)),
      extras: without(data.extras, ({ id }) => goes('extra', id)),
    };
  };
}
