import type { NotificationEvent } from '@/services/device';
import { isAlarm } from '@/types/notification';

import { type Delivery } from './state';

type Action = NotificationEvent['action'];

const ACTIONS = new Map<string, Action>([
  ['', 'press'],
  ['default', 'press'],
  ['press', 'press'],
  ['open', 'press'],
  ['snooze', 'snooze'],
  ['stop', 'stop'],
  ['walk', 'walk'],
  ['start', 'walk'],
  ['startwalking', 'walk'],
  ['dismiss', 'dismissed'],
  ['dismissed', 'dismissed'],
]);

/** Takes an action's id or its button's title, in any case. */
export function parseAction(text?: string | null): Action {
  const action = ACTIONS.get((text ?? '').toLowerCase().replace(/[\s_-]/g, ''));
  if (!action) throw new Error(`"${text}" is not an action. Use snooze, stop, walk, dismiss or none.`);
  return action;
}

export function buttonTitles(delivery: Delivery): string[] {
  if (!isAlarm(delivery)) return [];
  if (delivery.serious) return ['Start walking'];
  return delivery.canSnooze ? ['Snooze', 'Stop'] : ['Stop'];
}
