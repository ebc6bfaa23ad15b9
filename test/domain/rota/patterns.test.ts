import { Temporal } from 'temporal-polyfill';

import { PATTERN_GROUPS } from '@/constants/rota-patterns';
import { pickPattern, setCycleDay } from '@/domain/rota/draft';
import { rotaOf } from '@/domain/rota/save';

import { EVERY_DAY, holidayRule, outlookFor, weekdayRule } from '../../support/schedule';
import { newDraft, TODAY } from './support';

const COMMON = PATTERN_GROUPS.flatMap((group) => group.patterns);
const TIMES: Record<string, string> = { D: '05:30', E: '12:30', N: '17:00', W: '05:30' };
const THREE_YEARS = Array.from({ length: 1097 }, (_, days) => Temporal.PlainDate.from(TODAY).add({ days }));

test('the 15 published patterns and 2 night variants are offered, each with a unique name', () => {
  expect(COMMON.map(({ pattern }) => pattern).sort()).toEqual([
    'DDDDDOODDDDOOO',
    'DDDDDOOEEEEEOO',
    'DDDDOOOO',
    'DDDDOOOONNNNOOOO',
    'DDDONNNOEEEO',
    'DDEEENNOODDDEENNOOODDEENNNOO',
    'DDEENNOO',
    'DDNNOOOO',
    'DDONNOOO',
    'DDOODDDOODDOOO',
    'DDOODDDOODDOOONNOONNNOONNOOO',
    'NNNNOOODDDONNNOOODDDDOOOOOOO',
    'NNNNOOOO',
    'NNOONNNOONNOOO',
    'WOO',
    'WOWOWOOOO',
    'WWOOOO',
  ]);
  expect(new Set(COMMON.map(({ name }) => name)).size).toBe(17);
});

describe.each(['America/New_York', 'Europe/London', 'Australia/Lord_Howe'])(
  'for three years in %s',
  (zone) => {
    const days = THREE_YEARS.map((date) => ({
      date: date.toString(),
      instants: Object.fromEntries(
        Object.entries(TIMES).map(([code, plainTime]) => [
          code,
          date.toZonedDateTime({ timeZone: zone, plainTime }).epochMilliseconds,
        ]),
      ),
    }));

    test.each(COMMON)('$name rings on its days and on no others', ({ pattern }) => {
      const rota = rotaOf(newDraft(pickPattern(pattern, TODAY), setCycleDay(TODAY, 3)));
      const { schedule } = outlookFor({
        zone,
        rules: [rota, holidayRule(null), weekdayRule(EVERY_DAY, '09:00')],
      });
      // The cycle written out in full, as on a wall planner, from its third day.
      const planner = pattern.repeat(400).slice(2);

      const rung = days.map(({ date }) => [
        date,
        schedule.day(date).alarms.map(({ time, at }) => [time, at]),
      ]);
      expect(rung).toEqual(
        days.map(({ date, instants }, index) => {
          const code = planner[index];
          return [date, code === 'O' ? [] : [[TIMES[code], instants[code]]]];
        }),
      );
    });
  },
);

test('29 February 2028 is a day of the cycle like any other', () => {
  const { schedule } = outlookFor({ rules: [rotaOf(newDraft(pickPattern('WOO', TODAY)))] });
  const around = [
    '2028-02-26',
    '2028-02-27',
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
    '2028-03-02',
    '2028-03-03',
  ];
  expect(around.filter((date) => schedule.day(date).main)).toEqual([
    '2028-02-26',
    '2028-02-29',
    '2028-03-03',
  ]);
});
