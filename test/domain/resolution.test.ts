import { alarmLabel, describeWeekdays } from '@/domain/describe';
import { datesIn } from '@/domain/time/dates';

import {
  dayOf,
  EVERY_DAY,
  holidayRule,
  MON_TO_FRI,
  nthWeekRule,
  rotaRule,
  timesOn,
  weekdayRule,
} from '../support/schedule';

const MLK_DAY = '2027-01-18';
const TUESDAY = '2027-01-12';
const SATURDAY = '2027-01-09';
const work = weekdayRule(MON_TO_FRI, '06:30');
const seriousWork = { ...work, serious: true };
const away = { id: 'away', startDate: '2027-01-12', endDate: MLK_DAY };

describe('the order of rules', () => {
  const rules = [
    work,
    rotaRule('2027-01-18', 'DO', { ringsOnHolidays: false }),
    nthWeekRule([3], 1, '07:00'),
    holidayRule('09:00'),
  ];
  const everything = { rules, timeOff: [away], overrides: [{ date: MLK_DAY, time: '04:00' }] };
  const kinds = (setup: object) => {
    const { winner, outranked } = dayOf(MLK_DAY, setup);
    return [winner, ...outranked].map((claim) => claim?.source.kind);
  };

  test('is override, time off, holiday, nth-week, rota, weekday', () => {
    expect(kinds(everything)).toEqual(['override', 'timeOff', 'holiday', 'nthWeek', 'rota', 'weekday']);
    expect(timesOn(MLK_DAY, everything)).toEqual(['04:00']);
  });

  test('leaves out what needs Premium for a free user', () => {
    const free = { ...everything, premium: false, extras: [{ id: 'nap', date: MLK_DAY, time: '14:00' }] };
    expect(kinds(free)).toEqual(['holiday', 'weekday']);
    expect(timesOn(MLK_DAY, free)).toEqual(['09:00']);
  });

  test('leaves out a disabled rule, and with no match the day is OFF', () => {
    expect(dayOf(TUESDAY, { rules: [{ ...work, enabled: false }] })).toMatchObject({
      winner: null,
      alarms: [],
    });
  });
});

describe('holidays', () => {
  test('ring as usual with no holiday rule', () => {
    expect(dayOf(MLK_DAY, { rules: [work] })).toMatchObject({
      holiday: { date: MLK_DAY },
      main: { time: '06:30' },
    });
  });

  test('a holiday time rings where the weekday is OFF', () => {
    expect(timesOn('2027-12-25', { rules: [work, holidayRule('09:00')] })).toEqual(['09:00']);
  });

  test('a worked holiday stays a holiday and rings, every year', () => {
    const setup = { rules: [work, holidayRule(null)], workedHolidays: dayOf(MLK_DAY).holiday?.keys };
    expect(dayOf('2028-01-17', setup)).toMatchObject({ worksHoliday: true, main: { time: '06:30' } });
    expect(timesOn('2027-02-15', setup)).toEqual([]);
  });

  test('a year or a region with no table has none', () => {
    const rules = [work, holidayRule(null)];
    expect(timesOn('2031-01-01', { rules })).toEqual(['06:30']);
    expect(timesOn('2027-01-01', { rules, region: 'ZZ' })).toEqual(['06:30']);
  });

  test('a rota that rings on holidays sets the holiday rule aside only on its own dates', () => {
    const rules = [holidayRule('09:00'), rotaRule('2027-01-18', 'DO', { endDate: '2027-01-31' })];
    expect([MLK_DAY, '2027-02-15'].map((date) => timesOn(date, { rules }))).toEqual([['05:30'], ['09:00']]);
  });
});

describe('nth-week rules', () => {
  const ringing = (month: string, weeks: number[]) =>
    datesIn(month).filter((date) => dayOf(date, { rules: [nthWeekRule(weeks, 5, '05:00')] }).main);

  test('the fifth Friday is not the last Friday', () => {
    expect([ringing('2027-01', [5]), ringing('2027-02', [5])]).toEqual([['2027-01-29'], []]);
    expect([ringing('2027-01', [-1]), ringing('2027-02', [-1])]).toEqual([['2027-01-29'], ['2027-02-26']]);
  });

  test('the older of two wins, whatever their stored order', () => {
    const newer = nthWeekRule([2], 6, '05:00', { createdAt: '2026-06-01T00:00:00Z' });
    const day = dayOf(SATURDAY, { rules: [newer, nthWeekRule([2, 4], 6, null)] });
    expect(day).toMatchObject({ main: null, outranked: [{ source: { id: newer.id } }] });
  });
});

