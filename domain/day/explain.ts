import type { ExtraAlarm } from '@/types/exceptions';
import type { LocalDate, LocalTime } from '@/types/fields';
import type { Rule } from '@/types/rule';

import { alarmLabel, describeWeekdays, ruleName, shiftName } from '../describe';
import { joinWithAnd } from '../lists';
import type { Source } from '../resolution/claim';
import type { DayAlarm, ResolvedDay } from '../resolution/resolve-day';
import { holidayRuleIsOn, weekdayHolder } from '../rules/draft';
import { HOUR, weekdayOf, yearOf } from '../time/dates';
import { formatLongDate, formatMonthDay, formatTime } from '../time/format';
import type { Zone } from '../time/zone';
import { claimsOn, rotaIgnoresHolidays } from './claims';
import type { PlannedEntry } from './entries';

/** "Friday, January 8", with the year where it is not this one. */
export function dayTitle(date: LocalDate, today: LocalDate): string {
  return formatLongDate(date) + (yearOf(date) === yearOf(today) ? '' : `, ${yearOf(date)}`);
}

/** For the middle of a sentence: "your Mon–Fri rule", "your 8-day rota". */
export function sourcePhrase(source: Source): string {
  if (source.kind === 'holiday') return 'your holiday rule';
  if ('rule' in source) return `your ${ruleName(source.rule)}${source.kind === 'rota' ? '' : ' rule'}`;
  return { override: 'your override', timeOff: 'your time off', extra: 'an extra alarm' }[source.kind];
}

/** What stands under a time or OFF: "From your Mon–Fri rule", "Night shift, day 3 of 8". */
export function sourceLine(source: Source): string {
  if (source.kind === 'rota') {
    const { shift, cycleDay, rule } = source;
    return `${shift ? shiftName(shift) : 'No shift'}, day ${cycleDay} of ${rule.pattern.length}`;
  }
  if (source.kind === 'timeOff') {
    const { label, startDate, endDate } = source.timeOff;
    const until = endDate === startDate ? '' : ` to ${formatMonthDay(endDate, startDate)}`;
    return `${label || 'Time off'}, ${formatMonthDay(startDate)}${until}`;
  }
  if (source.kind === 'extra') {
    const { date, weekdays } = source.extra;
    return `${alarmLabel(source)} · ${date ? 'This date only' : describeWeekdays(weekdays)}`;
  }
  if (source.kind === 'override' && source.shift) return `${shiftName(source.shift)}, from your override`;
  return `From ${sourcePhrase(source)}`;
}

export function timeOrOff(time: LocalTime | null, hour12: boolean): string {
  return time ? formatTime(time, hour12) : 'OFF';
}

export function outrankedNote({ outranked }: ResolvedDay, hour12: boolean): string | null {
  const losers = outranked.map(({ source, time }) => `${sourcePhrase(source)} (${timeOrOff(time, hour12)})`);
  return losers.length > 0 ? `Outranks ${joinWithAnd(losers)}.` : null;
}

/** The amounts by which clocks go back. */
const CLOCK_STEPS = [HOUR / 2, HOUR, 2 * HOUR];

function clockChangeNote(
  { time, at }: DayAlarm,
  setTime: LocalTime,
  zone: Zone,
  hour12: boolean,
): string | null {
  const set = formatTime(setTime, hour12);
  if (time !== setTime) return `Daylight saving skips ${set}, so it moves to ${formatTime(time, hour12)}.`;
  const comesTwice = CLOCK_STEPS.some((step) => zone.timeAt(at + step) === time);
  return comesTwice ? `The clocks go back, so ${set} comes twice. It rings the first time only.` : null;
}

/** Whatever about an alarm its time and source leave unsaid. */
export function alarmNotes(
  { alarm, source }: PlannedEntry,
  day: ResolvedDay,
  zone: Zone,
  hour12: boolean,
): string[] {
  return [
    source === day.winner?.source ? outrankedNote(day, hour12) : null,
    clockChangeNote(alarm, source.kind === 'extra' ? source.extra.time : alarm.setTime, zone, hour12),
    source === alarm.source
      ? null
      : `On the same minute as ${sourcePhrase(alarm.source)}, so they ring as one.`,
  ].filter((note) => note !== null);
}

/** The weekday rule that would decide a date with no winner, were it not switched off. */
export function switchedOffRule({ date, winner }: ResolvedDay, rules: readonly Rule[]): Rule | undefined {
  if (winner) return undefined;
  return weekdayHolder(rules, weekdayOf(date));
}

export function silencedExtrasNote(day: ResolvedDay, extras: readonly ExtraAlarm[]): string | null {
  const silenced =
    claimsOn(day).some(({ source }) => source.kind === 'timeOff') &&
    extras.some(({ date, weekdays }) => date === null && weekdays.includes(weekdayOf(day.date)));
  return silenced ? 'Weekly extra alarms stay silent during your time off.' : null;
}

/** What "I work this holiday" does on this date, as things stand. */
export function workedHolidayNote(day: ResolvedDay, rules: readonly Rule[]): string {
  if (!holidayRuleIsOn(rules)) return 'No holiday rule is on, so it rings as usual';
  if (rotaIgnoresHolidays(day)) return 'Your rota already rings on holidays';
  return 'Skip the holiday rule, every year';
}

/** What the date does without an override. */
export function usualNote(day: ResolvedDay, hour12: boolean): string {
  const usual = claimsOn(day).find(({ source }) => source.kind !== 'override');
  const reason = usual ? `from ${sourcePhrase(usual.source)}` : 'as no rule covers it';
  return `Usually ${timeOrOff(usual?.time ?? null, hour12)}, ${reason}. Only this date changes.`;
}
