import { SOUND_IDS } from '@/constants/sounds';

import { boot, EVENT, planned, settle, SOUND } from './native-side';

const ALARM_KINDS = ['ring', 'followUp', 'snooze', 'repeat'];
const ALARM_TYPE = { inexactWhileIdle: 1, exactWhileIdle: 3, alarmClock: 4 };
const BUTTONS = [
  [{ canSnooze: true }, ['Snooze', 'Stop']],
  [{ canSnooze: false }, ['Stop']],
  [{ canSnooze: true, serious: true }, ['Start walking']],
];

async function scheduled(phone, fields, sound = SOUND) {
  const notification = planned(fields);
  await phone.notifier.schedule(notification, sound);
  return phone.pending.get(notification.id);
}

function everyNotification() {
  const both = [false, true];
  const sounds = SOUND_IDS.flatMap((soundId) => both.map((vibrate) => ({ soundId, vibrate })));
  return [...ALARM_KINDS, 'reminder', 'notice']
    .flatMap((kind) => both.flatMap((serious) => both.map((canSnooze) => ({ kind, serious, canSnooze }))))
    .flatMap((fields) => ['6:30', ''].map((body) => ({ ...fields, body })))
    .flatMap((fields) => sounds.map((sound) => ({ fields, sound })))
    .map(({ fields, sound }, index) => [planned({ ...fields, id: `a~b|${fields.kind}|${index}` }), sound]);
}

describe.each([
  ['android', { kotlin: true }],
  ['android', { kotlin: false }],
  ['ios', {}],
])('on %s %j', (platform, build) => {
  test.each([0, 1])("everything passes notifee's validators with special access at %i", async (granted) => {
    const phone = boot(platform, build);
    phone.settings.android.alarm = phone.settings.ios.criticalAlert = granted;
    const all = everyNotification();
    for (const [notification, sound] of all) {
      await phone.notifier.schedule(notification, sound);
      await phone.notifier.show(notification, sound);
    }

    const ids = all.map(([{ id }]) => id);
    expect(await phone.notifier.pendingIds()).toEqual(ids);
    expect(await phone.notifier.displayedIds()).toEqual(ids);
    const registered = [...phone.channels.keys(), ...phone.categories.map(({ id }) => id)];
    const named = [...phone.displayed.values()].flatMap(
      ({ android, ios }) => android?.channelId ?? ios.categoryId ?? [],
    );
    expect(registered).toEqual(expect.arrayContaining(named));
  });

  test('a trigger is for the planned second, never early, and one in the past rejects', async () => {
    const phone = boot(platform, build);
    const at = Math.round(Date.now() / 1000) * 1000 + 86_400_000;
    expect((await scheduled(phone, { at })).trigger.timestamp).toBe(at);
    expect((await scheduled(phone, { at: at + 1 })).trigger.timestamp).toBe(at + 1000);
    await expect(scheduled(phone, { at: Date.now() - 1000 })).rejects.toThrow('future');
  });

  test('cancel and dismiss each remove only their own', async () => {
    const { notifier } = boot(platform, build);
    for (const id of ['a', 'b']) {
      await notifier.schedule(planned({ id }), SOUND);
      await notifier.show(planned({ id }), SOUND);
    }
    await notifier.cancel('a');
    await notifier.dismiss('b');
    expect(await notifier.pendingIds()).toEqual(['b']);
    expect(await notifier.displayedIds()).toEqual(['a']);
  });

  test.each([false, true])('events reach the engine with foreground %s', async (foreground) => {
    const phone = boot(platform, build);
    const { notification } = await scheduled(phone, {});
    for (const [type, button] of [
      [EVENT.triggerCreated],
      [EVENT.delivered],
      [EVENT.press, 'default'],
      [EVENT.actionPress, 'snooze'],
      [EVENT.actionPress, 'stop'],
      [EVENT.actionPress, 'walk'],
      [EVENT.actionPress, 'toString'],
      [EVENT.dismissed],
    ]) {
      phone.emit(type, notification, button, { foreground });
    }
    phone.emit(EVENT.press, undefined, 'default', { foreground });
    await settle();

    const actions = ['delivered', 'press', 'snooze', 'stop', 'walk', 'press', 'dismissed'];
    expect(phone.listener.mock.calls.flat()).toEqual(
      actions.map((action) => ({ id: notification.id, action })),
    );
  });
});

