import { lapseChanges } from '@/domain/premium/lapse-changes';
import { displacedDate } from '@/domain/serious/displaced';
import { addSample, movementProgress, NO_MOVEMENT } from '@/domain/serious/motion';
import { datesFrom } from '@/domain/time/dates';

import { inputFor, outlookFor, weekdayRule } from '../support/schedule';

const mondays = {
  premium: false,
  rules: [weekdayRule([1], '06:30', { serious: true }), weekdayRule([6], '08:00')],
};
const used = (kind: string, ...dates: string[]) =>
  dates.map((date) => ({ date, kind, usedAt: `${date}T12:00:00Z` }));
const trialsGone = used('trial', '2026-10-01', '2026-10-02', '2026-10-03');

function coveredDates(setup: object, days = 62) {
  const { forecast } = outlookFor(setup);
  return datesFrom('2027-01-01', days).flatMap((date) => {
    const status = forecast(date);
    return status?.rings ? `${date} ${status.use}` : [];
  });
}

describe('the forecast', () => {
  test('spends trials first, then one use in each month', () => {
    expect(coveredDates(mondays)).toEqual([
      '2027-01-04 trial',
      '2027-01-11 trial',
      '2027-01-18 trial',
      '2027-01-25 monthly',
      '2027-02-01 monthly',
      '2027-03-01 monthly',
    ]);
  });

  test('carries nothing over, and names the date that takes the use', () => {
    expect(coveredDates({ ...mondays, uses: trialsGone }, 31)).toEqual(['2027-01-04 monthly']);
    expect(outlookFor({ ...mondays, uses: trialsGone }).forecast('2027-01-11')).toEqual({
      rings: false,
      reason: 'noUses',
      takenBy: '2027-01-04',
    });
  });

  test('gives the same answers in any order of asking', () => {
    const dates = datesFrom('2027-01-01', 120);
    const backwards = [...dates].reverse().map(outlookFor(mondays).forecast);
    expect(backwards.reverse()).toEqual(dates.map(outlookFor(mondays).forecast));
  });

  test('keeps the trials through a time of Premium', () => {
    expect(coveredDates({ ...mondays, uses: used('premium', '2026-12-28') })).toEqual(coveredDates(mondays));
  });

  test("sets no use aside for today's alarm once its time has passed", () => {
    expect(coveredDates({ ...mondays, uses: trialsGone, now: '2027-01-04T07:00:00-05:00' }, 31)).toEqual([
      '2027-01-11 monthly',
    ]);
  });

  test('covers nothing where steps cannot be counted', () => {
    expect(outlookFor({ ...mondays, motion: 'denied' }).forecast('2027-01-04')).toEqual({
      rings: false,
      reason: 'denied',
    });
  });

  test('says which later date an earlier one displaces', () => {
    const after = outlookFor({ ...mondays, seriousDates: [{ date: '2027-01-02', enabled: true }] });
    expect(displacedDate(outlookFor(mondays), after, '2027-01-01')).toBe('2027-01-25');
  });
});

test('a lapse changes the dates whose times differ and those left without a use', () => {
  const input = inputFor({ ...mondays, uses: trialsGone, overrides: [{ date: '2027-01-09', time: null }] });
  expect(lapseChanges(input, input.now, 2)).toEqual([
    { date: '2027-01-09', withPremium: [], withoutPremium: [{ time: '08:00', serious: false }] },
    {
      date: '2027-01-11',
      withPremium: [{ time: '06:30', serious: true }],
      withoutPremium: [{ time: '06:30', serious: false }],
    },
  ]);
});

describe('proof of a stuck pedometer', () => {
  const progressAfter = (seconds: number, g: (sample: number) => number) =>
    movementProgress(
      Array.from({ length: seconds * 5 + 1 }, (_, sample) => g(sample)).reduce(addSample, NO_MOVEMENT),
    );
  const walking = (sample: number) => (sample % 2 ? 1 : 1.3);

  test('takes 30 seconds of movement', () => {
    expect(progressAfter(29, walking)).toBeLessThan(1);
    expect(progressAfter(30, walking)).toBe(1);
  });

  test('never comes from lying still or turning over', () => {
    expect(progressAfter(7200, (sample) => (sample % 50 ? 1.01 : 1.5))).toBe(0);
  });
});
