import { alarmChecks, type CheckInput } from '@/domain/access/alarm-checks';
import type { AlarmAccess } from '@/types/access';

const COVERAGE = { through: '2027-04-20', partial: true, failed: false };
const ANDROID: CheckInput = {
  platform: 'android',
  today: '2027-03-01',
  coverage: COVERAGE,
  access: {
    notifications: 'granted',
    exactAlarms: true,
    fullScreen: true,
    silentMode: 'granted',
    alarmVolume: 0.25,
    battery: true,
  },
};
const IPHONE: CheckInput = {
  ...ANDROID,
  platform: 'ios',
  access: { ...ANDROID.access, exactAlarms: null, fullScreen: null, alarmVolume: null, battery: null },
};

const checksWith = (phone: CheckInput, access: Partial<AlarmAccess>) =>
  alarmChecks({ ...phone, access: { ...phone.access, ...access } });

test('each platform gets only the checks that it has, and a healthy phone passes them all', () => {
  expect(alarmChecks(IPHONE).map(({ title }) => title)).toEqual([
    'Notifications are on',
    'Scheduled through Tue, Apr 20',
    'Rings in silent mode',
  ]);
  expect(alarmChecks(ANDROID).map(({ ok, fix }) => ({ ok, fix }))).toEqual(
    Array(7).fill({ ok: true, fix: null }),
  );
});

test.each([
  ['notifications', 'denied', true],
  ['notifications', 'undetermined', true],
  ['exactAlarms', false, true],
  ['alarmVolume', 0, true],
  ['alarmVolume', 0.24, false],
  ['battery', false, false],
  ['fullScreen', false, false],
])('%s at %s is the one problem, with its own fix', (topic, value, blocking) => {
  const problems = checksWith(ANDROID, { [topic]: value }).filter(({ ok }) => !ok);
  expect(problems).toMatchObject([{ topic, blocking, fix: { topic } }]);
});

test('problems come first, the most urgent on top', () => {
  const refused = { ...ANDROID, coverage: { ...COVERAGE, failed: true } };
  const checks = checksWith(refused, { fullScreen: false, battery: false, alarmVolume: 0 });
  expect(checks.map(({ topic }) => topic).slice(0, 4)).toEqual([
    'scheduling',
    'alarmVolume',
    'battery',
    'fullScreen',
  ]);
});

test('silent mode has a fix only where a setting can help', () => {
  expect(checksWith(IPHONE, { silentMode: 'denied' })[0].fix?.label).toBe('Allow critical alerts');
  for (const phone of [IPHONE, ANDROID]) {
    expect(checksWith(phone, { silentMode: 'unsupported' })[0]).toMatchObject({ ok: false, fix: null });
  }
});

test('nothing is called scheduled while the phone will not deliver it, or before it is known', () => {
  for (const checks of [
    checksWith(ANDROID, { notifications: 'denied' }),
    checksWith(ANDROID, { exactAlarms: false }),
    alarmChecks({ ...ANDROID, coverage: null }),
  ]) {
    expect(checks.map(({ topic }) => topic)).not.toContain('scheduling');
  }
});
