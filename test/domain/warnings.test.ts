import { alarmChecks } from '@/domain/access/alarm-checks';
import { changeSettings } from '@/domain/edits/settings';
import { calendarWarnings } from '@/domain/warnings/calendar-warnings';

import { DAILY_SERIOUS, install, march } from '../support/phone';
import { rotaRule } from '../support/schedule';

type Phone = Awaited<ReturnType<typeof install>>;

const overrides = [
  { date: '2027-04-05', time: '05:00', serious: null },
  { date: '2027-04-06', time: null, serious: null },
];

function warningsOn(phone: Phone, changes = {}) {
  const state = { ...phone.state(), ...changes };
  return calendarWarnings(state, alarmChecks({ ...state, platform: phone.engine.device.platform }));
}

const topicsOn = (phone: Phone, changes = {}) => warningsOn(phone, changes).map(({ topic }) => topic);
const dismissLapse = (phone: Phone) =>
  phone.edit(changeSettings({ lapseSeen: phone.state().entitlement.lapsedAt }));

test('a phone in good order has none, and battery saving is left to Alarm check', async () => {
  expect(warningsOn(await install())).toEqual([]);
  expect(warningsOn(await install({ platform: 'android', conditions: { batteryLimited: true } }))).toEqual(
    [],
  );
});

test('the most urgent comes first, and what cannot be fixed last', async () => {
  const conditions = { alarmVolume: 0.1, silentModeSupported: false };
  const phone = await install({
    platform: 'android',
    owns: 'monthly',
    rules: [DAILY_SERIOUS],
    overrides,
    conditions,
  });
  await phone.advanceTo(march(2, '12:00'));
  await phone.store.lapse();
  for (const name of ['motion', 'exactAlarms', 'notifications'] as const)
    await phone.setPermission(name, false);
  phone.faults.corrupt('extras');
  await phone.restart();
  expect(topicsOn(phone, { unreadable: ['timeOff'], saveFailed: true }).join(' ')).toBe(
    'unreadable damaged saveFailed missed notifications exactAlarms lapsed alarmVolume motion silentMode',
  );
  expect(warningsOn(phone).at(-1)?.level).toBe('standing');
});

test('unreadable data is named, unless most of it is', async () => {
  const phone = await install();
  const titleFor = (...unreadable: string[]) => warningsOn(phone, { unreadable })[0].title;
  expect(titleFor('rules', 'history', 'alarms')).toBe("Couldn't read your saved rules and alarm history");
  expect(titleFor('rules', 'extras', 'uses', 'settings')).toBe("Couldn't read your saved data");
});

test('missed alarms say whether they rang', async () => {
  const phone = await install();
  await phone.advanceTo(march(2, '07:00'));
  expect(warningsOn(phone)).toMatchObject([
    { title: 'Missed alarm today at 6:30', text: 'Daily alarm rang with no answer.', remedy: undefined },
  ]);
  await phone.setPermission('notifications', false);
  await phone.kill();
  await phone.advanceTo(march(5, '01:00'));
  await phone.open();
  expect(warningsOn(phone)[0]).toMatchObject({
    title: '3 missed alarms',
    text: '1 rang with no answer and 2 could not ring. The last was yesterday at 6:30.',
    remedy: 'alarmCheck',
  });
});

test('an alarm that was due while an iPhone was off is not reported as rung', async () => {
  const phone = await install({ platform: 'ios', now: march(2, '06:00') });
  await phone.reboot(240);
  await phone.open();
  expect(warningsOn(phone)).toMatchObject([{ text: 'Daily alarm got no answer.', remedy: 'alarmCheck' }]);
});

test('motion matters only in the two weeks before a Serious alarm', async () => {
  const phone = await install({ seriousDates: [{ date: '2027-03-15', enabled: true }] });
  await phone.setPermission('motion', false);
  expect(warningsOn(phone)).toEqual([]);
  await phone.advanceTo(march(2, '00:00'));
  expect(warningsOn(phone)).toMatchObject([
    { level: 'warning', text: expect.stringContaining('Mon, Mar 15') },
  ]);
  await phone.setPedometer('absent');
  await phone.restart();
  expect(warningsOn(phone)).toMatchObject([{ topic: 'motion', level: 'standing' }]);
});

