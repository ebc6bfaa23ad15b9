import fc from 'fast-check';

import { nextOfEachHoliday } from '@/domain/calendar/coming-holidays';
import { saveWeekdayAlone } from '@/domain/edits/rules';
import { blankRule, newRules, weekdayAlone } from '@/domain/rules/draft';
import { startersOnOffer } from '@/domain/rules/starters';
import { datesFrom } from '@/domain/time/dates';
import { EMPTY_DATA } from '@/services/collections';
import { holidayTable } from '@/services/holidays';
import type { Rule } from '@/types/rule';

import { EVERY_DAY, holidayRule, MON_TO_FRI, outlookFor, weekdayRule, WEEKEND } from '../../support/schedule';

const TODAY = '2027-03-01';
const blank = (id: string) => blankRule(id, Date.parse(TODAY), EMPTY_DATA.settings);

test.each([
  [[], MON_TO_FRI],
  [
    [1, 3],
    [2, 4, 5],
  ],
  [MON_TO_FRI, WEEKEND],
  [EVERY_DAY, []],
])('with %j held, a new weekday rule starts on %j', (held, free) => {
  const rules = [weekdayRule(held, '06:30', { enabled: false })];
  expect(newRules(blank('new'), rules).weekday.weekdays).toEqual(free);
});

test('setting days one at a time changes only those days, and never gives a day two rules', () => {
  const step = fc.tuple(fc.integer({ min: 0, max: 6 }), fc.constantFrom('05:00', '18:45', null));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      let rules: Rule[] = [
        weekdayRule(MON_TO_FRI, '06:30'),
        weekdayRule(WEEKEND, '08:00', { enabled: false }),
      ];
      const week: (string | null)[] = EVERY_DAY.map((day) => (MON_TO_FRI.includes(day) ? '06:30' : null));
      steps.forEach(([weekday, time], index) => {
        const edit = saveWeekdayAlone({ ...weekdayAlone(blank(`new-${index}`), rules, weekday), time });
        const data = { ...EMPTY_DATA, rules };
        rules = edit({
          data,
          today: TODAY,
          entitlement: { premium: false },
          locale: { firstWeekday: 0 },
        }).rules!;
        week[weekday] = time;
      });

      const { schedule } = outlookFor({ rules });
      expect(datesFrom('2027-03-07', 7).map((date) => schedule.day(date).main?.time ?? null)).toEqual(week);
      expect(rules.flatMap((rule) => rule.weekdays).sort()).toEqual(EVERY_DAY);
    }),
    { seed: 2027 },
  );
});

test('the holiday starter needs holiday dates and no holiday rule', () => {
  const offered = (rules: Rule[], region: string | null) =>
    startersOnOffer(rules, holidayTable(region), TODAY).some(({ kind }) => kind === 'holiday');
  expect(offered([], 'US')).toBe(true);
  expect(offered([], null)).toBe(false);
  expect(offered([holidayRule('09:00', { enabled: false })], 'US')).toBe(false);
});

test('a holiday and its substitute day share one tick, and the list runs into next year', () => {
  const ticks = nextOfEachHoliday(holidayTable('US'), TODAY);
  expect(ticks.filter(({ key }) => key === 'Juneteenth')).toEqual([
    { key: 'Juneteenth', date: '2027-06-18' },
  ]);
  expect(ticks.at(-1)?.date).toBe('2028-02-21');
});
