import { MINUTE } from '@/domain/time/dates';

import { minute, probePhone, SOUND } from './probe';

describe('timers', () => {
  test('fire at the deadline that the engine publishes', async () => {
    const { phone, device, published } = await probePhone('ios');
    const fired: number[] = [];
    device().clock.after(MINUTE, () => fired.push(device().clock.now()));
    published.wakeAt = minute(7);
    await phone.advanceMinutes(60);
    expect(fired).toEqual([minute(7)]);
  });

  test('ignore a change of the wall clock, and do not run off screen', async () => {
    const { phone, device } = await probePhone('android');
    const run = jest.fn();
    device().clock.after(MINUTE, run);
    await phone.setClock(minute(600));
    await phone.background();
    await phone.advanceMinutes(5);
    expect(run).not.toHaveBeenCalled();
  });
});

describe('a kill', () => {
  test('leaves the old device inert', async () => {
    const { phone, device } = await probePhone('android');
    const dead = device();
    const sign = jest.fn();
    await dead.speaker.ring(SOUND);
    dead.clock.after(MINUTE, sign);
    dead.motion.watchSteps(sign);
    dead.display.onForegroundChange(sign);
    dead.billing!.onChange(sign);
    await phone.kill();
    dead.storage.set('key', 'text').then(sign, sign);
    await phone.open();
    await phone.walk(10);
    await phone.store.grant('annual');
    await phone.advanceMinutes(5);
    expect(sign).not.toHaveBeenCalled();
    expect(await device().storage.get('key')).toBeNull();
    expect(phone.status().playing).toBeNull();
  });

  test.each([
    ['before', null],
    ['after', 'saved'],
  ] as const)('can strike %s the second call takes effect', async (moment, second) => {
    const { phone, device } = await probePhone('ios');
    const keys = ['first', 'second', 'third'];
    const { storage } = device();
    phone.faults.killAt(2, moment);
    await phone.act(async () => {
      for (const key of keys) await storage.set(key, 'saved');
    });
    expect(phone.status().app).toBe('closed');
    await phone.open();
    expect(await Promise.all(keys.map(device().storage.get))).toEqual(['saved', second, null]);
  });
});

test('a fault fails only its own call and key, as often as asked', async () => {
  const { phone, device } = await probePhone('ios');
  const { storage } = device();
  phone.faults.fail('storage.set', { key: 'a', times: 1 });
  await storage.set('b', 'text');
  await expect(storage.set('a', 'lost')).rejects.toThrow('storage.set');
  expect(await storage.get('a')).toBeNull();
  await storage.set('a', 'kept');
  expect(await storage.get('a')).toBe('kept');
  expect(phone.log().calls['storage.set']).toBe(3);
});

test.each([
  ['ios', null],
  ['android', SOUND],
] as const)('off screen, the speaker on %s plays %j', async (platform, playing) => {
  const { phone, device } = await probePhone(platform);
  await device().speaker.ring(SOUND);
  await phone.background();
  expect(phone.status().playing).toEqual(playing);
});

test.each(['ios', 'android'] as const)('a reinstall on %s keeps the store account', async (platform) => {
  const { phone, schedule } = await probePhone(platform, { owns: 'annual' });
  await schedule('a', minute(1));
  await phone.reinstall();
  expect([phone.stored('settings'), phone.pending()]).toEqual([null, []]);
  expect(phone.stored('entitlement') !== null).toBe(platform === 'ios');
  expect(phone.store.entitlement().product).toBe('annual');
});

describe('permissions', () => {
  test('with the clock held, a request is granted unless it was refused', async () => {
    const { phone, device } = await probePhone('ios', { firstRun: true });
    await phone.setPermission('criticalAlerts', false);
    await device().access.request('notifications');
    await device().access.request('silentMode');
    expect(await device().access.read()).toMatchObject({ notifications: 'granted', silentMode: 'denied' });
    expect(phone.log().settingsOpened).toEqual(['silentMode']);
  });

  test('with the clock running, a request waits for the answer', async () => {
    const { phone, device } = await probePhone('ios', { firstRun: true, now: undefined });
    const answer = device().motion.request();
    await phone.answerPrompt(false);
    expect(await answer).toBe('denied');
  });
});

test('a bad argument is refused by name, and the phone carries on', async () => {
  const { phone } = await probePhone('ios');
  await expect(phone.advanceTo('soon')).rejects.toThrow('"soon" is not an instant');
  await expect(phone.advanceTo(minute(-1))).rejects.toThrow('setClock');
  await expect(phone.setZone('Mars/Olympus')).rejects.toThrow('not an IANA time zone');
  await expect(phone.press('nothing')).rejects.toThrow('No notification "nothing"');
  await phone.advanceMinutes(1);
  expect(phone.status()).toMatchObject({ now: minute(1), zone: 'Europe/London', app: 'foreground' });
});
