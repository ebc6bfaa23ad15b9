import type { Edit } from '@/domain/edits/edit';
import * as exceptions from '@/domain/edits/exceptions';
import * as rules from '@/domain/edits/rules';
import { changeSettings } from '@/domain/edits/settings';
import { LAST_WEEK, type RotaRule, type SimpleRule } from '@/types/rule';

import type { Dice } from './dice';
import type { Facts } from './model/calendar';
import { dateAt, MINUTE, plusDays, wallClock } from './model/time';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
/** Close enough to overlap, either side of midnight, and inside the hours that daylight saving skips or repeats. */
const TIMES = [
  '06:30',
  '06:30',
  '06:33',
  '06:45',
  '05:30',
  '17:00',
  '21:00',
  '23:55',
  '00:00',
  '01:55',
  '02:30',
  '03:00',
];
const PATTERNS = ['DDDDOOOO', 'DDNNOOOO', 'DDOODDDOODDOOO', 'DN', 'NOO', 'NNNNOOODDDONNNOOODDDDOOOOOOO'];

/** One of the edits that the screens make, and how to show it in a trace. The app may well refuse it. */
export function randomEdit(dice: Dice, { data, zone, holidaysOn }: Facts, now: number): [string, Edit] {
  const named = <Args extends unknown[]>(make: (...args: Args) => Edit, ...args: Args): [string, Edit] => [
    `${make.name} ${JSON.stringify(args)}`,
    make(...args),
  ];
  const soon = () => wallClock(now + dice.between(-5, 20) * MINUTE, zone).slice(11, 16);
  const time = () => (dice.percent(25) ? soon() : dice.pick(TIMES));
  const timeOrOff = () => (dice.percent(15) ? null : time());
  const date = (from = 0, to = dice.pick([1, 4, 20])) => plusDays(dateAt(now, zone), dice.between(from, to));
  const idAmong = (rows: { id: string }[], most: number) =>
    rows[dice.between(0, most - 1)]?.id ?? `id${dice.between(1000, 9999)}`;
  const anyOf = (rows: { id: string }[]) => idAmong(rows, rows.length);

  const rule = (kind: SimpleRule['kind'] | 'rota', most: number) => ({
    id: idAmong(
      data.rules.filter((other) => other.kind === kind),
      most,
    ),
    weekdays: kind === 'weekday' || kind === 'nthWeek' ? dice.some(WEEK) : [],
    weeks: kind === 'nthWeek' ? dice.some([1, 2, 3, 4, 5, LAST_WEEK]) : [],
    time: timeOrOff(),
    serious: dice.percent(35),
    snoozeMinutes: dice.pick([1, 5, 9, 30]),
    snoozeCount: dice.between(0, 3),
    enabled: true,
    createdAt: new Date(now).toISOString(),
  });
  const simple = (kind: SimpleRule['kind'], most: number): SimpleRule => ({ ...rule(kind, most), kind });
  const createRota = (pattern: string): RotaRule => ({
    ...rule('rota', 3),
    kind: 'rota',
    startDate: date(-10, 10),
    endDate: dice.percent(50) ? date(10, 60) : null,
    pattern,
    ...(dice.percent(50) && { startDay: dice.between(2, pattern.length) }),
    shifts: ['D', 'N'].map((code) => ({ code, name: code, time: time(), serious: dice.percent(30) })),
    ringsOnHolidays: dice.percent(50),
  });
  const override = () => ({
    date: date(),
    serious: dice.pick([null, true, false]),
    ...(dice.percent(20) ? { time: time(), shiftCode: 'N' } : { time: timeOrOff() }),
  });
  const extra = () => ({
    id: idAmong(data.extras, 6),
    ...(dice.percent(50) ? { date: date(), weekdays: [] } : { date: null, weekdays: dice.some(WEEK) }),
    time: time(),
    label: '',
    alwaysRegular: dice.percent(40),
  });
  const timeOff = (startDate = date()) => ({
    id: idAmong(data.timeOff, 2),
    startDate,
    endDate: plusDays(startDate, dice.pick([0, 2, 6, 27])),
    label: '',
  });
  const nextHoliday = () =>
    Array.from({ length: 60 }, (_, ahead) => holidaysOn(date(ahead, ahead))).find(
      (keys) => keys.length > 0,
    ) ?? [];
  const settings = () =>
    dice.pick([
      { stepGoal: dice.pick([50, 300]), repeatMinutes: dice.pick([1, 3, 10]) },
      { defaultSnoozeMinutes: dice.between(1, 30), defaultSnoozeCount: dice.between(0, 3) },
      { region: dice.pick(['US', 'JP', 'DE-BY']) },
      { vibrate: !data.settings.vibrate },
    ]);

  return dice.weighted(
    [6, () => named(rules.saveWeekdayAlone, simple('weekday', 5))],
    [1, () => named(rules.saveRule, simple('holiday', 1))],
    [2, () => named(rules.saveRule, simple('nthWeek', 2))],
    [3, () => named(rules.saveRotaEndingPrevious, createRota(dice.pick(PATTERNS)))],
    [1, () => named(rules.setRuleEnabled, anyOf(data.rules), dice.percent(50))],
    [1, () => named(rules.deleteRule, anyOf(data.rules))],
    [3, () => named(exceptions.setSeriousDate, date(), dice.percent(80))],
    [3, () => named(exceptions.saveOverride, override())],
    [1, () => named(exceptions.deleteOverride, date())],
    [4, () => named(exceptions.saveExtra, extra())],
    [1, () => named(exceptions.deleteExtra, anyOf(data.extras))],
    [1, () => named(exceptions.saveTimeOff, timeOff())],
    [1, () => named(exceptions.deleteTimeOff, anyOf(data.timeOff))],
    [1, () => named(exceptions.setHolidayWorked, nextHoliday(), dice.percent(70))],
    [2, () => named(changeSettings, settings())],
  );
}
