import { fail } from 'node:assert';

import type { EngineState } from '@/services/engine-state';

import { Doubts, movesTime } from './doubts';
import { EntitlementAudit } from './entitlement-audit';
import { describeSource, type DueAlarm } from './model/calendar';
import { isPartOf, type Model, type Sound } from './model/model';
import { isSounding, RING_LENGTH } from './model/rings';
import { instantOf, MINUTE } from './model/time';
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

/** The ring under way for `alarmId`, or the one that an answer to an overlapping alarm stopped as the app opened. */
function findAppRing(screen: EngineState | undefined, alarmId: string) {
  if (!screen) return undefined;
  const { data, foreground, now } = screen;
  const activeRing = data.alarms.rings.find(
    ({ id, mission }) => id === alarmId || mission?.joined.includes(alarmId),
  );
  if (activeRing || !foreground) return activeRing;
  return data.history.find(({ id, end }) => id === alarmId && end?.outcome === 'stopped' && end.at === now);
}

/** Holds each step against the model, and throws at the first difference that the phone does not explain. */
export class Audit {
  readonly window: WindowAudit;
  readonly doubts: Doubts;
  coming: DueAlarm[] = [];
  private readonly records: RecordsAudit;
  private readonly entitlement: EntitlementAudit;
  /** Alarms that have rung and have never been in doubt. */
  private readonly strictRingIds = new Set<string>();
  /** Due and not yet heard, with the reason. One stays owed for ten minutes, should the app get to run. */
  private readonly owed: { alarm: DueAlarm; cause: Cause | null }[] = [];

  constructor(
    private readonly model: Model,
    private readonly tally: Tally,
  ) {
    this.window = new WindowAudit(model);
    this.doubts = new Doubts(model.rings);
    this.records = new RecordsAudit(model.rings, this.doubts.ids, tally);
    this.entitlement = new EntitlementAudit({ premium: model.facts.premium }, tally);
  }

  check(seen: Seen, { event, effect }: Step) {
    const { model, doubts } = this;
    const { now, screens } = seen;
    this.entitlement.check(seen);
    doubts.beforeStep(seen, event);

    model.learn({ zone: seen.zone });
    if (screens.length > 0) {
      this.learnFrom(screens[0]);
      model.rings.shift(Math.min(0, now - (doubts.lastScreen?.now ?? now)));
    }
    model.rings.passTo(now);
    const fired = this.checkFirstRings(seen, event);
    const eventful = event || effect || seen.trouble || screens.length > 0 || fired.length > 0;
    this.checkOtherSounds(seen, event);
    for (const sound of seen.delivered) this.checkDelivery(sound, fired);

    screens.slice(0, 1).forEach((screen) => this.attend(screen));
    effect?.(seen);
    screens.slice(1).forEach((screen) => this.attend(screen));
    doubts.afterStep(seen);
    for (const id of doubts.ids) {
      if (this.strictRingIds.delete(id))
        count(this.tally, 'Tolerated', 'alarms rung, and in doubt at some step');
    }

    this.checkLimit(seen);
    if (seen.calm) this.checkApp(seen);

    if (!eventful && (this.coming[0]?.at ?? now) > now) return this.window.passTo(now);
    this.coming = model.alarmsAfter(now);
    this.window.review(model.forecast(this.coming), seen, event ?? null);
  }

