import fc from 'fast-check';

import { saveExtra, saveOverride, setSeriousDate } from '@/domain/edits/exceptions';
import { saveWeekdayAlone } from '@/domain/edits/rules';
import { ringsAsSerious, upcomingAlarms } from '@/domain/outlook';
import { addDays, DAY, HOUR } from '@/domain/time/dates';
import type { SeriousUse } from '@/types/serious-use';

import { DAILY, DAILY_SERIOUS, install, PLATFORMS, type TestPhone } from '../support/phone';

const daysAhead = fc.nat(20);
const time = fc.constantFrom('00:00', '06:30', '06:40', '23:55');

function inApp(edit: (today: string) => Parameters<TestPhone['edit']>[0]) {
  return async (phone: TestPhone) => {
    await phone.open();
    if (phone.launcher.app) await phone.edit(edit(phone.state().today));
  };
}

/** Prints as its name and arguments in a counterexample. */
function event<Args extends unknown[]>(
  name: string,
  args: fc.Arbitrary<Args>,
  make: (...args: Args) => (phone: TestPhone) => unknown,
) {
  return args.map((values) => ({ run: make(...values), [fc.toStringMethod]: () => `${name}(${values})` }));
}

const wait = event(
  'waitHours',
  fc.tuple(fc.nat(240)),
  (hours) => (phone) => phone.advanceMinutes(hours * 60),
);

const anyEvent = fc.oneof(
  { arbitrary: wait, weight: 4 },
  event('nextAlarm', fc.tuple(), () => (phone) => phone.jumpToNextAlarm()),
  event('app', fc.tuple(fc.constantFrom('kill', 'open', 'background')), (verb) => (phone) => phone[verb]()),
  event(
    'killAtCall',
    fc.tuple(fc.integer({ min: 1, max: 30 }), fc.constantFrom('before', 'after')),
    (call, moment) => (phone) => phone.faults.killAt(call, moment),
  ),
  event(
    'moveClockHours',
    fc.tuple(fc.integer({ min: -800, max: 800 })),
    (hours) => (phone) => phone.setClock(phone.status().now + hours * HOUR),
  ),
  event(
    'travel',
    fc.tuple(fc.constantFrom('Pacific/Auckland', 'Europe/London', 'Pacific/Honolulu')),
    (zone) => (phone) => phone.setZone(zone),
  ),
  event(
    'premium',
    fc.tuple(fc.constantFrom(true, false, false)),
    (on) =>
      ({ store }) =>
        on ? store.grant('monthly') : store.lapse(),
  ),
  event('seriousDate', fc.tuple(daysAhead, fc.boolean()), (days, on) =>
    inApp((today) => setSeriousDate(addDays(today, days), on)),
  ),
  event('weekday', fc.tuple(fc.nat(6), time, fc.boolean()), (day, at, serious) =>
    inApp(() => saveWeekdayAlone({ ...DAILY, id: `day${day}`, weekdays: [day], time: at, serious })),
  ),
  event('override', fc.tuple(daysAhead, fc.option(time), fc.option(fc.boolean())), (days, at, serious) =>
    inApp((today) => saveOverride({ date: addDays(today, days), time: at, serious })),
  ),
  event('extra', fc.tuple(fc.nat(6), time), (day, at) =>
    inApp(() =>
      saveExtra({ id: at, date: null, weekdays: [day], time: at, label: '', alwaysRegular: false }),
    ),
  ),
);

const months = fc.record({
  platform: fc.constantFrom(...PLATFORMS),
  rule: fc.constantFrom(DAILY, DAILY_SERIOUS, { ...DAILY_SERIOUS, weekdays: [1] }),
  events: fc.array(anyEvent, { maxLength: 40, size: 'max' }),
});

function expectWithinQuota(uses: SeriousUse[]) {
  const free = uses.filter(({ kind }) => kind !== 'premium');
  expect(free.map(({ kind }) => kind)).toEqual(free.map((_, index) => (index < 3 ? 'trial' : 'monthly')));
  // One a month however many months went unused, so nothing carries over.
  const monthsCharged = free.slice(3).map(({ date }) => date.slice(0, 7));
  expect(monthsCharged).toEqual([...new Set(monthsCharged)]);
  expect(new Set(uses.map(({ date }) => date)).size).toBe(uses.length);
}

async function expectForecastToComeTrue(phone: TestPhone, app: 'open' | 'kill') {
  const { outlook, now } = phone.state();
  const until = now + 14 * DAY;
  const coming = upcomingAlarms(outlook, phone.rings(), now, 0, until).filter(({ at }) => at <= until);
  const rings = coming.map((alarm) => ({ at: alarm.at, serious: ringsAsSerious(outlook, alarm) }));
  const charges = [...new Set(coming.filter(({ serious }) => serious).map(({ date }) => date))].flatMap(
    (date) => {
      const status = outlook.forecast(date);
      return status?.rings && !status.spent ? { date, kind: status.use } : [];
    },
  );

  const [delivered, charged] = [phone.delivered().length, phone.uses().length];
  await phone[app]();
  await phone.advanceTo(until);
  await phone.open();
  expect(
    phone
      .log()
      .deliveries.slice(delivered)
      .filter(({ kind }) => kind === 'ring'),
  ).toMatchObject(rings);
  expect(phone.uses().slice(charged)).toMatchObject(charges);
}

test('through any months the quota holds, no use comes back, and the forecast is what then rings', async () => {
  const property = fc.asyncProperty(
    months,
    fc.constantFrom('open', 'kill'),
    async ({ platform, rule, events }, app) => {
      const phone = await install({ platform, rules: [rule], now: '2027-02-20T12:00:00-05:00' });
      for (const { run } of events) {
        const before = phone.uses();
        await run(phone);
        expectWithinQuota(phone.uses());
        expect(phone.uses().slice(0, before.length)).toEqual(before);
      }
      phone.faults.clear();
      await phone.restart();
      await expectForecastToComeTrue(phone, app);
      expectWithinQuota(phone.uses());
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 25 });
}, 300_000);
