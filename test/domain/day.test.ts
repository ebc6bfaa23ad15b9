import { dayEntries, lapsedEntries } from '@/domain/day/entries';
import { alarmNotes, workedHolidayNote } from '@/domain/day/explain';
import { createExtra } from '@/domain/day/extra-draft';
import { overrideDraft } from '@/domain/day/override-draft';
import { describeFallback, describeRing } from '@/domain/day/ring-story';
import { getLabelError } from '@/domain/edits/label-error';
import { withNewMission } from '@/domain/rings/mission';
import { ringFor } from '@/domain/rings/ring';
import { quotaIn } from '@/domain/serious/quota';
import { reminderComes } from '@/domain/serious/reminder';
import { reminderNote } from '@/domain/serious/wording';
import { datesFrom } from '@/domain/time/dates';

import { DAILY, DAILY_SERIOUS, install, march } from '../support/phone';
import { dayOf, holidayRule, inputFor, nthWeekRule, outlookFor, rotaRule } from '../support/schedule';

const DATE = '2027-03-12';
const { schedule } = outlookFor({ rules: [DAILY] });
const RING = ringFor(schedule, schedule.day(DATE).main!);

describe("a ring's story", () => {
  const { mission } = withNewMission(RING, inputFor().data.settings);
  const end = (outcome: string) => ({ outcome, at: 0, time: '06:41' });

  test.each<[any, string]>([
    [{ state: 'ringing' }, 'Ringing now'],
    [
      { state: 'snoozed', snoozesUsed: 1, soundsAt: RING.soundsAt + 300_000 },
      'Rang, snoozed once, rings again at 6:35 AM',
    ],
    [{ end: end('stopped') }, 'Rang, stopped at 6:41 AM'],
    [{ end: end('stopped'), snoozesUsed: 3 }, 'Rang, snoozed 3 times, stopped at 6:41 AM'],
    [{ end: end('joined'), mission }, 'Rang, and joined the Mission under way'],
    [{ end: end('missed'), snoozesUsed: 2 }, 'Missed: rang, snoozed twice, no answer by 6:41 AM'],
    [{ end: end('missed'), mission: { ...mission, steps: 20 } }, 'Missed: walked 20 of 300 steps by 6:41 AM'],
    [{ end: end('missed'), sounded: 'assumed' }, 'Missed: no answer by 6:41 AM'],
    [{ end: end('missed'), sounded: 'no' }, 'Could not ring'],
  ])('case %#', (fields, story) => {
    expect(describeRing({ ...RING, sounded: 'yes', ...fields }, schedule.zone, true)).toBe(story);
  });

  test('says why a Serious alarm rang as regular', () => {
    expect(describeFallback(RING)).toBeNull();
    expect(describeFallback({ ...RING, fallback: 'denied' })).toContain('motion access was off');
  });

  test('does not claim that an unconfirmed fallback rang', () => {
    expect(describeFallback({ ...RING, fallback: 'noUses', sounded: 'assumed' })).toBe(
      'It was a regular alarm, because no Serious use was left.',
    );
  });
});

test('a ring stays on its date after its rule has changed, apart from the new time', () => {
  const day = dayOf(DATE, { rules: [{ ...DAILY, time: '09:00' }] });
  const { recorded, planned } = dayEntries(day, [RING, { ...RING, id: 'other', date: '2027-03-11' }]);
  expect(recorded).toEqual([{ ring: RING, plan: null }]);
  expect(planned.map(({ alarm }) => alarm.time)).toEqual(['09:00']);
});

test('of two alarms that daylight saving merges, only the moved one says that it moved', () => {
  const day = dayOf('2027-03-14', {
    rules: [{ ...DAILY, time: '03:00' }],
    extras: [{ id: 'x', date: '2027-03-14', time: '02:15' }],
  });
  expect(dayEntries(day, []).planned.map((entry) => alarmNotes(entry, day, schedule.zone, false))).toEqual([
    [],
    [
      'Daylight saving skips 2:15, so it moves to 3:00.',
      'On the same minute as your Daily rule, so they ring as one.',
    ],
  ]);
});