  private checkLimit({ overflowed }: Seen) {
    if (overflowed) fail('A schedule call exceeded the limit of pending notifications');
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

  /** Gives the ids of the alarms that began to ring. */
  private checkFirstRings(seen: Seen, event?: Cause): string[] {
    const { now, zone } = seen;
    const ran = seen.screens.length > 0;
    const here = (alarm: DueAlarm) =>
      event === 'zone' ? { ...alarm, at: instantOf(alarm.date, alarm.time, zone) } : alarm;
    const jump: Cause | null = event === 'off' ? 'off' : movesTime(event) ? 'jumped' : null;
    for (const alarm of this.coming.filter((each) => here(each).at <= now)) {
      const gap = seen.allowed ? this.window.whyNotHeld({ ...alarm, kind: 'ring' }) : 'notifications';
      if (gap === 'slots' && !this.window.isBeyondWindow(alarm.id) && !this.doubts.fault)
        fail(`Lost within the scheduled window: ${alarm.id}`);
      if (!ran && !this.model.platform.wakesApp) this.doubts.recordUnobservedAlarm(alarm, seen);
      this.owed.push({ alarm, cause: jump ?? gap });
    }

    return this.owed.splice(0).flatMap(({ alarm: planned, cause }) => {
      const alarm = here(planned);
      const late = now - alarm.at;
      if (late < 0) return [];
      if (seen.trouble && (seen.unsaved || late > 0)) this.doubts.ids.add(alarm.id);
      if (late < RING_LENGTH && this.hear(alarm, seen)) return alarm.id;
      const stillOwed = late < RING_LENGTH && !(ran && this.doubts.wasPast(alarm));
      if (!cause || (stillOwed && seen.calm && (seen.onScreen || seen.allowed))) fail(`Lost: ${alarm.id}`);
      if (stillOwed) this.owed.push({ alarm, cause });
      else count(this.tally, 'Excused: alarms that could not ring', CAUSES[cause]);
      return [];
    });
  }

  private hear(
    alarm: DueAlarm,
    { now, screens, delivered, playing, allowed, onScreen, calm }: Seen,
  ): boolean {
    const { rings, facts } = this.model;
    const notification = delivered.find(({ id }) => id === alarm.id);
    const inApp = findAppRing(screens.at(-1), alarm.id);
    const startsLate = inApp?.soundsAt === now && now > alarm.at;
    // Believed to have rung already, it carries on with its follow-ups.
    const resumed = allowed && !startsLate && this.doubts.ids.has(alarm.id);
    if (inApp && !onScreen && !notification) {
      if (startsLate && calm && allowed) fail(`Ringing off screen with no notification: ${alarm.id}`);
      this.doubts.ids.add(alarm.id);
    }
    if (!notification && !(inApp && (playing || onScreen || resumed))) return false;

    const ran = screens.length > 0;
    const serious = ran ? alarm.serious && facts.canCountSteps : notification!.serious;
    // Under a minute late, it may count from either moment.
    rings.fire(alarm, ran && (now - alarm.at >= MINUTE || startsLate) ? now : alarm.at, serious, facts);
    count(this.tally, 'Checked', `alarms rung ${now > alarm.at ? 'late, at the first chance' : 'on time'}`);
    count(this.tally, 'Alarms rung, by source', describeSource(alarm, facts));
    this.strictRingIds.add(alarm.id);
    return true;
  }

  private checkOtherSounds({ now, delivered, playing, onScreen, allowed }: Seen, event?: Cause) {
    for (const sound of this.window.expected.filter(({ kind, at }) => kind !== 'ring' && at <= now)) {
      if (sound.kind === 'reminder') this.doubts.addIfUpset(sound.id);
      const arrived = delivered.some(({ id, kind }) => id === sound.id && kind === sound.kind);
      if (now - sound.at < RING_LENGTH && (arrived || (onScreen && playing && sound.kind !== 'reminder'))) {
        count(this.tally, 'Checked', sound.kind === 'followUp' ? 'follow-ups' : `${sound.kind}s`);
        continue;
      }
      const cause = event ?? (allowed ? this.window.whyNotHeld(sound) : 'notifications');
      if (!cause) fail(`Lost: ${describeSound(sound)}`);
      if (sound.kind === 'snooze') count(this.tally, 'Excused: snoozes that could not ring', CAUSES[cause]);
    }
  }

  /** Each id in `fired` accounts for one first ring. */
  private checkDelivery(sound: Sound, fired: string[]) {
    const { rings } = this.model;
    const { fault, upsets } = this.doubts;
    const { id, kind } = sound;
    if (kind === 'notice') return;
    if (kind === 'ring' && fired.includes(id)) return void fired.splice(fired.indexOf(id), 1);
    // A Mission that falls back to a regular alarm starts anew.
    if (kind === 'ring' && rings.serious?.id === id && !this.model.facts.canCountSteps) return;

    const once = kind === 'ring' || kind === 'reminder';
    if (once && rings.spent.has(id)) {
      if (!fault) fail(`Doubled: ${describeSound(sound)}`);
      count(
        this.tally,
        'Tolerated',
        `${kind}s delivered again, or despite a skip, after a kill or a failed call`,
      );
    }
    if (kind === 'reminder') return void rings.spent.add(id);
    if (!once && rings.underWay.some((ring) => isPartOf(ring, sound) || ring.mission?.joined.includes(id)))
      return;

    const cause = fault ?? upsets.at(-1) ?? fail(`Mistimed: ${describeSound(sound)}`);
    this.doubts.echoed(id);
    if (once) count(this.tally, 'Excused: stale first rings that the app could not cancel', CAUSES[cause]);
  }

  private checkApp({ now, screens, onScreen, playing }: Seen) {
    const { doubts } = this;
    this.records.check(screens.at(-1)!.data, now, doubts.fault !== undefined);
    doubts.clearUpsets();

    const sounding = this.model.rings.underWay.some((ring) => isSounding(ring, now));
    if (playing && !sounding) fail('The speaker plays with nothing ringing');
    if (onScreen && sounding && !playing) fail('The speaker is silent during a ring');
  }
}
