import { boot, planned, SOUND } from './native-side';

describe('Android', () => {
  function android(build) {
    const phone = boot('android', build);
    const saved = new Map();
    const storage = {
      get: async (key) => saved.get(key) ?? null,
      set: async (key, text) => saved.set(key, text),
    };
    const prompt = jest.spyOn(phone.rn.PermissionsAndroid, 'request').mockResolvedValue('denied');
    return Object.assign(phone, {
      prompt,
      access: phone.load('notifee/android-access').createAndroidAccess(storage),
    });
  }

  test('reads each thing that can keep an alarm from being heard', async () => {
    const phone = android();
    expect(await phone.access.read()).toEqual({
      notifications: 'granted',
      exactAlarms: true,
      fullScreen: true,
      silentMode: 'granted',
      alarmVolume: 0.5,
      battery: true,
    });

    phone.settings.android.alarm = 0;
    phone.status = { alarmVolume: 0, fullScreen: false, backgroundRestricted: true };
    expect(await phone.access.read()).toMatchObject({
      exactAlarms: false,
      fullScreen: false,
      alarmVolume: 0,
      battery: false,
    });
  });

  test('a build without the Kotlin module says that it cannot ring in silent mode', async () => {
    const { access } = android({ kotlin: false });
    expect(await access.read()).toMatchObject({
      silentMode: 'unsupported',
      fullScreen: null,
      alarmVolume: null,
    });
  });

  test.each([
    ['ring', 'denied', ['notifications']],
    ['reminder', 'granted', []],
  ])("with a %s's channel switched off, notifications are %s", async (kind, state, opened) => {
    const phone = android();
    await phone.notifier.show(planned({ id: 'a', kind }), SOUND);
    phone.channels.get(phone.displayed.get('a').android.channelId).blocked = true;
    expect((await phone.access.read()).notifications).toBe(state);
    await phone.access.request('notifications');
    expect(phone.opened).toEqual(opened);
  });

  test('prompts while Android allows it, and then opens the settings', async () => {
    const phone = android();
    phone.settings.authorizationStatus = 0;
    expect((await phone.access.read()).notifications).toBe('undetermined');

    await phone.access.request('notifications');
    expect(phone.prompt).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
    expect((await phone.access.read()).notifications).toBe('denied');
    expect(phone.opened).toEqual([]);

    phone.prompt.mockResolvedValue('never_ask_again');
    await phone.access.request('notifications');
    expect(phone.opened).toEqual(['notifications']);
  });

  test('Android 12 has no prompt', async () => {
    const phone = android({ version: 32 });
    phone.settings.authorizationStatus = 0;
    expect((await phone.access.read()).notifications).toBe('denied');
    await phone.access.request('notifications');
    expect(phone.prompt).not.toHaveBeenCalled();
    expect(phone.opened).toEqual(['notifications']);
  });

  test.each([
    ['exactAlarms', 'exact alarms'],
    ['fullScreen', 'full screen'],
    ['alarmVolume', 'android.settings.SOUND_SETTINGS'],
    ['motion', 'app'],
  ])('%s is fixed in %s', async (topic, page) => {
    const phone = android();
    await phone.access.openSettings(topic);
    expect(phone.opened).toEqual([page]);
  });

  test("a maker's battery saving is a warning that its own button can clear", async () => {
    const phone = android();
    phone.battery = { optimized: true, manufacturer: 'samsung', activity: 'BatteryActivity' };
    expect((await phone.access.read()).battery).toBe(false);
    await phone.access.request('battery');

    phone.battery.optimized = false;
    expect((await phone.access.read()).battery).toBe(true);
    await phone.access.openSettings('battery');
    expect(phone.opened).toEqual(['battery optimization', 'power manager']);
  });
});

describe('iOS', () => {
  function ios(entitled, authorizationStatus, sound, criticalAlert) {
    const phone = boot('ios');
    phone.settings = { authorizationStatus, ios: { sound, criticalAlert } };
    return Object.assign(phone, { access: phone.load('notifee/ios-access').createIosAccess(entitled) });
  }

  test.each`
    entitled | status | sound | critical | notifications     | silentMode
    ${false} | ${-1}  | ${-1} | ${-1}    | ${'undetermined'} | ${'unsupported'}
    ${false} | ${1}   | ${1}  | ${-1}    | ${'granted'}      | ${'unsupported'}
    ${false} | ${1}   | ${0}  | ${-1}    | ${'denied'}       | ${'unsupported'}
    ${true}  | ${0}   | ${1}  | ${0}     | ${'denied'}       | ${'denied'}
    ${true}  | ${1}   | ${1}  | ${-1}    | ${'granted'}      | ${'undetermined'}
    ${true}  | ${1}   | ${0}  | ${1}     | ${'granted'}      | ${'granted'}
  `(
    'entitled $entitled, status $status, sound $sound, critical $critical',
    async ({ entitled, status, sound, critical, notifications, silentMode }) => {
      const { access } = ios(entitled, status, sound, critical);
      expect(await access.read()).toMatchObject({ notifications, silentMode, exactAlarms: null });
    },
  );

  test.each([false, true])('the prompt asks for critical alerts only when entitled: %s', async (entitled) => {
    const phone = ios(entitled, -1, -1, -1);
    await phone.access.request('notifications');
    expect(phone.notifee.requestPermission.mock.calls).toMatchObject([
      [{ alert: true, sound: true, criticalAlert: entitled }],
    ]);
  });

  test('after a refusal the settings open instead', async () => {
    const phone = ios(true, 1, 1, 0);
    await phone.access.request('silentMode');
    expect(phone.notifee.requestPermission).not.toHaveBeenCalled();
    expect(phone.opened).toEqual(['app']);
  });
});
