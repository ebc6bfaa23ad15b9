import { saveOverride } from '@/domain/edits/exceptions';
import { saveRule } from '@/domain/edits/rules';
import { dismissDamage, stopRing } from '@/domain/rings/actions';
import { encodeStored, STORAGE_KEYS } from '@/services/storage';

import { DAILY, DAILY_SERIOUS, install, march } from '../support/phone';
import { holidayRule } from '../support/schedule';

const addHolidayRule = saveRule(holidayRule(null));

describe('a corrupt value', () => {
  test.each([
    ['{"cut short', []],
    ['null', []],
    [encodeStored({ not: 'a list' }), []],
    [encodeStored([{ ...DAILY, id: 'bad', time: '25:00' }, DAILY, 7]), [DAILY]],
  ])('%s keeps its valid rows, is set aside and is reported until seen', async (text, kept) => {
    const phone = await install();
    await phone.kill();
    phone.faults.corrupt('rules', text);
    await phone.runBackgroundTask();
    await phone.restart();
    expect(phone.state().data).toMatchObject({ rules: kept, alarms: { damaged: ['rules'] } });
    expect(phone.system.storage.get(`${STORAGE_KEYS.rules}.damaged.${phone.status().now}`)).toBe(text);
    await phone.answer(dismissDamage);
    await phone.restart();
    expect(phone.state().data).toMatchObject({ rules: kept, alarms: { damaged: [] } });
  });

  test('in one setting leaves the others', async () => {
    const phone = await install({ settings: { stepGoal: -1, soundId: 'bugle' } });
    expect(phone.state().data.settings).toMatchObject({ stepGoal: 300, soundId: 'bugle' });
  });
});

describe('a failed read', () => {
  async function unreadable(key?: string, setup = {}) {
    const phone = await install(setup);
    await phone.kill();
    phone.faults.fail('storage.get', { key });
    return phone;
  }

  test('writes nothing to that key and cancels nothing, until a save reads it again', async () => {
    const phone = await unreadable(STORAGE_KEYS.rules);
    const [pending, stored] = [phone.pending(), phone.stored('rules')];
    await phone.open();
    expect(phone.state()).toMatchObject({ unreadable: ['rules'], data: { rules: [] } });
    expect(await phone.edit(addHolidayRule)).toMatchObject({ ok: false, reason: 'storage' });
    expect([phone.pending(), phone.stored('rules')]).toEqual([pending, stored]);

    phone.faults.clear();
    expect(await phone.edit(addHolidayRule)).toEqual({ ok: true });
    expect(phone.state().data.rules).toEqual([DAILY, holidayRule(null)]);
  });

  test('of everything still rings what the phone delivers, once', async () => {
    const phone = await unreadable(undefined, { platform: 'android' });
    await phone.advanceTo(march(2, '06:30'));
    expect(phone.isPlaying()).toBe(true);
    await phone.answer(stopRing(phone.rings()[0].id));
    phone.faults.clear();
    await phone.advanceTo(march(2, '06:35'));
    expect([phone.isPlaying(), phone.delivered().length, phone.history()]).toMatchObject([
      false,
      1,
      [{ state: 'done' }],
    ]);
  });

  test('of the ledger charges the fire against it later', async () => {
    const uses = ['01', '02', '03'].map((day) => ({
      date: `2027-01-${day}`,
      kind: 'trial',
      usedAt: '2027-01-04T00:00:00Z',
    }));
    const phone = await unreadable(STORAGE_KEYS.uses, { rules: [DAILY_SERIOUS], uses });
    await phone.open();
    await phone.advanceTo(march(2, '06:30'));
    phone.faults.clear();
    await phone.advanceMinutes(1);
    expect(phone.uses()).toMatchObject([...uses, { date: '2027-03-02', kind: 'monthly' }]);
  });

  test('is how a newer format is treated', async () => {
    const phone = await install();
    const newer = '{"version":2,"data":{"rules":[]}}';
    phone.faults.corrupt('rules', newer);
    await phone.restart();
    await phone.edit(addHolidayRule);
    expect([phone.state().unreadable, phone.stored('rules')]).toEqual([['rules'], newer]);
  });
});

test('a failed write is refused and changes nothing, while alarms still ring and stop', async () => {
  const phone = await install();
  phone.faults.fail('storage.set');
  expect(await phone.edit(saveRule({ ...DAILY, time: '09:00' }))).toMatchObject({
    ok: false,
    reason: 'storage',
  });
  await phone.advanceTo(march(2, '06:30'));
  expect([phone.isPlaying(), phone.state().saveFailed, phone.state().data.rules]).toEqual([
    true,
    true,
    [DAILY],
  ]);
  await phone.answer(stopRing(phone.rings()[0].id));
  expect(phone.isPlaying()).toBe(false);

  phone.faults.clear();
  await phone.advanceMinutes(1);
  await phone.restart();
  expect([phone.isPlaying(), phone.history().length]).toEqual([false, 1]);
});

test('killed at any point, an edit of two collections is saved whole or not at all', async () => {
  const date = '2027-03-04';
  const outcomes = new Set();
  for (let call = 1; call <= 8; call++) {
    const phone = await install({ owns: 'lifetime', seriousDates: [{ date, enabled: true }] });
    phone.faults.killAt(call, 'before');
    await phone.edit(saveOverride({ date, time: '05:00', serious: false }));
    await phone.restart();
    const { overrides, seriousDates } = phone.state().data;
    outcomes.add(`${overrides.length} override, ${seriousDates.length} Serious`);
  }
  expect([...outcomes]).toEqual(['0 override, 1 Serious', '1 override, 0 Serious']);
});

test('an unreadable keychain leaves Premium alarms as they were', async () => {
  const phone = await install({ owns: 'monthly', overrides: [{ date: '2027-03-02', time: '05:00' }] });
  await phone.store.setOnline(false);
  phone.faults.fail('secureStorage.get');
  await phone.restart();
  expect([phone.state().entitlement.premium, phone.pendingAt('ring')[0]]).toEqual([true, march(2, '05:00')]);
});

test('an edit is never held against the past because the settled mark could not be saved', async () => {
  const phone = await install();
  phone.faults.fail('storage.set', { key: STORAGE_KEYS.alarms });
  await phone.advanceTo(march(1, '15:00'));
  expect(await phone.edit(saveRule({ ...DAILY, time: '14:55' }))).toEqual({ ok: true });
  await phone.restart();
  expect([phone.rings(), phone.history()]).toEqual([[], []]);
});
