import { fail } from 'node:assert';

import type { EngineState } from '@/services/engine-state';

import type { DueAlarm } from './model/calendar';
import { isPartOf, type Model, type Sound } from './model/model';
import { isSounding, RING_LENGTH } from './model/rings';
import { dateAt, instantOf, MINUTE } from './model/time';
import { describeSound, type Seen } from './observer';
import { RecordsAudit } from './records-audit';
import { type Cause, CAUSES, count, type Tally } from './tally';
import { WindowAudit } from './window-audit';

export interface Step {
  /** What it does to the phone, which a closed app cannot know of. */
  event?: Cause;
  /** What it means for the model. */
  effect?(seen: Seen): void;
}

const TIME_CHANGES: (Cause | undefined)[] = ['off', 'zone', 'clock'];

/** Holds each step against the model, and throws at the first difference that the phone does not explain. */
export class Audit {
  readonly window: WindowAudit;
  readonly records: RecordsAudit;
  coming: DueAlarm[] = [];
  /** Not heard at their time, but still owed if the app gets to run within ten minutes of it. */
  private overdue: { alarm: DueAlarm; cause: Cause }[] = [];
  /** All that has kept the app from bringing the phone in step, since it last did. */
  private upsets: Cause[] = [];
  /** Fired on a closed iPhone. Its app will judge them later, by the permissions and traces that it finds. */
  private unwatched: string[] = [];
  private lastScreen?: EngineState;

  constructor(
    private readonly model: Model,
    private readonly tally: Tally,
  ) {
    this.window = new WindowAudit(model);
    this.records = new RecordsAudit(model.rings);
  }

  check(seen: Seen, { event, effect }: Step) {
    const { model, records } = this;
    const { rings } = model;
    const { now, screens } = seen;
    for (const cause of [event, seen.trouble]) if (cause) this.upsets.push(cause);
    if (seen.unsaved || (TIME_CHANGES.includes(event) && screens.length === 0)) this.doubtRings();
    if (seen.trouble || event === 'motion') for (const id of this.unwatched) records.inDoubt.add(id);
    if (event === 'clock') this.doubtRemindersAfter(dateAt(now, seen.zone));

    model.learn({ zone: seen.zone });
    if (screens.length > 0) {
      this.learnFrom(screens[0]);
      if (this.lastScreen && now < this.lastScreen.now) this.setBack(this.lastScreen, now);
    }
    rings.passTo(now);
    const fired = this.checkFirstRings(seen, event);
    this.checkOtherSounds(seen, event);
    for (const sound of seen.delivered) this.checkDelivery(sound, fired);

    screens.slice(0, 1).forEach((screen) => this.attend(screen));
    effect?.(seen);
    screens.slice(1).forEach((screen) => this.attend(screen));
    if (seen.unsaved) this.doubtRings();

    if (seen.overflowed && !seen.struck.some(({ call }) => call === 'notifier.pendingIds'))
      fail('Asked the phone to hold more than its limit');
    if (seen.calm) {
      count(
        this.tally,
        'Checked',
        records.inDoubt.size > 0 ? 'records, with an alarm in doubt' : 'records, exactly',
      );
      records.check(screens.at(-1)!.data, now, this.fault !== undefined);
      this.checkSpeaker(seen);
      this.upsets = [];
      this.unwatched = [];
    }
    this.lastScreen = screens.at(-1) ?? this.lastScreen;
    const uneventful = !event && !effect && !seen.trouble && screens.length === 0 && fired.length === 0;
    if (uneventful && (this.coming[0]?.at ?? now) > now) return this.window.passTo(now);
    this.coming = model.alarmsAfter(now);
    this.window.review(model.forecast(this.coming), seen, event ?? null);
  }

  private get fault() {
    return this.upsets.findLast((cause) => cause === 'killed' || cause === 'refused' || cause === 'storage');
  }

  /** The app acts on the last answers that it had from the store and about motion access. */
  private learnFrom({ entitlement: { premium, lapsedAt }, motion }: EngineState) {
    const canCountSteps = motion === 'granted' || motion === 'undetermined';
    this.model.learn({ premium, lapsedAt: lapsedAt ? Date.parse(lapsedAt) : null, canCountSteps });
  }

  private attend(screen: EngineState) {
    const { premium } = this.model.facts;
    this.learnFrom(screen);
    this.model.rings.attend(screen.now, screen.foreground, this.model.facts.canCountSteps, premium);
  }

  /** The app cannot tell how much time passed before the clock went back. */
  private setBack(last: EngineState, now: number) {
    const { rings } = this.model;
    const ended = last.data.alarms.rings.filter(({ id }) => !rings.underWay.some((ring) => ring.id === id));
    for (const { id } of ended) this.records.inDoubt.add(id);
    rings.shift(now - last.now);
  }

  /** Already past when the app last ran, and brought round again by a change that the app did not see. */
  private wasPast({ date, time }: DueAlarm) {
    const { now, zone } = this.lastScreen!;
    return instantOf(date, time, zone.name) <= now;
  }

  /** They came by a clock that may have been wrong. */
  private doubtRemindersAfter(date: string) {
    for (const id of this.model.rings.spent) if (id > `reminder|${date}`) this.records.inDoubt.add(id);
  }

  private doubtRings() {
    for (const { id } of this.model.rings.underWay) this.records.inDoubt.add(id);
  }

