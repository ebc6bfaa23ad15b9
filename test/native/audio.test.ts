import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

import { createAudioSpeaker } from '@/services/native/audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { bundle: 'file:///Sunfetch.app', join: (...parts) => parts.join('/') },
}));

const BUGLE = { soundId: 'bugle', vibrate: false };
let players, speaker, vibrating;
const playing = () => players.filter((player) => player.playing).map(({ source }) => source);

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Vibration, 'vibrate').mockImplementation((_, repeat) => (vibrating = repeat));
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => (vibrating = false));
  createAudioPlayer.mockImplementation((source) => {
    const player = {
      source,
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
      remove() {},
      release: jest.fn(),
    };
    players.push(player);
    return player;
  });
  players = [];
  speaker = createAudioSpeaker();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('a ring loops the bundled file in silent mode and rises to full volume', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await speaker.ring(BUGLE);
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(players).toMatchObject([
    { source: 'file:///Sunfetch.app/bugle.wav', playing: true, loop: true, volume: 0.25 },
  ]);
  expect(vibrating).toBe(false);
  jest.advanceTimersByTime(60_000);
  expect(players[0].volume).toBe(1);
});

test('silence ends the sound, the vibration and the rise, and frees the player once', async () => {
  await speaker.ring({ ...BUGLE, vibrate: true });
  expect(vibrating).toBe(true);
  await speaker.silence();
  await speaker.silence();
  expect([playing(), vibrating, jest.getTimerCount()]).toEqual([[], false, 0]);
  expect(players[0].release).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s a ring goes on once the phone is locked: %s', async (platform, goesOn) => {
  jest.replaceProperty(Platform, 'OS', platform);
  speaker = createAudioSpeaker();
  await speaker.ring(BUGLE);
  expect(speaker.worksInBackground).toBe(goesOn);
  expect(setAudioModeAsync.mock.lastCall[0].shouldPlayInBackground).toBe(goesOn);
});

test('a ring that a call has paused sounds again as soon as the phone allows', async () => {
  await speaker.ring(BUGLE);
  const [player] = players;
  player.pause();
  const call = jest.spyOn(player, 'play').mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(playing()).toEqual([]);

  call.mockRestore();
  await jest.advanceTimersByTimeAsync(1000);
  expect(playing()).toEqual(['bugle']);
});

test('a ring silenced while it starts never sounds', async () => {
  await Promise.all([speaker.ring(BUGLE), speaker.silence()]);
  expect(playing()).toEqual([]);
});

test('a ring replaces a preview and an earlier ring', async () => {
  await speaker.ring({ ...BUGLE, soundId: 'sunrise' });
  speaker.preview('marimba');
  await speaker.ring(BUGLE);
  expect(playing()).toEqual(['bugle']);
});

test('a preview ends by itself, and ending it never silences a ring', async () => {
  const end = speaker.preview('marimba');
  await jest.advanceTimersByTimeAsync(1000);
  expect(playing()).toEqual(['marimba']);
  await jest.advanceTimersByTimeAsync(5000);
  expect(playing()).toEqual([]);

  await speaker.ring(BUGLE);
  end();
  expect(playing()).toEqual(['bugle']);
});
