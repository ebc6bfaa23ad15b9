import { accessSteps, nextStep, type StepTopic } from '@/domain/access/access-steps';
import { alarmChecks } from '@/domain/access/alarm-checks';
import type { AlarmAccess } from '@/types/access';

const FRESH: Record<'ios' | 'android', AlarmAccess> = {
  ios: {
    notifications: 'undetermined',
    silentMode: 'undetermined',
    exactAlarms: null,
    fullScreen: null,
    alarmVolume: null,
    battery: null,
  },
  android: {
    notifications: 'undetermined',
    silentMode: 'granted',
    exactAlarms: false,
    fullScreen: false,
    alarmVolume: 0,
    battery: false,
  },
};

test.each<[keyof typeof FRESH, Partial<AlarmAccess>, StepTopic[], StepTopic | undefined]>([
  ['ios', {}, [], 'notifications'],
  ['ios', { notifications: 'granted' }, ['notifications'], 'silentMode'],
  // iOS puts both questions in one go.
  ['ios', { notifications: 'granted', silentMode: 'denied' }, ['notifications'], undefined],
  ['ios', { notifications: 'granted', silentMode: 'unsupported' }, [], undefined],
  ['ios', { notifications: 'denied' }, [], undefined],
  ['android', {}, [], 'notifications'],
  ['android', {}, ['notifications'], undefined],
  ['android', { notifications: 'granted' }, [], 'exactAlarms'],
  ['android', { notifications: 'granted' }, ['exactAlarms'], 'fullScreen'],
  ['android', { notifications: 'granted' }, ['exactAlarms', 'fullScreen'], undefined],
])('%s with %j, having asked for %j, next asks for %s', (platform, answers, asked, expected) => {
  const access = { ...FRESH[platform], ...answers };
  const checks = alarmChecks({ platform, access, coverage: null, today: '2027-03-01' });
  expect(nextStep(accessSteps(checks, access, asked))?.topic).toBe(expected);
});
