import { memoizeOne } from 'memoize-one';

import type { Instant, LocalDate } from '@/types/fields';

import { joinWithAnd } from '../lists';
import { planEnding } from '../premium/entitlement';
import { type LapseChange, lapseChanges, type PlainAlarm } from '../premium/lapse-changes';
import { getRotaCutoffDate } from '../rota/grace';
import { daysBetween } from '../time/dates';
import { formatLongDate, formatMonthDay, formatShortDate, formatTime } from '../time/format';
import type { Warning, WarningInput } from './warning';

const DATES_LISTED = 14;
const DATES_NAMED = 3;
const STOPPED_ROTA_WARNING_DAYS = 14;

/** It may resolve a year twice over, which is too much to repeat each minute. */
const changesAfter = memoizeOne(
  (input: WarningInput, lapsesAt: Instant) => lapseChanges(input, lapsesAt, DATES_LISTED + 1),
  ([a, aLapsesAt], [b, bLapsesAt]) =>
    a.outlook === b.outlook && a.today === b.today && aLapsesAt === bLapsesAt,
);

function describeChange({ withPremium, withoutPremium }: LapseChange, hour12: boolean): string {
  const timesOf = (alarms: PlainAlarm[]): string =>
    joinWithAnd(alarms.map(({ time }) => formatTime(time, hour12))) || 'OFF';
  const isSerious = (alarms: PlainAlarm[]): boolean => alarms.some(({ serious }) => serious);

  const [before, after] = [timesOf(withPremium), timesOf(withoutPremium)];
  const times = before === after ? after : `${after} instead of ${before}`;
  if (withoutPremium.length === 0 || isSerious(withPremium) === isSerious(withoutPremium)) return times;
  return `${times}, ${isSerious(withoutPremium) ? 'now' : 'no longer'} Serious`;
}

function listed(changes: LapseChange[], { today, locale }: WarningInput): Warning['changes'] {
  if (changes.length === 0) return undefined;
  const dates = changes.slice(0, DATES_LISTED).map((change) => ({
    date: formatShortDate(change.date, today),
    change: describeChange(change, locale.hour12),
  }));
  return { dates, more: changes.length > DATES_LISTED };
}

function describeRotaCutoff(cutoffDate: LocalDate, today: LocalDate): string {
  const date = formatMonthDay(cutoffDate, today);
  return cutoffDate < today ? `Your rota stopped ringing after ${date}.` : `Your rota rings through ${date}.`;
}

/** Warns during the grace period, and for `STOPPED_ROTA_WARNING_DAYS` after it. */
function getRotaWarning(cutoffDate: LocalDate, today: LocalDate): Warning | null {
  if (daysBetween(cutoffDate, today) > STOPPED_ROTA_WARNING_DAYS) return null;
  const hasStopped = cutoffDate < today;
  return {
    topic: 'rotaGrace',
    level: 'warning',
    title: `Your rota ${hasStopped ? 'stopped' : 'stops'} ringing after ${formatShortDate(cutoffDate, today)}`,
    text: `Renew Premium to ${hasStopped ? 'get it back' : 'keep it'}, or set weekday rules for your shifts.`,
    remedy: 'renew',
  };
}

/** Reports the lapse until the user dismisses it. After that it reports only a rota that the lapse stops. */
export function getLapseWarning(input: WarningInput): Warning | null {
  const { today } = input;
  const { premium, lapsedAt } = input.entitlement;
  if (premium || !lapsedAt) return null;
  const cutoffDate = getRotaCutoffDate(input, today);
  if (input.data.settings.lapseSeen === lapsedAt)
    return cutoffDate ? getRotaWarning(cutoffDate, today) : null;

  const changes = changesAfter(input, Date.parse(lapsedAt));
  const [first] = changes;
  const text = first
    ? `The first alarm to change is on ${formatLongDate(first.date)}.`
    : 'None of your alarms change.';
  return {
    topic: 'lapsed',
    level: first ? 'warning' : 'info',
    title: 'Premium has ended',
    text: cutoffDate ? `${text} ${describeRotaCutoff(cutoffDate, today)}` : text,
    remedy: 'renew',
    dismissal: 'lapse',
    changes: listed(changes, input),
  };
}

export function planEndingWarning(input: WarningInput): Warning | null {
  const ending = planEnding(input.entitlement, input.zone);
  if (!ending || input.now < ending.warnAt) return null;

  const changes = changesAfter(input, ending.at);
  const dates = changes.slice(0, DATES_NAMED).map(({ date }) => formatMonthDay(date, input.today));
  if (changes.length > DATES_NAMED) dates.push('later dates');
  return {
    topic: 'planEnding',
    level: dates.length > 0 ? 'warning' : 'info',
    // Offline, Premium outlasts its date.
    title:
      ending.date < input.today
        ? 'Premium is about to end'
        : `Premium ends on ${formatLongDate(ending.date)}`,
    text:
      dates.length > 0 ? `Alarms will change on ${joinWithAnd(dates)}.` : 'None of your alarms will change.',
    remedy: 'renew',
    changes: listed(changes, input),
  };
}
