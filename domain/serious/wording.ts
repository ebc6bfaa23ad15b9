import { REMINDER_TIME, TRIAL_USES } from '@/constants/limits';
import type { LocalDate } from '@/types/fields';
import type { UseKind } from '@/types/serious-use';

import { sourcePhrase } from '../day/explain';
import type { Outlook } from '../outlook';
import type { Source } from '../resolution/claim';
import type { ResolvedDay } from '../resolution/resolve-day';
import { addDays, daysBetween } from '../time/dates';
import { formatRelativeDate, formatShortDate, formatTime, monthName } from '../time/format';
import type { SeriousDay } from './quota';

export const FREE_ALLOWANCE = `${TRIAL_USES} trials, then 1 use a month`;

const monthsUse = (date: LocalDate): string => `${monthName(date)}'s use`;

/** In a list: "Trial", "March's use", or why the date rings as a regular alarm. */
export function statusLabel({ date, status }: SeriousDay): string {
  if (status.rings) return { trial: 'Trial', monthly: monthsUse(date), premium: 'Premium' }[status.use];
  return `${status.reason === 'noUses' ? 'No use left' : "Steps can't be counted"}, so it rings as regular`;
}

/** The rule or override that makes a date Serious. Null where nothing does, or only the date's own switch. */
export function seriousSource({ seriousFrom }: ResolvedDay): Source | null {
  return seriousFrom === 'date' ? null : seriousFrom;
}

/** What stands under the by-date switch. */
export function switchNote(day: ResolvedDay, stepGoal: number): string {
  if (day.alarms.length === 0) return 'This date has no alarm';
  const source = seriousSource(day);
  return source ? `Set by ${sourcePhrase(source)}` : `Rings until you walk ${stepGoal} steps`;
}

/** Why Serious would do nothing on a date that the forecast passes over. */
export function idleNote({ alarms, serious }: ResolvedDay): string {
  if (alarms.length === 0) return 'With nothing to ring, no use is taken and no reminder comes.';
  return serious
    ? 'No alarm is left to ring as Serious on this date, so no use is taken.'
    : 'Every alarm on this date is set to “Always regular”, so no use is taken.';
}

/** Which use a date takes. */
export function costNote(use: UseKind, date: LocalDate, tense: 'took' | 'takes' | 'would'): string {
  if (use === 'premium') return `Premium ${tense === 'took' ? 'covered' : 'covers'} this date.`;
  const cost = use === 'trial' ? 'one trial' : monthsUse(date);
  return {
    took: `This date took ${cost}.`,
    takes: `This date takes ${cost} when it rings.`,
    would: `Turned on, this date would take ${cost}.`,
  }[tense];
}

export function reminderNote(date: LocalDate, today: LocalDate, hour12: boolean): string {
  const eve = addDays(date, -1);
  const when = ['tonight', 'tomorrow'][daysBetween(today, eve)] ?? `on ${formatRelativeDate(eve, today)}`;
  return `We'll remind you to rest at ${formatTime(REMINDER_TIME, hour12)} ${when}.`;
}

interface UseTaker {
  sentence: string;
  /** What to change to free the use. Null once it is spent. */
  change: Source | 'date' | null;
}

/** Names the date, and the rule behind it, that has a month's last use. */
export function describeTaker(
  { schedule, forecast }: Outlook,
  takenBy: LocalDate,
  today: LocalDate,
): UseTaker {
  const status = forecast(takenBy);
  const use = monthsUse(takenBy);
  const date = formatShortDate(takenBy, today);
  if (!status?.rings || status.spent) return { sentence: `${use} went to ${date}.`, change: null };
  const source = seriousSource(schedule.day(takenBy));
  return {
    sentence: `${use} goes to ${date}${source ? `, by ${sourcePhrase(source)}` : ''}.`,
    change: source ?? 'date',
  };
}