describe('Premium', () => {
  test('a lapse names the first date that changes, and is told again after the next lapse', async () => {
    const phone = await install({ owns: 'monthly', overrides });
    await phone.store.lapse();
    expect(warningsOn(phone)).toMatchObject([{ text: 'The first alarm to change is on Monday, April 5.' }]);
    await dismissLapse(phone);
    expect(warningsOn(phone)).toEqual([]);
    await phone.store.grant('monthly');
    await phone.advanceMinutes(1);
    await phone.store.lapse();
    expect(topicsOn(phone)).toEqual(['lapsed']);
  });

  test('a lapse that changes nothing is only news', async () => {
    const phone = await install({ owns: 'annual' });
    await phone.store.lapse();
    expect(warningsOn(phone)).toMatchObject([{ level: 'info', text: 'None of your alarms change.' }]);
  });

  test('a date that only loses Serious says so, and a long list is cut short', async () => {
    const phone = await install({ owns: 'annual', rules: [DAILY_SERIOUS] });
    await phone.store.lapse();
    const { dates, more } = warningsOn(phone)[0].changes!;
    expect([dates[0], dates.length, more]).toEqual([
      { date: 'Sat, Mar 6', change: '6:30, no longer Serious' },
      14,
      true,
    ]);
  });

  test("a rota's grace is warned of to its last day, even once the lapse is dismissed", async () => {
    const phone = await install({ owns: 'monthly', rules: [rotaRule('2027-03-01', 'DDOO')] });
    await phone.store.lapse();
    expect(warningsOn(phone)[0].text).toBe(
      'The first alarm to change is on Wednesday, March 17. Your rota rings through Mar 15.',
    );
    await dismissLapse(phone);
    expect(warningsOn(phone)).toMatchObject([{ title: 'Your rota stops ringing after Mon, Mar 15' }]);
    expect(topicsOn(phone, { today: '2027-03-15' })).toEqual(['rotaGrace']);
  });

  describe('after the grace period', () => {
    async function installLapsedRota(fields = {}) {
      const phone = await install({ owns: 'monthly', rules: [rotaRule('2027-03-01', 'DDOO', fields)] });
      await phone.store.lapse();
      return phone;
    }

    test('the lapse warning says that the rota has stopped', async () => {
      const phone = await installLapsedRota();
      expect(warningsOn(phone, { today: '2027-03-16' })[0].text).toContain(
        'Your rota stopped ringing after Mar 15.',
      );
    });

    test.each(['2027-03-16', '2027-03-29'])(
      'a stopped rota is reported on %s despite a dismissal',
      async (today) => {
        const phone = await installLapsedRota();
        await dismissLapse(phone);
        expect(warningsOn(phone, { today })).toMatchObject([
          { level: 'warning', title: 'Your rota stopped ringing after Mon, Mar 15', remedy: 'renew' },
        ]);
      },
    );

    test('a stopped rota does not hide denied notifications', async () => {
      const phone = await installLapsedRota();
      await dismissLapse(phone);
      await phone.setPermission('notifications', false);
      const topics = warningsOn(phone, { today: '2027-03-16' }).map(({ topic }) => topic);
      expect(topics).toEqual(['notifications', 'rotaGrace']);
    });

    test('the warning expires after 14 days', async () => {
      const phone = await installLapsedRota();
      await dismissLapse(phone);
      expect(warningsOn(phone, { today: '2027-03-30' })).toEqual([]);
    });

    test("the warning expires after the rota's own end date", async () => {
      const phone = await installLapsedRota({ endDate: '2027-03-20' });
      await dismissLapse(phone);
      expect(warningsOn(phone, { today: '2027-03-21' })).toEqual([]);
    });
  });

  test.each([{ endDate: '2027-03-15' }, { enabled: false }])('a rota with %j loses nothing', async (rest) => {
    const phone = await install({ owns: 'monthly', rules: [rotaRule('2027-03-01', 'DDOO', rest)] });
    await phone.store.lapse();
    await dismissLapse(phone);
    expect(warningsOn(phone)).toEqual([]);
  });

  test('a plan that will not renew is warned of three days ahead, with the dates', async () => {
    const phone = await install({ owns: 'monthly', overrides });
    const warnAt = Date.parse(phone.state().entitlement.expiresAt!) - 3 * 86_400_000;
    expect(warningsOn(phone, { now: warnAt })).toEqual([]);
    await phone.store.cancelRenewal();
    expect(warningsOn(phone, { now: warnAt - 1 })).toEqual([]);
    expect(warningsOn(phone, { now: warnAt })).toMatchObject([
      {
        title: 'Premium ends on Thursday, April 1',
        text: 'Alarms will change on Apr 5 and Apr 6.',
        changes: {
          dates: [
            { date: 'Mon, Apr 5', change: '6:30 instead of 5:00' },
            { date: 'Tue, Apr 6', change: '6:30 instead of OFF' },
          ],
          more: false,
        },
      },
    ]);
  });
});