test('a lapsed rule is on hold only where it would win, and a rota not during its grace', () => {
  const onHold = (date: string) => {
    const setup = {
      premium: false,
      lapsedAt: march(1, '12:00'),
      rules: [DAILY, nthWeekRule([2], 5, '05:00'), rotaRule('2027-03-01', 'DN')],
    };
    return lapsedEntries(dayOf(date, setup), inputFor(setup)).map(({ source }) => source.kind);
  };
  expect(['2027-03-11', DATE, '2027-03-16'].map(onHold)).toEqual([[], ['nthWeek'], ['rota']]);
});

test.each([
  [[DAILY], 'No holiday rule is on, so it rings as usual'],
  [[holidayRule(null), rotaRule('2027-03-01', 'DN')], 'Your rota already rings on holidays'],
  [[holidayRule(null)], 'Skip the holiday rule, every year'],
])('"I work this holiday" says what it would do, case %#', (rules, note) => {
  expect(workedHolidayNote(dayOf('2027-05-31', { rules }), rules)).toBe(note);
});

describe('the override editor opens on what really rings', () => {
  const draftFor = (override: any, rest: object) =>
    overrideDraft(dayOf(DATE, { overrides: [override], ...rest }), override);

  test('on a rota day, keeping its shift', () => {
    const day = dayOf(DATE, { rules: [rotaRule('2027-03-01', 'DN')] });
    expect(overrideDraft(day, undefined)).toEqual({
      date: DATE,
      time: '17:30',
      serious: null,
      shiftCode: 'N',
    });
  });

  test('after the date was made Serious', () => {
    const seriousDates = [{ date: DATE, enabled: true }];
    expect(draftFor({ date: DATE, time: '05:00', serious: false }, { seriousDates }).serious).toBe(true);
  });

  test("after a swapped shift's time was changed, or the shift removed", () => {
    const swap = { date: DATE, time: '16:00', serious: null, shiftCode: 'N' };
    expect(draftFor(swap, { rules: [rotaRule('2027-03-01', 'DN')] })).toEqual({ ...swap, time: '17:30' });
    expect(draftFor(swap, {})).toEqual({ ...swap, shiftCode: undefined });
  });
});

test('a label is measured trimmed, with an emoji as one character', () => {
  expect(getLabelError(` ${'😴'.repeat(60)} `, 'label')).toBeNull();
  expect(getLabelError('😴'.repeat(61), 'label')).toContain('This one has 61.');
});

test('the meter plans no use while steps cannot be counted', () => {
  const quota = (motion: string) =>
    quotaIn('2027-12', outlookFor({ premium: false, rules: [DAILY_SERIOUS], motion }), [], '2027-01-01');
  expect(quota('granted')).toEqual({
    trials: ['planned', 'planned', 'planned'],
    monthly: 'planned',
    resetsOn: '2028-01-01',
  });
  expect(quota('denied')).toMatchObject({ trials: ['free', 'free', 'free'], monthly: 'free' });
});

test('a reminder is promised for exactly the dates that have one pending', async () => {
  const phone = await install({ rules: [DAILY_SERIOUS] });
  const expectPromised = (count: number) => {
    const promised = datesFrom('2027-03-01', 10).filter((date) =>
      reminderComes(phone.state().outlook, date, phone.state()),
    );
    const pending = phone.pending().filter(({ kind }) => kind === 'reminder');
    expect(promised.map((date) => `reminder|${date}`)).toEqual(pending.map(({ id }) => id));
    expect(promised).toHaveLength(count);
  };
  expectPromised(4);
  await phone.advanceTo(march(1, '21:30'));
  expectPromised(3);
  await phone.setZone('America/Los_Angeles');
  expectPromised(3);
});

test.each([
  ['2027-03-03', 'tomorrow'],
  ['2027-03-05', 'on Thursday'],
  ['2028-01-02', 'on Sat, Jan 1, 2028'],
])('the reminder for %s comes %s', (date, when) => {
  expect(reminderNote(date, '2027-03-01', true)).toBe(`We'll remind you to rest at 9:00 PM ${when}.`);
});

describe("a new extra alarm's default time", () => {
  const getDefaultTime = (now: string) => createExtra('nap', DATE, schedule, Date.parse(now)).time;

  test("skips the time of the date's other alarm", () => {
    expect(getDefaultTime(march(1, '12:00'))).toBe('07:00');
  });

  test('is after the current time', () => {
    expect(getDefaultTime(march(12, '13:10'))).toBe('13:30');
  });

  test("is the date's last minute when no half hour is left", () => {
    expect(getDefaultTime(march(12, '23:40'))).toBe('23:59');
  });
});
