import fc from 'fast-check';
import { RRule } from 'rrule';
import { Temporal } from 'temporal-polyfill';

import { createZone } from '@/domain/time/zone';

import { EVERY_DAY, nthWeekRule, outlookFor, rotaRule, weekdayRule } from '../support/schedule';

const SEEDED = { seed: 20270107, numRuns: 40 };
const RRULE_DAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];
const RANGE = { dtstart: new Date('2027-01-01'), until: new Date('2028-12-31') };

const expand = (options: object) =>
  new RRule({ ...RANGE, ...options }).all().map((date) => date.toISOString().slice(0, 10));
const ALL_DATES = expand({ freq: RRule.DAILY });

function datesRingingAt(time: string, rules: object[]) {
  const { schedule } = outlookFor({ rules });
  return ALL_DATES.filter((date) => schedule.day(date).main?.time === time);
}

describe('dates agree with rrule', () => {
  test('for a weekday rule under an nth-week rule', () => {
    const weekdays = fc.subarray(EVERY_DAY, { minLength: 1 });
    const weeks = fc.subarray([1, 2, 3, 4, 5, -1], { minLength: 1 });
    fc.assert(
      fc.property(weekdays, weeks, fc.nat(6), (days, nths, day) => {
        const rules = [weekdayRule(days, '06:30'), nthWeekRule(nths, day, '05:00')];
        const monthly = expand({
          freq: RRule.MONTHLY,
          byweekday: nths.map((nth) => RRULE_DAYS[day].nth(nth)),
        });
        const weekly = expand({ freq: RRule.WEEKLY, byweekday: days.map((each) => RRULE_DAYS[each]) });
        expect(datesRingingAt('05:00', rules)).toEqual(monthly);
        expect(datesRingingAt('06:30', rules)).toEqual(weekly.filter((date) => !monthly.includes(date)));
      }),
      SEEDED,
    );
  });

  test('for any rota', () => {
    const patterns = fc.array(fc.constantFrom('D', 'N', 'O'), { minLength: 2, maxLength: 84, size: 'max' });
    fc.assert(
      fc.property(patterns, fc.nat(400), (pattern, start) => {
        const nights = pattern.flatMap((code, offset) =>
          code === 'N'
            ? expand({
                freq: RRule.DAILY,
                interval: pattern.length,
                dtstart: new Date(ALL_DATES[start + offset]),
              })
            : [],
        );
        expect(datesRingingAt('17:30', [rotaRule(ALL_DATES[start], pattern.join(''))])).toEqual(
          nights.sort(),
        );
      }),
      SEEDED,
    );
  });
});

describe('instants agree with Temporal', () => {
  const ZONES = Intl.supportedValuesOf('timeZone');

  function expectedInstant(wall: Temporal.PlainDateTime, zone: string) {
    const earliest = wall.toZonedDateTime(zone, { disambiguation: 'earlier' });
    const exists = earliest.toPlainDateTime().equals(wall);
    return exists ? earliest : earliest.getTimeZoneTransition('next')!;
  }

  function compare(zone: ReturnType<typeof createZone>, wall: Temporal.PlainDateTime) {
    const [date, time] = wall.toString({ smallestUnit: 'minute' }).split('T');
    const at = zone.instantOf(date, time);
    const expected = expectedInstant(wall, zone.name);
    expect([zone.name, at, `${zone.dateAt(at)}T${zone.timeAt(at)}`]).toEqual([
      zone.name,
      expected.epochMilliseconds,
      expected.toPlainDateTime().toString({ smallestUnit: 'minute' }),
    ]);
  }

  test("around every zone's transitions in 2027 and 2028", () => {
    let transitions = 0;
    for (const name of ZONES) {
      const zone = createZone(name);
      let change = Temporal.ZonedDateTime.from(`2027-01-01[${name}]`).getTimeZoneTransition('next');
      for (; change && change.year <= 2028; change = change.getTimeZoneTransition('next')) {
        transitions++;
        for (const minutes of [-1440, -121, -120, -61, -60, -31, -30, -1, 0, 1, 29, 30, 59, 60, 120, 1440]) {
          compare(zone, change.toPlainDateTime().add({ minutes }));
        }
      }
    }
    expect(transitions).toBeGreaterThan(400);
  });

  test('at any minute in any zone', () => {
    const start = Temporal.PlainDateTime.from('2027-01-01');
    fc.assert(
      fc.property(fc.constantFrom(...ZONES), fc.nat(731 * 1440), (name, minutes) =>
        compare(createZone(name), start.add({ minutes })),
      ),
      { ...SEEDED, numRuns: 500 },
    );
  });
});
