import { createPhone } from '@/dev/phone/phone';
import type { Delivery, Trigger } from '@/dev/phone/state';
import { createEngine } from '@/services/engine';
import type { EngineState } from '@/services/engine-state';

import type { Sound } from './model/model';
import type { Cause } from './tally';

export function soundOf({ id, kind, at, serious }: Trigger | Delivery): Sound {
  return { id: kind === 'reminder' ? id : id.slice(0, id.indexOf('|')), kind, at, serious };
}

export const describeSound = ({ id, kind, at, serious }: Sound) =>
  `${serious ? 'Serious ' : ''}${kind} of ${id} at ${new Date(at).toISOString()}`;

/** What came of one step. */
export type Seen = ReturnType<Observer['look']>;

/** The real engine on a simulated phone, watched from outside. */
export class Observer {
  private screens: EngineState[] = [];
  private counted = { looks: 0, deliveries: 0, overflows: 0, storeRequests: 0 };
  private wasCalm = true;

  readonly phone = createPhone({
    createEngine: (device) => {
      const engine = createEngine(device);
      engine.store.subscribe((state, before) => state.data !== before.data && this.screens.push(state));
      return engine;
    },
  });

  look() {
    const { state, faults, calls, notifications, store } = this.phone.system;
    const { now, zone, app, playing } = this.phone.status();
    const screens = this.screens.splice(0);
    const struck = faults.struck.splice(0);
    const inStorage = struck.filter(({ call }) => /storage/i.test(call));
    const killed = struck.some((fault) => fault.killed);
    const trouble: Cause | null = killed
      ? 'killed'
      : inStorage.length
        ? 'storage'
        : struck.length
          ? 'refused'
          : null;

    const before = this.counted;
    const looks = calls['notifier.pendingIds'] ?? 0;
    const storeRequests = calls['billing.getEntitlement'] ?? 0;
    this.counted = {
      looks,
      deliveries: state.deliveries.length,
      overflows: notifications.overflows,
      storeRequests,
    };

    // After trouble the app is held to account again once it has had a fresh look at the phone.
    const calm = screens.length > 0 && !trouble && (this.wasCalm || looks > before.looks);
    if (screens.length > 0 || trouble) this.wasCalm = calm;

    return {
      now,
      zone,
      onScreen: app === 'foreground',
      playing: playing !== null,
      allowed: state.permissions.notifications === 'granted',
      exact: state.platform === 'ios' || state.permissions.exactAlarms === 'granted',
      /** What the app had to show after each of its passes. */
      screens,
      struck,
      trouble,
      /** The app ran to the end with nothing in its way, so it has no excuse. */
      calm,
      /** What the app was doing may or may not be on disk. */
      unsaved: inStorage.length > 0 || (killed && screens.length === 0),
      delivered: state.deliveries.slice(before.deliveries).map(soundOf),
      held: state.pending.filter(({ armed }) => armed).map(soundOf),
      spareSlots: notifications.limit - state.pending.length,
      /** A trigger that is overdue and still listed takes the last slot for a minute. */
      arriving: state.pending.some(({ at }) => at <= now),
      overflowed: notifications.overflows > before.overflows,
      storePremium: store.entitlement().premium,
      storeResponded: storeRequests > before.storeRequests && store.state.getState().online,
    };
  }
}
