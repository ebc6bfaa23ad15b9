import { saveRule } from '@/domain/edits/rules';

import { boot, EVENT, settle } from './native-side';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 }],
  getLocales: () => [{ regionCode: 'DE' }],
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-sensors', () => ({ Pedometer: { isAvailableAsync: async () => false } }));
jest.mock('expo-task-manager', () => ({ defineTask() {} }));

const MINUTE = 60_000;
const ALARM = Date.parse('2027-03-02T06:30+01:00');
const EVERY_DAY = {
  id: 'daily',
  kind: 'weekday',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  weeks: [],
  time: '06:30',
  serious: false,
  snoozeMinutes: 5,
  snoozeCount: 1,
  enabled: true,
  createdAt: '2027-03-01T00:00:00Z',
};

beforeEach(() => jest.useFakeTimers({ now: ALARM - 480 * MINUTE }));
afterEach(() => jest.clearAllTimers());

/** The real engine on the real adapters, with the app off screen. */
async function closedApp(platform) {
  const phone = boot(platform);
  phone.rn.AppState.currentState = 'background';
  const engine = phone.load('start').startNativeEngine();
  expect(await engine.edit(saveRule(EVERY_DAY))).toEqual({ ok: true });
  await engine.idle();

  const dueBy = (instant) => [...phone.pending].filter(([, { trigger }]) => trigger.timestamp <= instant);
  return Object.assign(phone, {
    nextTrigger: () => Math.min(...dueBy(Infinity).map(([, { trigger }]) => trigger.timestamp)),
    async advanceTo(instant) {
      while (Date.now() < instant) {
        jest.advanceTimersByTime(Math.min(instant, phone.nextTrigger()) - Date.now());
        for (const [id] of dueBy(Date.now())) await phone.fire(id);
        await settle();
      }
    },
    async press(button) {
      phone.emit(EVENT.actionPress, [...phone.displayed.values()][0], button);
      await settle();
    },
  });
}

test.each([
  ['android', 50],
  ['ios', 64],
])('on %s an alarm is snoozed and stopped from its notification', async (platform, limit) => {
  const phone = await closedApp(platform);
  expect([phone.pending.size, phone.nextTrigger()]).toEqual([limit, ALARM]);

  await phone.advanceTo(ALARM + MINUTE);
  await phone.press('snooze');
  expect([phone.displayed.size, phone.nextTrigger()]).toEqual([0, ALARM + 6 * MINUTE]);

  await phone.advanceTo(ALARM + 6 * MINUTE);
  await phone.press('stop');
  expect([phone.displayed.size, phone.nextTrigger()]).toEqual([0, ALARM + 1440 * MINUTE]);
  expect(phone).toMatchObject({ playing: null, service: null });
});

test('on Android an unanswered alarm makes one sound for ten minutes, and then lets go of everything', async () => {
  const phone = await closedApp('android');
  for (let minute = 0; minute < 10; minute++) {
    await phone.advanceTo(ALARM + minute * MINUTE);
    expect(phone.sounding()).toEqual(['player']);
    expect(phone.service).not.toBeNull();
  }
  await phone.advanceTo(ALARM + 10 * MINUTE);
  expect(phone.sounding()).toEqual([]);
  expect(phone).toMatchObject({ service: null, runningServiceTasks: 0 });
});

describe('after the JavaScript runtime restarts during a ring on Android', () => {
  /** Starts a second engine on the same storage, notifications and Kotlin player. */
  async function restartRuntimeDuringRing() {
    const phone = await closedApp('android');
    await phone.advanceTo(ALARM);
    jest.clearAllTimers();
    const engine = phone.load('start').startNativeEngine();
    return { phone, engine };
  }

  test('the ring continues', async () => {
    const { phone } = await restartRuntimeDuringRing();

    await settle();

    expect(phone.sounding()).toEqual(['player']);
  });

  test('Stop silences the player when it is the first event', async () => {
    const { phone, engine } = await restartRuntimeDuringRing();
    const [notificationId] = phone.displayed.keys();

    await engine.onNotification({ id: notificationId, action: 'stop' });

    expect(phone.sounding()).toEqual([]);
  });
});
