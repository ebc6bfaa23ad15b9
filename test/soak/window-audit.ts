import { fail } from 'node:assert';

import { firstSound, isPartOf, type Model, type Sound, WINDOW } from './model/model';
import type { Ring } from './model/rings';
import { SECOND } from './model/time';
import { describeSound, type Seen } from './observer';
import type { Cause } from './tally';

/** So many first rings fit beside everything that outranks them, on either platform. */
const ALWAYS_FIT = 12;

const formatTriggerKey = ({ id, kind, at }: Sound) => `${id} ${kind} ${at / SECOND}`;

/** Compares what the phone holds with what is due, and keeps the reason for each thing that it lacks. */
export class WindowAudit {
  expected: Sound[] = [];
  /** Null for a sound that the phone holds. */
  private gaps = new Map<string, Cause | null>();
  /** The first alarm without a slot when the app last ran without a fault. */
  private firstUnscheduledId?: string;

  constructor(private readonly model: Model) {}

  whyNotHeld(sound: Sound): Cause | null {
    return this.gaps.get(formatTriggerKey(sound)) ?? null;
  }

  /** Ids begin with the local date and time, so they compare in ringing order. */
  isBeyondWindow(id: string): boolean {
    return this.firstUnscheduledId !== undefined && id >= this.firstUnscheduledId;
  }

  passTo(now: number) {
    this.expected = this.expected.filter(({ at }) => at > now);
  }

  /** `event` is what the step did to the phone behind the app's back. A gap is blamed on the step that opened it. */
  review(coming: Ring[], seen: Seen, event: Cause | null) {
    const essentials = this.model.essentials(coming, seen.now);
    const firsts = coming.map(firstSound);
    const reminders = coming.flatMap((ring) => this.model.reminders(ring)).filter(({ at }) => at > seen.now);
    const held = new Set(seen.held.map(formatTriggerKey));
    const isHeld = (sound: Sound) => held.has(formatTriggerKey(sound));
    if (seen.calm) this.firstUnscheduledId = firsts.find((sound) => !isHeld(sound))?.id;
    if (seen.calm && seen.exact) {
      this.checkNothingElse(coming, reminders, seen);
      checkOrderOfSlots(essentials, firsts, isHeld, seen);
    }

    const dropped = firsts
      .slice(0, ALWAYS_FIT)
      .find(
        (sound) =>
          sound.at < seen.now + WINDOW && !isHeld(sound) && this.gaps.get(formatTriggerKey(sound)) === null,
      );
    if (dropped && !event) fail(`Cancelled while still due: ${describeSound(dropped)}`);

    const cause = !seen.exact ? 'exactAlarms' : seen.calm ? 'slots' : (seen.trouble ?? event ?? 'slots');
    const earlier = seen.calm ? undefined : this.gaps;
    const sounds = new Map(
      [...essentials, ...firsts, ...reminders].map((sound) => [formatTriggerKey(sound), sound]),
    );
    this.expected = [...sounds.values()];
    this.gaps = new Map(
      [...sounds.keys()].map((name) => [name, held.has(name) ? null : (earlier?.get(name) ?? cause)]),
    );
  }

  private checkNothingElse(coming: Ring[], reminders: Sound[], { held }: Seen) {
    const { rings } = this.model;
    const byId = new Map([...coming, ...rings.underWay].map((ring) => [ring.id, ring]));
    const isDue = (sound: Sound) =>
      sound.kind === 'reminder'
        ? reminders.some(({ id, at }) => id === sound.id && at === sound.at)
        : byId.has(sound.id) && isPartOf(byId.get(sound.id)!, sound);
    const stray = held.find((sound) => sound.kind !== 'notice' && !isDue(sound));
    if (stray) fail(`Scheduled but not due: ${describeSound(stray)}`);
  }
}

function checkOrderOfSlots(
  essentials: Sound[],
  firsts: Sound[],
  isHeld: (sound: Sound) => boolean,
  seen: Seen,
) {
  const lacking = essentials.find((sound) => !isHeld(sound));
  if (lacking) fail(`Not scheduled: ${describeSound(lacking)}`);

  const leftOut = firsts.find((sound) => !isHeld(sound));
  if (!leftOut) return;
  if (seen.spareSlots > 0) fail(`Left out with slots to spare: ${describeSound(leftOut)}`);
  if (!seen.arriving && !seen.held.some(({ kind, at }) => kind === 'notice' && at <= leftOut.at))
    fail(`Left out with no notice: ${describeSound(leftOut)}`);

  const needed = new Set(essentials.map(formatTriggerKey));
  const ranksLower = ({ kind, at }: Sound) =>
    kind === 'ring' ? at > leftOut.at : kind !== 'notice' && leftOut.at <= seen.now + WINDOW;
  const usurper = seen.held.find((sound) => ranksLower(sound) && !needed.has(formatTriggerKey(sound)));
  if (usurper) fail(`Left out: ${describeSound(leftOut)}, in favour of ${describeSound(usurper)}`);
}
