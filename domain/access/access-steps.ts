import type { AlarmAccess } from '@/types/access';

import type { AlarmCheck } from './alarm-checks';

/** In the order they are asked for. Motion waits until a Serious Alarm is turned on. */
const REASONS = [
  { topic: 'notifications', title: 'Notifications', detail: 'To ring while the app is closed' },
  { topic: 'exactAlarms', title: 'Exact alarms', detail: 'To ring on the minute' },
  { topic: 'fullScreen', title: 'Full screen', detail: 'To show over the lock screen' },
  { topic: 'silentMode', title: 'Silent mode', detail: 'To sound on a muted phone' },
] as const;

export type StepTopic = (typeof REASONS)[number]['topic'];

export interface AccessStep {
  topic: StepTopic;
  /** "off" was refused, or is something that this phone cannot give. */
  state: 'unasked' | 'allowed' | 'off';
  title: string;
  /** Why it is wanted or, once it is off, what follows from that. */
  detail: string;
  /** The name of the button that asks, where asking can help. */
  ask: string | null;
}

/** What Onboarding asks of this phone. Android cannot tell refused from never asked, hence `asked`. */
export function accessSteps(checks: AlarmCheck[], access: AlarmAccess, asked: StepTopic[]): AccessStep[] {
  return REASONS.flatMap((reason): AccessStep | [] => {
    const { topic } = reason;
    const check = checks.find((other) => other.topic === topic);
    if (!check) return [];
    const ask = check.fix?.label ?? null;
    if (check.ok) return { ...reason, state: 'allowed', ask };
    if (ask && access[topic] !== 'denied' && !asked.includes(topic))
      return { ...reason, state: 'unasked', ask };
    return { topic, state: 'off', title: check.title, detail: check.detail, ask };
  });
}

/** Each is asked once. After a no to notifications the rest would be nagging, since they build on them. */
export function nextStep(steps: AccessStep[]): AccessStep | undefined {
  const refused = steps.some(({ topic, state }) => topic === 'notifications' && state === 'off');
  return refused ? undefined : steps.find(({ state }) => state === 'unasked');
}
