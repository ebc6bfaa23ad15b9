import { buttonTitles } from '@/dev/phone/notification-actions';
import {
  reportStuckPedometer,
  type RingAction,
  skipAlarm,
  snoozeRing,
  stopRing,
  undoSkip,
} from '@/domain/rings/actions';

import type { Dice } from './dice';
import { HOUR } from './model/time';
import { type Seen, soundOf } from './observer';
import { randomEdit } from './random-edits';
import { count } from './tally';
import type { World } from './world';

/** What a person does in the app and on its notifications. */
export function sleeper(world: World, dice: Dice) {
  const { phone, model, audit } = world;
  const { rings } = model;
  const screen = () => phone.engine.store.getState();
  const tap = (label: string, action: RingAction, effect: (seen: Seen) => void) =>
    world.step(label, () => phone.act((engine) => engine.act(action)), { effect });

  /** Opens the app first, and gives up if it dies on the way. */
  const inApp = (work: () => Promise<unknown>) => async () => {
    if (!phone.launcher.isForeground) await world.step('open', phone.open);
    if (phone.launcher.isForeground) await work();
  };

  const meaningOf = (button: string, id: string) => () => {
    if (button === 'Stop') rings.stop(id, world.now);
    if (button === 'Snooze') rings.snooze(id, world.now);
    if (button === 'Start walking') rings.startWalking(world.now, model.facts.canCountSteps);
  };

  const answerOnScreen = inApp(async () => {
    const ring = dice.pick(screen().data.alarms.rings);
    if (!ring) return;
    const { id } = ring;
    // Also for a Serious ring or past the snooze count, where it must do nothing.
    if (!ring.mission || dice.percent(5)) {
      const [button, action] = dice.pick([
        ['Stop', stopRing],
        ['Snooze', snoozeRing],
      ]);
      return tap(`${button} ${id}`, action(id), meaningOf(button, id));
    }
    if (ring.state !== 'missionActive' || dice.percent(10)) {
      const start = () => phone.act((engine) => engine.startWalking());
      return world.step('Start walking', start, { effect: meaningOf('Start walking', id) });
    }
    if (dice.percent(5))
      return tap("Steps aren't counting", reportStuckPedometer, () => rings.fallBack(world.now));
    const steps = dice.pick([20, 49, 300]);
    return world.step(`walk ${steps}`, () => phone.walk(steps), {
      effect: () => rings.walk(steps, world.now),
    });
  });

  async function answerNotification() {
    const { displayed } = phone.system.state;
    const shown = dice.percent(80) ? displayed.at(-1) : dice.pick(displayed);
    if (!shown) return;
    const buttons = buttonTitles(shown);
    const button = dice.pick([...buttons, ...buttons, 'press', 'dismiss']);
    const effect = meaningOf(button, soundOf(shown).id);
    await world.step(`${button} on ${shown.id}`, () => phone.press(shown.id, button), { effect });
  }

  const alreadyUp = inApp(async () => {
    const [{ next }, [alarm]] = [screen(), audit.coming];
    if (!next || next.at !== alarm?.at || screen().unreadable.length > 0) return;
    const applies = alarm.at - world.now <= 3 * HOUR && !model.forecast([alarm])[0].mission;
    const setSkipped = (skipped: boolean) => (seen: Seen) => {
      if (seen.unsaved) audit.doubts.ids.add(alarm.id);
      if (skipped) rings.spent.add(alarm.id);
      else rings.spent.delete(alarm.id);
    };
    await tap(`I'm already up for ${alarm.id}`, skipAlarm(next), setSkipped(applies));
    if (applies) count(world.tally, 'Simulated', 'skipped alarms');
    if (phone.launcher.isForeground && dice.percent(30))
      await tap('Undo', undoSkip(alarm.id), setSkipped(false));
  });

  const edit = inApp(() => world.edit(...randomEdit(dice, model.facts, world.now)));

  return { answerOnScreen, answerNotification, alreadyUp, edit };
}
