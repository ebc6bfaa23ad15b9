import { Accelerometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { motion } from '@/services/native/sensors';

afterEach(() => jest.restoreAllMocks());

function feed(sensor, method, events) {
  const remove = jest.fn();
  jest.spyOn(sensor, method).mockImplementation((listener) => {
    events.forEach((event) => listener(event));
    return { remove };
  });
  return remove;
}

jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener() {}, setUpdateInterval() {} },
  Pedometer: {
    isAvailableAsync() {},
    getPermissionsAsync() {},
    requestPermissionsAsync() {},
    getStepCountAsync() {},
    watchStepCount() {},
  },
}));

test.each([
  ['android', [0, 3, 50]],
  ['ios', [1, 4, 51]],
])('on %s the readings 1, 4 and 51 are the totals %j', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const remove = feed(Pedometer, 'watchStepCount', [{ steps: 1 }, { steps: 4 }, { steps: 51 }]);
  const totals = [];
  const stop = motion.watchSteps((total) => totals.push(total));
  expect(totals).toEqual(expected);
  stop();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('reading never prompts, and nor does a phone without a pedometer', async () => {
  const available = jest.spyOn(Pedometer, 'isAvailableAsync').mockResolvedValue(false);
  jest.spyOn(Pedometer, 'getPermissionsAsync').mockResolvedValue({ status: 'undetermined' });
  const prompt = jest.spyOn(Pedometer, 'requestPermissionsAsync').mockResolvedValue({ status: 'denied' });

  expect([await motion.read(), await motion.request()]).toEqual(['unavailable', 'unavailable']);
  available.mockResolvedValue(true);
  expect(await motion.read()).toBe('undetermined');
  expect(prompt).not.toHaveBeenCalled();
  expect(await motion.request()).toBe('denied');
});

test('only iOS has a record of past steps', async () => {
  const query = jest.spyOn(Pedometer, 'getStepCountAsync').mockResolvedValue({ steps: 42 });
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await motion.stepsBetween(1000, 2000)).toBe(42);
  expect(await motion.stepsBetween(2000, 1000)).toBe(0);
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await motion.stepsBetween(1000, 2000)).toBeNull();
  expect(query.mock.calls).toEqual([[new Date(1000), new Date(2000)]]);
});

test('acceleration is its size, whichever way the phone is held', () => {
  feed(Accelerometer, 'addListener', [
    { x: 0, y: 0, z: -1 },
    { x: 1, y: -2, z: 2 },
  ]);
  const samples = [];
  motion.watchAcceleration((g) => samples.push(g));
  expect(samples).toEqual([1, 3]);
});
