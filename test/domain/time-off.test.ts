import { firstMorningBack, pickDate, type RangeChoice, stillRinging } from '@/domain/time-off/range';

import { EVERY_DAY, holidayRule, MON_TO_FRI, outlookFor, weekdayRule } from '../support/schedule';

const LEAVE = { id: 'leave', startDate: '2027-01-11', endDate: '2027-01-15' };
const { schedule } = outlookFor({
  rules: [weekdayRule(MON_TO_FRI, '06:30'), holidayRule(null)],
  timeOff: [LEAVE],
  overrides: [{ date: '2027-01-12', time: '04:00' }],
  extras: [
    { id: 'nap', weekdays: EVERY_DAY, time: '14:00' },
    { id: 'ferry', date: '2027-01-15', time: '09:00' },
  ],
});

test.each([
  [[12], [12, 12]],
  [
    [12, 18],
    [12, 18],
  ],
  [
    [18, 12],
    [12, 18],
  ],
  [
    [12, 18, 20],
    [20, 20],
  ],
  [
    [12, 18, 14, 15],
    [14, 15],
  ],
])('taps on %j choose %j', (taps, [first, last]) => {
  const blank: RangeChoice = { range: null, picking: 'startDate' };
  const { range } = taps.reduce((choice, day) => pickDate(choice, `2027-03-${day}`), blank);
  expect(range).toEqual({ startDate: `2027-03-${first}`, endDate: `2027-03-${last}` });
});

test('the first morning back passes over a weekend, a holiday and a daily nap', () => {
  expect(firstMorningBack(schedule, LEAVE)).toMatchObject({ date: '2027-01-19', time: '06:30' });
  expect(firstMorningBack(outlookFor().schedule, LEAVE)).toBeNull();
});

test('an override and a dated extra still ring, until their time has passed', () => {
  const timesAt = (now: string) => stillRinging(schedule, LEAVE, Date.parse(now)).map(({ time }) => time);
  expect(timesAt('2027-01-10T12:00Z')).toEqual(['04:00', '09:00']);
  expect(timesAt('2027-01-13T12:00Z')).toEqual(['09:00']);
});