describe('Serious', () => {
  const seriousDates = [{ date: TUESDAY, enabled: true }];
  const override = (serious: boolean | null) => [{ date: TUESDAY, time: '05:00', serious }];

  test.each([
    ['by date', { rules: [work], seriousDates }, true],
    ['by rule', { rules: [seriousWork] }, true],
    [
      'by rule, whatever a disabled date says',
      { rules: [seriousWork], seriousDates: [{ date: TUESDAY, enabled: false }] },
      true,
    ],
    ['left to the rule by an override', { rules: [seriousWork], overrides: override(null) }, true],
    ['turned off by an override', { rules: [seriousWork], overrides: override(false) }, false],
    ['turned on by an override', { overrides: override(true) }, true],
    ['on a date with no alarm', { seriousDates }, false],
  ])('%s', (_, setup, serious) => {
    expect(dayOf(TUESDAY, setup).serious).toBe(serious);
  });

  test('extras follow the date unless they are always regular', () => {
    const extras = [
      { id: 'a', date: TUESDAY, time: '14:00' },
      { id: 'b', date: TUESDAY, time: '15:00', alwaysRegular: true },
    ];
    expect(dayOf(TUESDAY, { extras, seriousDates }).alarms.map((alarm) => alarm.serious)).toEqual([
      true,
      false,
    ]);
  });
});

describe('extra alarms', () => {
  const weekly = { id: 'weekly', weekdays: EVERY_DAY, time: '06:30' };

  test('ring on OFF days, and once where they share a minute', () => {
    expect(dayOf(SATURDAY, { rules: [work], extras: [weekly] })).toMatchObject({
      main: null,
      alarms: [{ time: '06:30' }],
    });
    expect(dayOf(TUESDAY, { rules: [work], extras: [weekly] }).alarms).toMatchObject([
      { source: { kind: 'weekday' }, alsoFrom: [{ id: 'weekly' }] },
    ]);
  });

  test('time off, both ends included, silences all but the dated ones and the override', () => {
    const setup = {
      rules: [work],
      timeOff: [away],
      extras: [weekly, { id: 'flight', date: TUESDAY, time: '04:00' }],
      overrides: [{ date: '2027-01-13', time: '10:00' }],
    };
    const dates = ['2027-01-11', TUESDAY, '2027-01-13', MLK_DAY, '2027-01-19'];
    expect(dates.map((date) => timesOn(date, setup))).toEqual([
      ['06:30'],
      ['04:00'],
      ['10:00'],
      [],
      ['06:30'],
    ]);
  });
});

test('an override snoozes as the rule beneath it, or by the defaults', () => {
  const setup = {
    rules: [{ ...work, snoozeMinutes: 9, snoozeCount: 1 }],
    overrides: [TUESDAY, SATURDAY].map((date) => ({ date, time: '05:00' })),
    settings: { defaultSnoozeMinutes: 20, defaultSnoozeCount: 7 },
  };
  expect(dayOf(TUESDAY, setup).snooze).toMatchObject({ snoozeMinutes: 9, snoozeCount: 1 });
  expect(dayOf(SATURDAY, setup).snooze).toMatchObject({ snoozeMinutes: 20, snoozeCount: 7 });
});

describe('rotas', () => {
  const rules = [work, rotaRule('2027-01-10', 'DDNNOOOO')];

  test('name the shift and the day of the cycle, and an off day beats the weekday rule', () => {
    expect(dayOf(TUESDAY, { rules }).winner?.source).toMatchObject({ shift: { name: 'Night' }, cycleDay: 3 });
    expect(timesOn('2027-01-14', { rules })).toEqual([]);
    expect(timesOn('2027-01-08', { rules })).toEqual(['06:30']);
  });

  test('a swap follows its shift', () => {
    expect(
      timesOn(TUESDAY, { rules, overrides: [{ date: TUESDAY, time: '05:00', shiftCode: 'D' }] }),
    ).toEqual(['05:30']);
  });

  test('ring for 14 days after a lapse', () => {
    const lapsed = { rules, premium: false, lapsedAt: '2027-01-12T23:30:00-05:00' };
    expect(['2027-01-26', '2027-01-27'].map((date) => timesOn(date, lapsed))).toEqual([['05:30'], ['06:30']]);
  });
});

describe('daylight saving', () => {
  const daily = (time: string) => ({ rules: [weekdayRule(EVERY_DAY, time)] });

  test('a skipped 2:30 rings at 3:00, once with an alarm set for 3:00', () => {
    const { alarms } = dayOf('2027-03-14', {
      ...daily('02:30'),
      extras: [{ id: 'x', date: '2027-03-14', time: '03:00' }],
    });
    expect(alarms).toMatchObject([
      { time: '03:00', setTime: '02:30', at: Date.parse('2027-03-14T07:00:00Z') },
    ]);
  });

  test('a repeated 1:30 rings the first time', () => {
    expect(dayOf('2027-11-07', daily('01:30')).alarms).toMatchObject([
      { at: Date.parse('2027-11-07T01:30:00-04:00') },
    ]);
  });
});

test('rules have short names', () => {
  const sets = [MON_TO_FRI, [0, 6], [0, 1, 2, 3, 4], [1], [5, 1, 3], EVERY_DAY];
  expect(sets.map(describeWeekdays)).toEqual([
    'Mon–Fri',
    'Sat–Sun',
    'Sun–Thu',
    'Monday',
    'Mon, Wed, Fri',
    'Daily',
  ]);
  const { alarms } = dayOf(SATURDAY, { rules: [nthWeekRule([-1, 2], 6, '05:30')] });
  expect(alarms.map(({ source }) => alarmLabel(source))).toEqual(['2nd and last Saturday alarm']);
});
