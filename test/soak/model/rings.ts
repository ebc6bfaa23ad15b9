import type { DueAlarm, Facts } from './calendar';
import { paidFor, type Use } from './quota';
import { HOUR, MINUTE } from './time';

export const RING_LENGTH = 10 * MINUTE;
export const MISSION_LENGTH = 2 * HOUR;
const REPEATS = 10;

interface Mission {
  goal: number;
  repeatMinutes: number;
  lastRepeat: number;
  hushedRepeat: number | null;
  endsBy: number;
  started: boolean;
  steps: number;
  joined: string[];
}

export interface Ring {
  id: string;
  date: string;
  soundsAt: number;
  snoozeMinutes: number;
  snoozesLeft: number;
  mission: Mission | null;
}

export function ringOf(alarm: DueAlarm, soundsAt: number, serious: boolean, { data }: Facts): Ring {
  const { id, date, snoozeMinutes, snoozeCount } = alarm;
  const { stepGoal: goal, repeatMinutes } = data.settings;
  const untouched = { lastRepeat: REPEATS, hushedRepeat: null, started: false, steps: 0, joined: [] };
  const mission = serious ? { goal, repeatMinutes, endsBy: soundsAt + MISSION_LENGTH, ...untouched } : null;
  return { id, date, soundsAt, snoozeMinutes, snoozesLeft: snoozeCount, mission };
}

/** From one follow-up or repeat to the next. */
export const beatOf = ({ mission }: Ring) => (mission?.repeatMinutes ?? 1) * MINUTE;

export function endOf(ring: Ring) {
  const { mission, soundsAt } = ring;
  return mission
    ? Math.min(mission.endsBy, soundsAt + (mission.lastRepeat + 1) * beatOf(ring))
    : soundsAt + RING_LENGTH;
}

const repeatAt = (ring: Ring, now: number) => Math.floor((now - ring.soundsAt) / beatOf(ring));

export const isSounding = (ring: Ring, now: number) =>
  ring.soundsAt <= now && ring.mission?.hushedRepeat !== repeatAt(ring, now);

/** What has rung, what is ringing and what it has cost. */
export class Rings {
  underWay: Ring[] = [];
  /** Rung or skipped, and so never due again. */
  readonly spent = new Set<string>();
  uses: Use[] = [];
  /** Dates on which a Mission has run to its end. */
  walkedOn = new Set<string>();
  missed = new Map<string, Ring>();

  get serious() {
    return this.underWay.find((ring): ring is Ring & { mission: Mission } => ring.mission !== null);
  }

  fire(alarm: DueAlarm, at: number, asSerious: boolean, facts: Facts) {
    const uses = asSerious ? paidFor(this.uses, alarm.date, facts.premium) : null;
    const ring = ringOf(alarm, at, uses !== null, facts);
    const running = this.serious;
    this.uses = uses ?? this.uses;
    this.spent.add(alarm.id);
    this.missed.delete(alarm.id);
    if (!ring.mission || !running) return void this.underWay.push(ring);
    this.topUp(at);
    const joined = [...running.mission.joined, alarm.id];
    Object.assign(running.mission, { hushedRepeat: null, endsBy: ring.mission.endsBy, joined });
  }

  passTo(now: number) {
    for (const ring of this.end((each) => endOf(each) <= now)) this.missed.set(ring.id, ring);
  }

  /** A clock set back must not stretch a snooze or a Mission. */
  shift(by: number) {
    for (const ring of this.underWay) {
      ring.soundsAt += by;
      if (ring.mission) ring.mission.endsBy += by;
    }
  }

  stop(id: string, now: number) {
    const [ring] = this.end((each) => each.id === id && !each.mission);
    if (ring && ring.soundsAt <= now) this.stopSound(now);
  }

  snooze(id: string, now: number) {
    const ring = this.underWay.find((each) => each.id === id && each.soundsAt <= now) ?? this.missed.get(id);
    if (!ring || ring.mission || ring.snoozesLeft === 0) return;
    if (!this.missed.delete(id)) this.stopSound(now);
    this.underWay.push({
      ...ring,
      soundsAt: now + ring.snoozeMinutes * MINUTE,
      snoozesLeft: ring.snoozesLeft - 1,
    });
  }

  startWalking(now: number, canCount: boolean) {
    if (!canCount) this.fallBack(now);
    if (!this.serious) return;
    Object.assign(this.serious.mission, { started: true, hushedRepeat: repeatAt(this.serious, now) });
    this.topUp(now);
  }

  walk(steps: number, now: number) {
    const ring = this.serious;
    if (!ring?.mission.started) return;
    ring.mission.steps += steps;
    ring.mission.hushedRepeat = repeatAt(ring, now);
    if (ring.mission.steps >= ring.mission.goal) this.end((each) => each === ring);
  }

  /** Steps cannot be counted, so the Serious ring starts again as a regular one. */
  fallBack(now: number) {
    this.giveBack();
    if (this.serious) Object.assign(this.serious, { mission: null, soundsAt: now });
  }

  /** What a running app does for a Mission unasked. */
  attend(now: number, onScreen: boolean, canCount: boolean, premium: boolean) {
    if (!this.serious) return;
    const { started } = this.serious.mission;
    if (!canCount) return started ? this.fallBack(now) : this.giveBack();
    this.uses = paidFor(this.uses, this.serious.date, premium) ?? this.uses;
    if (started && onScreen) this.topUp(now);
  }

  private giveBack() {
    const date = this.serious?.date;
    if (date && !this.walkedOn.has(date)) this.uses = this.uses.filter((use) => use.date !== date);
  }

  private topUp(now: number) {
    const ring = this.serious!;
    ring.mission.lastRepeat = Math.max(ring.mission.lastRepeat, repeatAt(ring, now) + REPEATS);
  }

  private stopSound(now: number) {
    this.end((ring) => !ring.mission && ring.soundsAt <= now);
  }

  private end(test: (ring: Ring) => boolean) {
    const ended = this.underWay.filter(test);
    this.underWay = this.underWay.filter((ring) => !ended.includes(ring));
    for (const { date, mission } of ended) if (mission?.started) this.walkedOn.add(date);
    return ended;
  }
}
