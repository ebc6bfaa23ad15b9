import type { StoreApi } from 'zustand/vanilla';

import { type Edit, type Refusal, tryEdit } from '@/domain/edits/edit';
import { recordSteps, type RingAction, snoozeRing, startWalking, stopRing } from '@/domain/rings/actions';
import { readNotificationId } from '@/domain/rings/ids';
import { isSerious } from '@/domain/rings/mission';
import type { AccessTopic } from '@/types/access';

import { succeeds } from './attempt';
import { byDeadline, withDeadlines } from './deadlines';
import type { Device, NotificationEvent } from './device';
import { createEngineLoop, type Turn } from './engine-loop';
import type { EngineState } from './engine-state';
import { createPurchases, type Purchases } from './purchases';
import { createStepCounter } from './step-counter';

export type EditResult = { ok: true } | Refusal;

/** The app without its screens. It alone owns storage, permissions and the entitlement. */
export interface Engine {
  store: StoreApi<EngineState>;
  device: Device;
  /** Null where the entry point handed in no billing. */
  purchases: Purchases | null;
  /** The app has been opened. Resolves when the first screen can show. */
  start(): Promise<void>;
  /** A fresh look at storage, the phone and the store. Resolves when the phone is in step. */
  refresh(): Promise<void>;
  onNotification(event: NotificationEvent): Promise<void>;
  edit(edit: Edit): Promise<EditResult>;
  act(action: RingAction): Promise<void>;
  /** Asks for motion access first, where that has not happened yet. */
  startWalking(): Promise<void>;
  /** Leaves the "Mission complete" screen. */
  closeMission(): void;
  requestAccess(topic: AccessTopic): Promise<void>;
  idle(): Promise<void>;
}

const NOT_READ =
  "Sunfetch can't read your saved alarms, so it did not save over them. Try again in a moment.";
const NOT_SAVED = "That wasn't saved. Check that your phone has free space, then try again.";

async function saveEdit(edit: Edit, { snapshot, collections }: Turn): Promise<EditResult> {
  const outcome = tryEdit(edit, snapshot);
  if (!outcome.ok) return outcome;
  if (collections.unreadable.some((name) => name in outcome.changes))
    return { ok: false, reason: 'storage', message: NOT_READ };
  // The settled mark is saved first, so that after a kill the new rule is not held against the past.
  await collections.flush();
  return (await collections.commit(outcome.changes))
    ? { ok: true }
    : { ok: false, reason: 'storage', message: NOT_SAVED };
}

function applyAction(action: RingAction, { snapshot, moment, collections, extraState }: Turn): void {
  collections.record(action(collections.data, moment, snapshot.outlook));
  const last = collections.data.history.at(-1);
  if (last?.end?.outcome === 'walked' && isSerious(last) && !snapshot.outlook.finished.has(last.id)) {
    extraState.completedMission = last;
  }
}

function answerTo({ id, action }: NotificationEvent): RingAction | null {
  const ringId = readNotificationId(id)?.ringId;
  if (ringId === undefined) return null;
  if (action === 'snooze') return snoozeRing(ringId);
  if (action === 'stop') return stopRing(ringId);
  return action === 'walk' ? startWalking : null;
}

export function createEngine(device: Device): Engine {
  const bounded = withDeadlines(device);
  const loop = createEngineLoop(
    bounded,
    createStepCounter(bounded.motion, (id, steps) => void act(recordSteps(id, steps))),
  );
  const purchases = device.billing ? createPurchases(device.billing, loop) : null;
  let started: Promise<void> | undefined;
  let verifying: Promise<unknown> | undefined;

  const act = (action: RingAction | null, look: boolean = false): Promise<void> =>
    loop.run((turn) => {
      if (action) applyAction(action, turn);
    }, look);

  function lookAndVerify(): Promise<void> {
    const looked = act(null, true);
    // A store that is slow to answer is still heard, but nothing waits for it.
    if (purchases) verifying = succeeds(() => byDeadline(device.clock, purchases.verify()));
    return looked;
  }

  async function idle(): Promise<void> {
    await verifying;
    await loop.idle();
  }

  async function requestAccess(topic: AccessTopic): Promise<void> {
    await succeeds(() => (topic === 'motion' ? device.motion.request() : device.access.request(topic)));
    await act(null, true);
  }

  function open(): Promise<void> {
    const { push } = device;
    if (push) {
      push.onMessage(() => void act(null, true));
      void succeeds(() => push.register());
    }
    return lookAndVerify();
  }

  device.display.onForegroundChange(() => void (device.display.isForeground() ? lookAndVerify() : act(null)));

  return {
    store: loop.store,
    device,
    purchases,
    idle,
    requestAccess,
    start: () => (started ??= open()),
    refresh: () => lookAndVerify().then(idle),
    // An event only prompts a look. What is ringing comes from the clock and the records.
    onNotification(event) {
      if (!device.notifier.wakesApp) loop.noteDelivered(event.id);
      return act(answerTo(event), true).then(loop.idle);
    },
    edit: (edit) => loop.run((turn) => saveEdit(edit, turn)),
    act: (action) => act(action),
    closeMission: () => loop.store.setState({ completedMission: null }),
    async startWalking() {
      if (loop.store.getState().motion === 'undetermined') await requestAccess('motion');
      await act(startWalking, true);
    },
  };
}
