import type { UserData } from '@/types/stored-data';

import { dateAt, instantOf, plainDate, plusDays } from './time';

/** Everything that decides what is due. */
export interface Facts {
  data: UserData;
  zone: string;
  premium: boolean;
  lapsedAt: number | null;
  canCountSteps: boolean;
  /** The keys of the holidays on a date. */
  holidaysOn(date: string): string[];
}

export interface DueAlarm {
  /** Its date, time and source, spelt as at the start of its notifications' ids. */
  id: string;
  date: string;
  /** As set, also where a daylight-saving gap moves it. */
  time: string;
  at: number;
  /** Whether it is set as Serious; the quota has yet to agree. */
  serious: boolean;
  snoozeMinutes: number;
  snoozeCount: number;
}

const LAST = -1;
const ROTA_GRACE_DAYS = 14;

function rotaOn(date: string, { data, zone, premium, lapsedAt }: Facts) {
  const inGrace = lapsedAt !== null && date <= plusDays(dateAt(lapsedAt, zone), ROTA_GRACE_DAYS);
  if (!premium && !inGrace) return undefined;
  for (const rule of data.rules) {
    if (rule.kind !== 'rota' || !rule.enabled) continue;
    if (date < rule.startDate || (rule.endDate && date > rule.endDate)) continue;
    const cycleStart = plusDays(rule.startDate, 1 - (rule.startDay ?? 1));
    const code = rule.pattern[(plainDate(date).serial - plainDate(cycleStart).serial) % rule.pattern.length];
    const shift = rule.shifts.find((candidate) => candidate.code === code);
    return { ...rule, time: shift?.time ?? null, serious: shift?.serious ?? false };
  }
}

/** Holiday, then nth-week, then rota, then weekday. */
function ruleOn(date: string, facts: Facts) {
  const { data, premium } = facts;
  const { day, daysInMonth, weekday } = plainDate(date);
  const enabled = (kind: string) =>
    data.rules
      .filter((rule) => rule.enabled && rule.kind === kind)
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

  const rota = rotaOn(date, facts);
  const holidays = facts.holidaysOn(date);
  const worked = holidays.some((key) => data.workedHolidays.includes(key)) || rota?.ringsOnHolidays;
  const holiday = holidays.length > 0 && !worked ? enabled('holiday')[0] : undefined;
  const nthWeek = enabled('nthWeek').find(
    ({ weekdays, weeks }) =>
      premium &&
      weekdays.includes(weekday) &&
      (weeks.includes(Math.ceil(day / 7)) || (weeks.includes(LAST) && day + 7 > daysInMonth)),
  );
  return holiday ?? nthWeek ?? rota ?? enabled('weekday').find((rule) => rule.weekdays.includes(weekday));
}

/** A date's alarms, soonest first. Written from the product's rules alone; it shares no code with the app. */
export function dueOn(date: string, facts: Facts): DueAlarm[] {
  const { data, zone, premium } = facts;
  const override = data.overrides.find((row) => premium && row.date === date);
  const away = premium && data.timeOff.some((range) => range.startDate <= date && date <= range.endDate);
  const usual = ruleOn(date, facts);
  const rule = usual && away ? { ...usual, time: null, serious: false } : usual;
  const swap = override && rotaOn(date, facts)?.shifts.find(({ code }) => code === override.shiftCode);
  const time = (swap ?? override ?? rule)?.time;
  const serious =
    data.seriousDates.some((row) => row.date === date && row.enabled) ||
    (override?.serious ?? swap?.serious ?? rule?.serious ?? false);
  const snooze = {
    snoozeMinutes: rule?.snoozeMinutes ?? data.settings.defaultSnoozeMinutes,
    snoozeCount: rule?.snoozeCount ?? data.settings.defaultSnoozeCount,
  };

  const weekly = data.extras.filter(
    (extra) => !away && !extra.date && extra.weekdays.includes(plainDate(date).weekday),
  );
  const extras = premium ? [...data.extras.filter((extra) => extra.date === date), ...weekly] : [];
  const wanted = [
    ...(time ? [{ time, serious, source: override ? 'override' : rule!.id }] : []),
    ...extras.map((extra) => ({
      time: extra.time,
      serious: serious && !extra.alwaysRegular,
      source: extra.id,
    })),
  ];

  const alarms: DueAlarm[] = [];
  for (const { source, ...alarm } of wanted) {
    const at = instantOf(date, alarm.time, zone);
    const sameMinute = alarms.find((other) => other.at === at);
    if (sameMinute) sameMinute.serious ||= alarm.serious;
    else alarms.push({ ...alarm, ...snooze, id: `${date}T${alarm.time}~${source}`, date, at });
  }
  return alarms.sort((a, b) => a.at - b.at);
}

/** The kind of record behind an alarm, for the report of what a run covered. */
export function describeSource({ id, date }: DueAlarm, { data, premium }: Facts): string {
  const [, sourceId] = id.split('~');
  const rule = data.rules.find((candidate) => candidate.id === sourceId);
  if (!rule) return sourceId === 'override' ? 'override' : 'extra';
  if (rule.kind === 'rota' && !premium) return 'rota, in the grace period';
  if (rule.kind === 'rota' && rule.startDay) return 'rota, with a startDay';
  if (rule.kind === 'nthWeek' && !rule.weeks.includes(Math.ceil(plainDate(date).day / 7)))
    return 'nthWeek, last week';
  return rule.kind;
}