  /** Gives the ids of the alarms that began to ring. */
  private checkFirstRings(seen: Seen, event?: Cause): string[] {
    const { now, zone } = seen;
    const here = (alarm: DueAlarm) =>
      event === 'zone' ? { ...alarm, at: instantOf(alarm.date, alarm.time, zone) } : alarm;
    const jump: Cause | null = event === 'off' ? 'off' : TIME_CHANGES.includes(event) ? 'jumped' : null;
    const owed = this.overdue.splice(0) as { alarm: DueAlarm; cause: Cause | null }[];
    for (const alarm of this.coming.filter((each) => here(each).at <= now)) {
      const gap = this.window.whyNotHeld({ ...alarm, kind: 'ring' });
      const watched = this.model.platform.wakesApp || seen.screens.length > 0;
      if (!watched) this.unwatched.push(alarm.id);
      if (!watched && this.upsets.length > 0) this.records.inDoubt.add(alarm.id);
      owed.push({ alarm, cause: jump ?? (seen.allowed ? gap : 'notifications') });
    }

    return owed.flatMap(({ alarm: planned, cause }) => {
      const alarm = here(planned);
      const late = now - alarm.at;
      if (late < 0) return [];
      if (seen.trouble && (seen.unsaved || late > 0)) this.records.inDoubt.add(alarm.id);
      if (late < RING_LENGTH && this.hear(alarm, seen)) return alarm.id;
      const stillOwed = late < RING_LENGTH && !(seen.screens.length > 0 && this.wasPast(alarm));
      if (!cause || (stillOwed && seen.calm && (seen.onScreen || seen.allowed))) fail(`Lost: ${alarm.id}`);
      if (stillOwed) this.overdue.push({ alarm, cause });
      else count(this.tally, 'Excused: alarms that could not ring', CAUSES[cause]);
      return [];
    });
  }

  private hear(alarm: DueAlarm, { now, screens, delivered, playing, allowed, onScreen }: Seen): boolean {
    const { rings, facts } = this.model;
    const { inDoubt } = this.records;
    const notification = delivered.find(({ id }) => id === alarm.id);
    const inApp = screens
      .at(-1)
      ?.data.alarms.rings.find(({ id, mission }) => id === alarm.id || mission?.joined.includes(alarm.id));
    // Believed to have rung already, it carries on with its follow-ups.
    const resumed = inApp && allowed && now > alarm.at && inDoubt.has(alarm.id);
    if (inApp && !onScreen && !notification) inDoubt.add(alarm.id);
    if (!notification && !(inApp && (playing || onScreen)) && !resumed) return false;

    const serious = screens.length > 0 ? alarm.serious && facts.canCountSteps : notification!.serious;
    // Under a minute late, it may count from either moment.
    const startsNow = screens.length > 0 && (now - alarm.at >= MINUTE || inApp?.soundsAt === now);
    rings.fire(alarm, startsNow ? now : alarm.at, serious, facts);
    count(
      this.tally,
      'Checked',
      now === alarm.at ? 'alarms rung on time' : 'alarms rung late, at the first chance',
    );
    return true;
  }

  private checkOtherSounds({ now, delivered, playing, allowed }: Seen, event?: Cause) {
    for (const sound of this.window.expected.filter(({ kind, at }) => kind !== 'ring' && at <= now)) {
      if (sound.kind === 'reminder' && this.upsets.length > 0) this.records.inDoubt.add(sound.id);
      const arrived = delivered.some(({ id, kind }) => id === sound.id && kind === sound.kind);
      if (arrived || (playing && sound.kind !== 'reminder')) {
        count(this.tally, 'Checked', `${sound.kind}s`);
        continue;
      }
      const cause = event ?? (allowed ? this.window.whyNotHeld(sound) : 'notifications');
      if (!cause) fail(`Lost: ${describeSound(sound)}`);
      if (sound.kind === 'snooze') count(this.tally, 'Excused: snoozes that could not ring', CAUSES[cause]);
    }
  }

  private checkDelivery(sound: Sound, fired: string[]) {
    const {
      model: { rings },
      fault,
    } = this;
    const { id, kind } = sound;
    if (kind === 'notice') return;
    const once = kind === 'ring' || kind === 'reminder';
    if (kind === 'ring' && fired.includes(id)) return void fired.splice(fired.indexOf(id), 1);
    // A Mission that falls back to a regular alarm starts anew.
    if (kind === 'ring' && this.upsets.includes('motion')) return;
    if (once && rings.spent.has(id) && !fault) fail(`Doubled: ${describeSound(sound)}`);
    if (kind === 'reminder') return void rings.spent.add(id);
    if (!once && rings.underWay.some((ring) => isPartOf(ring, sound) || ring.mission?.joined.includes(id)))
      return;

    const cause = fault ?? this.upsets.at(-1) ?? fail(`Mistimed: ${describeSound(sound)}`);
    if (once) count(this.tally, 'Excused: stale first rings that the app could not cancel', CAUSES[cause]);
  }

  private checkSpeaker({ now, onScreen, playing }: Seen) {
    const sounding = this.model.rings.underWay.some((ring) => isSounding(ring, now));
    if (playing && !sounding) fail('The speaker plays with nothing ringing');
    if (onScreen && sounding && !playing) fail('The speaker is silent during a ring');
  }
}
