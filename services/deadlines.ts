import { SECOND } from '@/domain/time/dates';

import type { Clock, Device } from './device';

/** Long enough for an old phone that has just started up. */
export const CALL_DEADLINE = 10 * SECOND;

export function byDeadline<Result>(clock: Clock, answer: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(CALL_DEADLINE, () => reject(new Error('The phone did not answer.')));
    answer.finally(cancel).then(resolve, reject);
  });
}

/** The engine has one queue, so a call that never answered would hold up every alarm and every Stop behind it. */
export function withDeadlines(device: Device): Device {
  function bound<Name extends string, Part extends Record<Name, (...args: never[]) => Promise<unknown>>>(
    part: Part,
    ...names: Name[]
  ): Part {
    const calls = names.map((name) => [
      name,
      (...args: never[]) => byDeadline(device.clock, part[name](...args)),
    ]);
    return { ...part, ...Object.fromEntries(calls) };
  }

  return {
    ...device,
    storage: bound(device.storage, 'get', 'set', 'remove'),
    secureStorage: bound(device.secureStorage, 'get', 'set'),
    notifier: bound(device.notifier, 'schedule', 'show', 'cancel', 'dismiss', 'pendingIds', 'displayedIds'),
    access: bound(device.access, 'read'),
    motion: bound(device.motion, 'read', 'stepsBetween'),
    speaker: bound(device.speaker, 'ring', 'silence'),
  };
}