describe('Android', () => {
  test.each(ALARM_KINDS)('a %s is a full-screen alarm clock that loops on the alarm stream', async (kind) => {
    const phone = boot('android');
    const { notification, trigger } = await scheduled(phone, { kind });
    expect(trigger.alarmManager.type).toBe(ALARM_TYPE.alarmClock);
    expect(notification.android).toMatchObject({
      category: 'alarm',
      loopSound: true,
      autoCancel: false,
      fullScreenAction: { launchActivity: 'default' },
      asForegroundService: kind === 'ring' || kind === 'snooze',
    });
    expect(phone.channels.get(notification.android.channelId)).toMatchObject({
      usage: 'alarm',
      sound: 'marimba',
      vibration: true,
    });
  });

  test('a new sound or vibration setting gets its own channel', async () => {
    const phone = boot('android');
    await scheduled(phone, {});
    for (const soundId of ['marimba', 'bugle']) {
      const { notification } = await scheduled(phone, {}, { soundId, vibrate: false });
      expect(phone.channels.get(notification.android.channelId)).toMatchObject({
        sound: soundId,
        vibration: false,
      });
    }
  });

  test("a reminder is on time, but is not the phone's next alarm", async () => {
    const { notification, trigger } = await scheduled(boot('android'), { kind: 'reminder', serious: true });
    expect(trigger.alarmManager.type).toBe(ALARM_TYPE.exactWhileIdle);
    expect(notification.android).toMatchObject({ loopSound: false, autoCancel: true });
    for (const key of ['actions', 'category', 'fullScreenAction'])
      expect(notification.android).not.toHaveProperty(key);
  });

  test('without exact alarms a ring is still armed, and asks for no service', async () => {
    const phone = boot('android');
    phone.settings.android.alarm = 0;
    const { notification, trigger } = await scheduled(phone, {});
    expect(trigger.alarmManager.type).toBe(ALARM_TYPE.inexactWhileIdle);
    expect(notification.android.asForegroundService).toBe(false);
  });

  test.each(BUTTONS)('%j has the buttons %j, and only walking opens the app', async (fields, titles) => {
    const { actions } = (await scheduled(boot('android'), fields)).notification.android;
    expect(actions.map(({ title, pressAction }) => [title, 'launchActivity' in pressAction])).toEqual(
      titles.map((title) => [title, title === 'Start walking']),
    );
  });

  test("a user's label stays text", async () => {
    const label = '<b>Gym</b> &amp; swim';
    const text = '&lt;b&gt;Gym&lt;/b&gt; &amp;amp; swim';
    const { notification } = await scheduled(boot('android'), { title: label, body: label });
    expect(notification).toMatchObject({ title: text, body: text, android: { style: { text } } });
  });
});

describe('iOS', () => {
  test('an alarm is time-sensitive, and critical once that is granted', async () => {
    const phone = boot('ios');
    const { ios } = (await scheduled(phone, {})).notification;
    expect(ios).toMatchObject({ sound: 'marimba.wav', interruptionLevel: 'timeSensitive' });
    expect(ios.critical).toBeUndefined();

    phone.settings.ios.criticalAlert = 1;
    expect((await scheduled(phone, {})).notification.ios).toMatchObject({
      sound: 'marimba.wav',
      interruptionLevel: 'critical',
      critical: true,
    });
    expect((await scheduled(phone, { kind: 'reminder' })).notification.ios.critical).toBeUndefined();
  });

  test('with the app open an alarm still sounds, since media volume may be zero, but shows no banner', async () => {
    const phone = boot('ios');
    const whenOpen = async (kind) =>
      (await scheduled(phone, { kind })).notification.ios.foregroundPresentationOptions;
    expect(await whenOpen('followUp')).toMatchObject({ sound: true, banner: false });
    expect(await whenOpen('reminder')).toMatchObject({ sound: true, banner: true });
  });

  test.each(BUTTONS)('%j has the buttons %j, which open the app', async (fields, titles) => {
    const phone = boot('ios');
    const { categoryId } = (await scheduled(phone, fields)).notification.ios;
    const { actions } = phone.categories.find(({ id }) => id === categoryId);
    expect(actions).toMatchObject(titles.map((title) => ({ title, foreground: true })));
  });

  test("a user's label is not escaped", async () => {
    expect((await scheduled(boot('ios'), { title: 'A & <B>' })).notification.title).toBe('A & <B>');
  });
});
