import { boot, settle } from './native-side';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: () => [{ regionCode: 'DE' }] }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 'after first unlock', setItemAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test('the screen is held from Ringing through Mission, and let go after the last', async () => {
  const phone = boot('android');
  const { deactivateKeepAwake } = jest.requireMock('expo-keep-awake');
  const display = phone.load('display').createDisplay();

  const releaseRinging = display.holdAwake();
  releaseRinging();
  const releaseMission = display.holdAwake();
  releaseRinging();
  await settle();
  expect(phone.stream.holdOverLockScreen.mock.calls).toEqual([[true]]);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseMission();
  await settle();
  expect(phone.stream.holdOverLockScreen.mock.calls).toEqual([[true], [false]]);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the state %s is foreground: %s', (state, expected) => {
  const phone = boot('ios');
  phone.rn.AppState.currentState = state;
  expect(phone.load('display').createDisplay().isForeground()).toBe(expected);
});

test('the zone and the locale are read afresh, with Sunday as 0', () => {
  const { clock, locale } = boot('ios').load('localization');
  const { getCalendars } = jest.requireMock('expo-localization');

  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 }]);
  expect([clock.zone(), locale()]).toEqual([
    'Europe/Berlin',
    { region: 'DE', hour12: false, firstWeekday: 1 },
  ]);
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo', uses24hourClock: false, firstWeekday: 1 }]);
  expect([clock.zone(), locale()]).toEqual(['Asia/Tokyo', { region: 'DE', hour12: true, firstWeekday: 0 }]);
});

test('what the secure store saves can be read while the phone is locked', async () => {
  await boot('ios').load('secure-store').secureStorage.set('key', 'text');
  expect(jest.requireMock('expo-secure-store').setItemAsync).toHaveBeenCalledWith('key', 'text', {
    keychainAccessible: 'after first unlock',
  });
});

test('the daily task and a clock change each refresh the schedule', async () => {
  const phone = boot('android');
  const refresh = jest.fn(async () => {});
  phone.load('background').refreshInBackground(refresh);
  const [name, dailyTask] = jest.requireMock('expo-task-manager').defineTask.mock.calls[0];
  expect(jest.requireMock('expo-background-task').registerTaskAsync).toHaveBeenCalledWith(
    name,
    expect.anything(),
  );
  expect(refresh).not.toHaveBeenCalled();

  await dailyTask();
  await phone.tasks.get('clock-change')()();
  expect(refresh).toHaveBeenCalledTimes(2);
  expect(phone.stream.reviveJavaScript).toHaveBeenCalledTimes(1);
});
