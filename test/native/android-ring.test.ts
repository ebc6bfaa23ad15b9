import { boot, EVENT, planned, settle, SOUND } from './native-side';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function android(build) {
  const phone = boot('android', build);
  return Object.assign(phone, {
    speaker: phone.load('alarm-speaker').createAlarmSpeaker(phone.stream),
    async deliver(id, fields) {
      await phone.notifier.schedule(planned({ id, ...fields }), SOUND);
      await phone.fire(id);
    },
  });
}

async function ringing(fields) {
  const phone = android();
  await phone.deliver('first', fields);
  await phone.speaker.ring(SOUND);
  await settle();
  return phone;
}

test('a ring sounds by itself until the player takes over, and then only the player sounds', async () => {
  const phone = android();
  await phone.deliver('first', { title: 'A & B' });
  expect(phone.sounding()).toEqual(['first']);

  phone.listener.mockClear();
  await phone.speaker.ring(SOUND);
  await settle();
  expect(phone.sounding()).toEqual(['player']);
  expect(phone.service).toBe('first');
  expect(phone.displayed.get('first')).toMatchObject({
    title: 'A &amp; B',
    android: { actions: [{ title: 'Snooze' }, { title: 'Stop' }] },
  });
  expect(phone.listener).not.toHaveBeenCalled();
});

test('a ring goes on sounding when the player fails', async () => {
  const phone = android();
  await phone.deliver('first');
  phone.stream.ring.mockRejectedValue(new Error('No audio'));
  await expect(phone.speaker.ring(SOUND)).rejects.toThrow('No audio');
  expect(phone.sounding()).toEqual(['first']);
});

test('a ring sounds in a build without the Kotlin module', async () => {
  const phone = android({ kotlin: false });
  await phone.deliver('first');
  expect(phone.sounding()).toEqual(['first']);
  await phone.notifier.dismiss('first');
  expect(phone.sounding()).toEqual([]);
});

test('a follow-up is quiet beside the player, and sounds once the player has stopped by itself', async () => {
  const phone = await ringing();
  await phone.deliver('second', { kind: 'followUp' });
  expect(phone.sounding()).toEqual(['player']);

  phone.playing = null;
  await phone.deliver('third', { kind: 'followUp' });
  expect(phone.sounding()).toEqual(['third']);
});

test.each([
  ['silence', 'first', 'second'],
  ['first', 'second', 'silence'],
  ['second', 'first', 'silence'],
])('nothing is left after %s, %s, %s', async (...steps) => {
  const phone = await ringing();
  await phone.deliver('second', { kind: 'followUp' });
  for (const step of steps)
    await (step === 'silence' ? phone.speaker.silence() : phone.notifier.dismiss(step));
  await settle();

  expect(phone).toMatchObject({ service: null, runningServiceTasks: 0, playing: null });
  expect(await phone.notifier.displayedIds()).toEqual([]);
  expect(phone.stream.updateLockScreen).toHaveBeenCalledTimes(2);
});

test('a ring dismissed while the player starts does not come back', async () => {
  const phone = android();
  await phone.deliver('first');
  await Promise.all([phone.speaker.ring(SOUND), phone.notifier.dismiss('first')]);
  await settle();
  expect(await phone.notifier.displayedIds()).toEqual([]);
});

test('an overlapping ring shows, makes no second sound, and inherits the service', async () => {
  const phone = await ringing();
  await phone.deliver('second');
  expect(await phone.notifier.displayedIds()).toEqual(['first', 'second']);
  expect(phone.sounding()).toEqual(['player']);

  await phone.notifier.dismiss('first');
  await settle();
  expect(phone.service).toBe('second');
  expect(phone.sounding()).toEqual(['player']);
});

test('where Android refuses a new service, the remaining ring sounds by itself again', async () => {
  const phone = await ringing();
  await phone.deliver('second');
  phone.refusesService = true;
  await phone.notifier.dismiss('first');
  await settle();
  expect(phone.sounding()).toContain('second');
});

test('a ring is heard when a stale one took the service after a reboot', async () => {
  const phone = android();
  await phone.deliver('stale');
  await phone.deliver('due');
  await phone.notifier.dismiss('stale');
  expect(phone.sounding()).toEqual(['due']);
});

test("a Mission's repeat takes the service when the player starts", async () => {
  const phone = await ringing({ kind: 'repeat', serious: true });
  expect(phone.service).toBe('first');
  expect(phone.sounding()).toEqual(['player']);
});

test('with notifications off the service can still be found and stopped', async () => {
  const phone = android();
  phone.settings.authorizationStatus = 0;
  await phone.deliver('first');
  expect(await phone.notifier.displayedIds()).toEqual(['first']);
  await phone.notifier.dismiss('first');
  expect(phone.service).toBeNull();
});

test.each([
  [true, ['first']],
  [false, []],
])('a swipe with the player sounding %s leaves %j', async (sounding, left) => {
  const phone = await ringing();
  if (!sounding) await phone.speaker.silence();
  const notification = phone.displayed.get('first');
  phone.displayed.delete('first');
  await phone.emit(EVENT.dismissed, notification);
  expect([...phone.displayed.keys()]).toEqual(left);
});

test('the player vibrates only when asked, and outlasts an unanswered ring', async () => {
  const { speaker, stream } = android();
  await speaker.ring({ soundId: 'bugle', vibrate: true });
  await speaker.ring({ soundId: 'bugle', vibrate: false });
  expect(stream.ring.mock.calls).toEqual([
    ['bugle', expect.any(Array), 15_000, 11 * 60_000],
    ['bugle', null, 15_000, 11 * 60_000],
  ]);
});

test("the player's time-out is put off for as long as the engine wants the ring", async () => {
  const { speaker, stream } = await ringing();
  stream.prolong.mockClear();
  jest.advanceTimersByTime(30 * 60_000);
  expect(stream.prolong).toHaveBeenCalledTimes(30);
  await speaker.silence();
  expect(jest.getTimerCount()).toBe(0);
});

test('a player that fails during a ring is restarted within a minute', async () => {
  const phone = await ringing();
  phone.playing = null;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.playing).toBe(SOUND.soundId);
});

test('a player that is silenced during a heartbeat is not restarted', async () => {
  const phone = await ringing();
  phone.playing = null;

  // The synchronous variant returns while the heartbeat still awaits `prolong`.
  jest.advanceTimersByTime(60_000);
  await phone.speaker.silence();
  await settle();

  expect(phone.playing).toBeNull();
});

test('ending a preview ends neither a ring nor a later preview', async () => {
  const phone = await ringing();
  const endFirst = phone.speaker.preview('sunrise');
  const endSecond = phone.speaker.preview('bugle');
  endFirst();
  expect(phone.stream.endPreview).not.toHaveBeenCalled();
  endSecond();
  expect(phone.stream.endPreview).toHaveBeenCalledTimes(1);
  expect(phone.sounding()).toEqual(['player']);
});
