import type { AlarmAccess } from '@/types/access';
import type { LocalDate } from '@/types/fields';

import { sortedBy } from '../lists';
import { formatShortDate } from '../time/format';
import { canDeliver } from './can-deliver';

export type CheckTopic = keyof AlarmAccess | 'scheduling';

export interface CheckFix {
  /** The button's name. */
  label: string;
  /** The access to ask for, or "scheduling" to hand the alarms to the phone again. */
  topic: CheckTopic;
}

export interface AlarmCheck {
  topic: CheckTopic;
  ok: boolean;
  /** Whether the problem stops alarms outright. The others stop them only sometimes. */
  blocking: boolean;
  /** Stands alone, so it can head a warning. */
  title: string;
  detail: string;
  /** Null where all is well, or where no setting can help. */
  fix: CheckFix | null;
}

export interface CheckInput {
  platform: 'ios' | 'android';
  access: AlarmAccess;
  /** Null until the phone's schedule has been checked. */
  coverage: { through: LocalDate; partial: boolean; failed: boolean } | null;
  today: LocalDate;
}

/** Below this share of the full volume, a sleeper may not hear it. */
const LOW_VOLUME = 0.25;

function fine(topic: CheckTopic, title: string, detail: string): AlarmCheck {
  return { topic, ok: true, blocking: false, title, detail, fix: null };
}

function risk(topic: CheckTopic, title: string, detail: string, label?: string): AlarmCheck {
  return { topic, ok: false, blocking: false, title, detail, fix: label ? { label, topic } : null };
}

function blocker(topic: CheckTopic, title: string, detail: string, label: string): AlarmCheck {
  return { ...risk(topic, title, detail, label), blocking: true };
}

function notifications({ access }: CheckInput): AlarmCheck {
  return access.notifications === 'granted'
    ? fine('notifications', 'Notifications are on', 'Alarms ring while Sunfetch is closed.')
    : blocker(
        'notifications',
        'Notifications are off',
        'Alarms ring only while Sunfetch is open.',
        'Allow notifications',
      );
}

function exactAlarms({ access }: CheckInput): AlarmCheck | null {
  if (access.exactAlarms === null) return null;
  return access.exactAlarms
    ? fine('exactAlarms', 'Exact alarms are allowed', 'Alarms ring on the minute.')
    : blocker(
        'exactAlarms',
        'Exact alarms are off',
        'Until you allow “Alarms & reminders”, alarms ring only while Sunfetch is open.',
        'Allow exact alarms',
      );
}

function scheduling({ coverage, access, today }: CheckInput): AlarmCheck | null {
  if (!coverage || !canDeliver(access)) return null;
  if (coverage.failed) {
    const detail = 'Your phone refused some changes, so it may not ring as the calendar shows.';
    return blocker('scheduling', "Some alarms aren't scheduled", detail, 'Schedule again');
  }
  return fine(
    'scheduling',
    `Scheduled through ${formatShortDate(coverage.through, today)}`,
    coverage.partial
      ? 'Opening Sunfetch moves this date on. You get a reminder before it runs out.'
      : 'Your phone holds every alarm until then.',
  );
}

function alarmVolume({ access: { alarmVolume: volume } }: CheckInput): AlarmCheck | null {
  if (volume === null) return null;
  const label = 'Turn up the volume';
  if (volume === 0) return blocker('alarmVolume', 'Alarm volume is off', 'Alarms make no sound.', label);
  const level = `It is at ${Math.round(volume * 100)}%`;
  return volume < LOW_VOLUME
    ? risk('alarmVolume', 'Alarm volume is low', `${level}, which may not wake you.`, label)
    : fine('alarmVolume', 'Alarm volume is up', `${level}.`);
}

function silentMode({ access, platform }: CheckInput): AlarmCheck {
  if (access.silentMode === 'granted') {
    return fine('silentMode', 'Rings in silent mode', "Muting your phone doesn't mute your alarms.");
  }
  const title = 'Silent mode mutes alarms';
  const advice = 'keep the ringer on at night, or leave Sunfetch open on the screen.';
  return platform === 'ios' && access.silentMode !== 'unsupported'
    ? risk('silentMode', title, `Until you allow critical alerts, ${advice}`, 'Allow critical alerts')
    : risk('silentMode', title, `To be woken, ${advice}`);
}

function battery({ access }: CheckInput): AlarmCheck | null {
  if (access.battery === null) return null;
  return access.battery
    ? fine('battery', 'No battery limits', 'Battery saving leaves Sunfetch alone.')
    : risk(
        'battery',
        'Battery saving may stop alarms',
        'Your phone may shut Sunfetch down overnight.',
        'Open battery settings',
      );
}

function fullScreen({ access }: CheckInput): AlarmCheck | null {
  if (access.fullScreen === null) return null;
  return access.fullScreen
    ? fine('fullScreen', 'Full-screen alarms are on', 'Alarms show over the lock screen.')
    : risk(
        'fullScreen',
        'Full-screen alarms are off',
        'Alarms ring, but show only as a notification.',
        'Allow full screen',
      );
}

const BY_URGENCY = [notifications, exactAlarms, scheduling, alarmVolume, silentMode, battery, fullScreen];

/** Everything that decides whether alarms are heard on this phone: problems first, the most urgent on top. */
export function alarmChecks(input: CheckInput): AlarmCheck[] {
  const checks = BY_URGENCY.flatMap((check) => check(input) ?? []);
  return sortedBy(checks, ({ ok, blocking }) => Number(ok) - Number(blocking));
}
