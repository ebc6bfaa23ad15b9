import { deleteRule, saveRule } from '@/domain/edits/rules';
import { changeSettings } from '@/domain/edits/settings';
import { reportStuckPedometer, snoozeRing, stopRing } from '@/domain/rings/actions';

import { DAILY_SERIOUS, install, march, PLATFORMS } from '../support/phone';

describe.each(PLATFORMS)('Serious Alarm on %s', (platform) => {
  const installSerious = (setup = {}) =>
    install({ platform, rules: [DAILY_SERIOUS], settings: { stepGoal: 50 }, ...setup });
  const withExtra = (time: string, alwaysRegular = false) => ({
    owns: 'lifetime',
    extras: [{ id: 'x', date: '2027-03-02', time, alwaysRegular }],
  });

  async function walking(setup = {}) {
    const phone = await installSerious(setup);
    await phone.advanceTo(march(2, '06:30'));
    await phone.startWalking();
    return phone;
  }

  test("fires while the app is closed are charged once each, in order, across a month's end", async () => {
    const phone = await installSerious({ now: '2027-01-26T12:00:00-05:00' });
    await phone.kill();
    await phone.advanceTo('2027-02-03T12:00:00-05:00');
    await phone.restart();
    await phone.restart();
    const kinds = {
      '01-27': 'trial',
      '01-28': 'trial',
      '01-29': 'trial',
      '01-30': 'monthly',
      '02-01': 'monthly',
    };
    expect(phone.uses()).toMatchObject(
      Object.entries(kinds).map(([day, kind]) => ({ date: `2027-${day}`, kind })),
    );
    const rings = phone.delivered().filter(({ kind }) => kind === 'ring');
    expect(rings.map(({ serious }) => serious)).toEqual([true, true, true, true, false, true, false, false]);
  });

  test('an unused monthly use does not carry over', async () => {
    const uses = ['01', '02', '03'].map((day) => ({
      date: `2026-12-${day}`,
      kind: 'trial',
      usedAt: `2026-12-${day}T11:30:00Z`,
    }));
    const phone = await installSerious({ uses });
    await phone.advanceTo(march(5, '12:00'));
    expect(phone.uses().slice(uses.length)).toMatchObject([{ date: '2027-03-02', kind: 'monthly' }]);
  });

  test('a fire with the app closed and no use left records the noUses fallback', async () => {
    const phone = await installSerious();
    await phone.kill();
    await phone.advanceTo(march(6, '12:00'));
    await phone.open();
    expect(phone.history().map(({ fallback }) => fallback)).toEqual([null, null, null, null, 'noUses']);
  });

  test('a fire with the app closed and motion denied records the denied fallback', async () => {
    const phone = await installSerious();
    await phone.setPermission('motion', false);
    await phone.kill();
    await phone.advanceTo(march(2, '12:00'));
    await phone.open();
    expect(phone.history()).toMatchObject([{ mission: null, fallback: 'denied' }]);
  });

  describe('started from the notification with motion access undetermined', () => {
    async function startFromNotification() {
      const phone = await installSerious();
      phone.system.state.permissions.motion = 'undetermined';
      await phone.kill();
      await phone.advanceTo(march(2, '06:30'));
      await phone.press(phone.delivered().at(-1)!.id, 'Start walking');
      return phone;
    }

    test('does not subscribe to the pedometer', async () => {
      const phone = await startFromNotification();
      expect(phone.rings()).toMatchObject([{ state: 'missionActive' }]);
      expect(phone.launcher.app!.process.stepWatchers.size).toBe(0);
    });

    test('counts steps once access is granted', async () => {
      const phone = await startFromNotification();
      await phone.startWalking();
      await phone.walk(20);
      expect(phone.rings()).toMatchObject([{ mission: { steps: 20 } }]);
    });
  });

  test('only the goal ends it, as fixed at the fire', async () => {
    const phone = await walking();
    const { id } = phone.rings()[0];
    await phone.walk(30);
    await phone.answer(stopRing(id));
    await phone.answer(snoozeRing(id));
    await phone.edit(deleteRule(DAILY_SERIOUS.id));
    await phone.edit(changeSettings({ stepGoal: 2000, repeatMinutes: 10 }));
    await phone.restart();
    expect(phone.isPlaying()).toBe(false);
    await phone.advanceTo(march(2, '06:33'));
    expect(phone.isPlaying()).toBe(true);

    await phone.walk(19);
    expect(phone.rings()).toMatchObject([{ mission: { steps: 49 } }]);
    await phone.walk(1);
    expect([phone.state().completedMission?.id, phone.isPlaying(), phone.pending()]).toEqual([id, false, []]);
  });

  test('ten repeats stand ahead on a fixed grid while the Mission is open, for two hours', async () => {
    const phone = await walking();
    await phone.advanceTo(march(2, '07:31'));
    await phone.walk(5);
    const today = phone.pendingAt('repeat').filter((at) => at < march(3, '00:00'));
    expect([today.length, today[0], today[9]]).toEqual([10, march(2, '07:33'), march(2, '08:00')]);
    await phone.advanceTo(march(2, '08:30'));
    expect([phone.history(), phone.uses().length]).toMatchObject([
      [{ state: 'missed', end: { time: '08:30' } }],
      1,
    ]);
  });

  test('unanswered, it is missed when its repeats run out', async () => {
    const phone = await installSerious();
    await phone.advanceTo(march(2, '12:00'));
    expect([phone.deliveredAt('repeat').length, phone.history()]).toMatchObject([
      10,
      [{ end: { time: '07:03' } }],
    ]);
  });

  test('a second one joins the Mission, and the date counts once', async () => {
    const phone = await walking(withExtra('06:31'));
    await phone.walk(20);
    await phone.advanceTo(march(2, '06:31'));
    expect([phone.isPlaying(), phone.rings().length]).toEqual([true, 1]);
    await phone.walk(30);
    await phone.advanceTo(march(2, '12:00'));
    expect([phone.uses(), phone.deliveredAt('repeat')]).toMatchObject([[{ kind: 'premium' }], []]);
  });

  test("one that starts late and joins the previous date's Mission is charged to its own date", async () => {
    const phone = await installSerious({
      ...withExtra('00:00'),
      rules: [{ ...DAILY_SERIOUS, time: '23:55' }],
    });
    await phone.advanceTo(march(1, '23:55'));
    await phone.setClock(march(2, '00:05'));
    expect(phone.history()).toMatchObject([{ end: { outcome: 'joined' } }]);
    expect(phone.uses()).toMatchObject([{ date: '2027-03-01' }, { date: '2027-03-02' }]);
  });

  test('stopping a regular alarm leaves the Mission running', async () => {
    const phone = await walking(withExtra('06:31', true));
    await phone.advanceTo(march(2, '06:31'));
    await phone.answer(stopRing(phone.rings()[1].id));
    expect(phone.rings()).toMatchObject([{ state: 'missionActive' }]);
  });

  test('with motion denied beforehand it is scheduled and rung as regular', async () => {
    const phone = await installSerious();
    await phone.setPermission('motion', false);
    expect(phone.pending().filter(({ serious, kind }) => serious || kind === 'reminder')).toEqual([]);
    await phone.advanceTo(march(2, '06:30'));
    expect([phone.rings(), phone.uses()]).toMatchObject([[{ mission: null, fallback: 'denied' }], []]);
  });

  test('a missing pedometer found after the fire gives the use back', async () => {
    const phone = await installSerious();
    await phone.advanceTo(march(2, '06:30'));
    expect(phone.uses()).toHaveLength(1);
    await phone.setPedometer('absent');
    await phone.startWalking();
    expect([phone.rings(), phone.uses()]).toMatchObject([
      [{ state: 'ringing', fallback: 'unavailable' }],
      [],
    ]);
  });

  test('the use stays spent where a Mission already ran on that date', async () => {
    const phone = await walking(withExtra('14:00'));
    await phone.walk(50);
    await phone.advanceTo(march(2, '14:00'));
    await phone.startWalking();
    await phone.answer(reportStuckPedometer);
    expect([phone.rings(), phone.uses().length]).toMatchObject([[{ fallback: 'unavailable' }], 1]);
  });

  test('an alarm that could not sound is not charged', async () => {
    const phone = await installSerious();
    await phone.setPermission('notifications', false);
    await phone.kill();
    await phone.advanceTo(march(2, '12:00'));
    await phone.setPermission('notifications', true);
    await phone.open();
    expect([phone.history(), phone.uses()]).toMatchObject([[{ state: 'missed', sounded: 'no' }], []]);
  });

  test('setting the clock back gives nothing back', async () => {
    const phone = await walking();
    await phone.walk(50);
    await phone.setClock('2027-01-01T12:00:00Z');
    expect(phone.uses()).toMatchObject([{ date: '2027-03-02', kind: 'trial' }]);
  });
});

test('a closed iPhone is not charged for an alarm that it rang as regular with no record of it', async () => {
  const phone = await install({ rules: [DAILY_SERIOUS] });
  const allow = (granted: boolean) =>
    phone.setPermission('motion', granted).then(() => phone.setPermission('notifications', granted));
  await allow(false);
  await phone.kill();
  await allow(true);
  await phone.advanceTo(march(2, '12:00'));
  await phone.open();
  expect([phone.history(), phone.uses()]).toMatchObject([[{ sounded: 'yes', mission: null }], []]);
});

test('a closed iPhone is not charged for a regular trigger that could not be replaced with a Serious one', async () => {
  const phone = await install();
  phone.faults.fail('notifier.schedule');
  await phone.edit(saveRule(DAILY_SERIOUS));
  await phone.kill();
  await phone.advanceTo(march(2, '12:00'));
  await phone.open();
  expect(phone.delivered()[0]).toMatchObject({ kind: 'ring', serious: false });
  expect(phone.uses()).toEqual([]);
});
