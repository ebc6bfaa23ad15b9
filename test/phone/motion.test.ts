import { minute, probePhone } from './probe';

test.each([
  ['ios', [10, 15, 35, 36]],
  ['android', [10, 15, 15, 16]],
] as const)('%s reports running totals, and pauses off screen', async (platform, expected) => {
  const { phone, device } = await probePhone(platform);
  const totals: number[] = [];
  await phone.walk(99);
  device().motion.watchSteps((total) => totals.push(total));
  await phone.walk(10);
  await phone.walk(5);
  await phone.background();
  await phone.walk(20);
  await phone.open();
  await phone.walk(1);
  expect(totals).toEqual(expected);
});

test.each([
  ['ios', 30],
  ['android', null],
] as const)('%s recalls %s steps from while the app was dead', async (platform, steps) => {
  const { phone, device } = await probePhone(platform);
  await phone.walk(99);
  device().motion.watchSteps(() => {});
  await phone.kill();
  await phone.walk(30);
  await phone.open();
  expect(await device().motion.stepsBetween(minute(0), minute(0))).toBe(steps);
});

test('with a stuck pedometer, walking moves only the accelerometer', async () => {
  const { phone, device } = await probePhone('ios');
  const onTotal = jest.fn();
  const samples: number[] = [];
  await phone.setPedometer('stuck');
  device().motion.watchSteps(onTotal);
  device().motion.watchAcceleration((g) => samples.push(g));
  await phone.walk(60);
  expect(await device().motion.read()).toBe('granted');
  expect(onTotal).not.toHaveBeenCalled();
  expect(samples.filter((g) => Math.abs(g - 1) > 0.3)).toHaveLength(150);
});

test('an absent pedometer is unavailable, whatever the permission', async () => {
  const { phone, device } = await probePhone('android');
  await phone.setPedometer('absent');
  expect(await device().motion.request()).toBe('unavailable');
});
