import { EVERY_DAY, weekdayRule } from '../browser/support/records';
import { Dice } from './dice';
import { mishaps, ZONES } from './mishaps';
import { DAY, HOUR, MINUTE, SECOND } from './model/time';
import { sleeper } from './sleeper';
import { count, type Tally } from './tally';
import { World } from './world';

export const LIFE_DAYS = 50;

async function live(world: World, dice: Dice) {
  const { phone, model, audit } = world;
  const user = sleeper(world, dice);
  const fate = mishaps(world, dice);
  const left = () => LIFE_DAYS * DAY - world.elapsed;
  const wait = (duration: number) => world.wait(Math.max(0, Math.min(duration, left())));
  const upTo = (duration: number) => dice.between(1, duration / SECOND) * SECOND;
  const leave = () =>
    dice.percent(50) ? world.step('kill', phone.kill) : world.step('leave', phone.background);

  /** Often stops just short of the alarm, where a mishap does the most harm. */
  async function sleep() {
    if (dice.percent(80)) await leave();
    const short = dice.pick([0, 0, 0, 0, upTo(2 * MINUTE), upTo(10 * MINUTE), HOUR - upTo(12 * MINUTE)]);
    await wait(Math.min((audit.coming[0]?.at ?? Infinity) - world.now - short, 5 * DAY));
  }

  async function stayAway() {
    await leave();
    await wait(upTo(dice.pick([2, 5, 10, LIFE_DAYS]) * DAY));
  }

  while (left() > 0) {
    const ringing = model.rings.underWay.length > 0;
    if (dice.percent(50)) phone.faults.clear();
    if (dice.percent(10)) fate.armFault();
    if (dice.percent(15)) await fate.allowAll();
    await dice.weighted(
      [ringing ? 3 : 40, sleep],
      [ringing ? 0 : 3, stayAway],
      [ringing ? 25 : 5, () => wait(upTo(dice.pick([1, 6, 30]) * MINUTE))],
      [ringing ? 35 : 3, user.answerOnScreen],
      [ringing ? 20 : 2, user.answerNotification],
      [ringing ? 3 : 14, user.edit],
      [3, user.alreadyUp],
      [6, leave],
      [2, () => world.step('background task', phone.runBackgroundTask)],
      [3, fate.travel],
      [3, fate.setClock],
      [3, fate.reboot],
      [1, fate.deny],
      [3, fate.changePremium],
    );
    if (dice.percent(70)) await wait(upTo(20 * SECOND));
  }
}

/** One phone from its install on: an iPhone for an even seed, an Android for an odd one. */
export async function soak(seed: number, tally: Tally) {
  const dice = new Dice(seed);
  const world = new World(tally);
  const platform = seed % 2 === 0 ? 'ios' : 'android';
  try {
    await world.install({
      platform,
      now: Date.UTC(2027, 0, dice.between(1, 730), dice.between(0, 23)),
      zone: dice.pick(ZONES),
      owns: dice.pick([undefined, 'monthly', 'lifetime']),
      rules: [{ ...weekdayRule(EVERY_DAY, '06:30'), id: 'daily', serious: dice.percent(30) }],
      conditions: { timeChangeReceiver: dice.percent(50) },
    });
    if (dice.percent(30))
      await world.step('deny fullScreen', () => world.phone.setPermission('fullScreen', false));
    await live(world, dice);
    count(tally, 'Simulated', `days on ${platform}`, LIFE_DAYS);
  } catch (cause) {
    const { message } = cause as Error;
    const replay = `npm run soak -- --seed ${seed} --days ${LIFE_DAYS}`;
    throw new Error(`Seed ${seed} (${platform}): ${message}\n\n${world.trace()}\n\nReplay: ${replay}`, {
      cause,
    });
  }
}
