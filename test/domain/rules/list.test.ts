import { deleteEntries, entryKey, entryStanding, listEntries } from '@/domain/rules/list';
import { summarize } from '@/domain/rules/summary';

import {
  inputFor,
  MON_TO_FRI,
  nthWeekRule,
  outlookFor,
  rotaRule,
  weekdayRule,
  WEEKEND,
} from '../../support/schedule';

const TODAY = '2027-03-10';

test('each kind is in its own order, and a record is past only after its last day', () => {
  const { data } = inputFor({
    rules: [
      weekdayRule(WEEKEND, '08:00', { id: 'weekend' }),
      weekdayRule(MON_TO_FRI, '06:30', { id: 'work' }),
      nthWeekRule([1], 1, null, { id: 'newer', createdAt: '2027-01-01T00:00:00Z' }),
      nthWeekRule([2], 1, null, { id: 'older' }),
    ],
    overrides: ['2027-03-11', '2027-03-01', TODAY].map((date) => ({ date, time: null })),
    timeOff: [
      { id: 'ending', startDate: '2027-03-01', endDate: TODAY },
      { id: 'ended', startDate: '2027-02-01', endDate: '2027-03-09' },
    ],
    extras: [
      { id: 'dated', date: TODAY, time: '07:00' },
      { id: 'weekly', weekdays: [1], time: '20:00' },
    ],
  });
  const { current, past } = listEntries(data, TODAY);
  expect(current.map(({ id }) => id).join(' ')).toBe(
    '2027-03-10 2027-03-11 ending older newer work weekend weekly dated',
  );
  expect(past.map(entryKey)).toEqual(['timeOff-ended', 'override-2027-03-01']);
});

test.each([
  [{}, { state: 'grace', until: '2027-03-19' }],
  [{ endDate: '2027-03-12' }, { state: 'grace', until: '2027-03-12' }],
  [{ startDate: '2027-03-20' }, { state: 'lapsed' }],
  [{ enabled: false }, { state: 'lapsed' }],
])('after a lapse, a rota with %j stands as %j', (fields, standing) => {
  const { data, entitlement, zone } = inputFor({
    rules: [rotaRule('2027-03-01', 'DO', fields)],
    premium: false,
    lapsedAt: '2027-03-05T17:00:00Z',
  });
  expect(entryStanding(listEntries(data, TODAY).current[0], entitlement, zone, TODAY)).toEqual(standing);
});

test("a swap shows its shift's present time", () => {
  const setup = {
    rules: [rotaRule('2027-03-01', 'DNO')],
    overrides: [{ date: TODAY, time: '16:00', shiftCode: 'N' }],
  };
  const { data, holidays } = inputFor(setup);
  const context = { ...outlookFor(setup), holidays, regionName: null, today: TODAY, hour12: true };
  expect(summarize(listEntries(data, TODAY).current[0], context)).toEqual({
    headline: '5:30 PM',
    detail: 'Wed, Mar 10 · Night shift',
    serious: false,
  });
});

test('deleting spares a record of another kind that has the same id', () => {
  const input = inputFor({
    rules: [weekdayRule([1], '06:30', { id: 'same' })],
    extras: [{ id: 'same', weekdays: [1], time: '20:00' }],
  });
  const extras = listEntries(input.data, TODAY).current.filter(({ kind }) => kind === 'extra');
  const changes = deleteEntries(extras)({ ...input, today: TODAY, locale: { firstWeekday: 0 } });
  expect(changes.extras).toEqual([]);
  expect(changes.rules).toBe(input.data.rules);
});
