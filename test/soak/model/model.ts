import { type DueAlarm, dueOn, type Facts } from './calendar';
import { paidFor } from './quota';
import { beatOf, endOf, type Ring, ringOf, Rings } from './rings';
import { dateAt, DAY, instantOf, plusDays, shownBefore } from './time';

export interface Sound {
  /** The alarm's, or the reminder's own. */
  id: string;
  kind: string;
  at: number;
  serious: boolean;
}

export const PLATFORMS = {
  ios: { limit: 64, followUps: 9, wakesApp: false },
  android: { limit: 50, followUps: 2, wakesApp: true },
};
export const WINDOW = 14 * DAY;
const YEAR = 366;

/** What must be heard, and when. */
export class Model {
  readonly rings = new Rings();
  private days = new Map<string, DueAlarm[]>();

  constructor(
    public facts: Facts,
    readonly platform: typeof PLATFORMS.ios,
  ) {}

  learn(news: Partial<Facts>) {
    if (Object.entries(news).every(([name, value]) => this.facts[name as keyof Facts] === value)) return;
    this.facts = { ...this.facts, ...news };
    this.days = new Map();
  }

  /** The coming alarms, soonest first: the whole window, and more than the phone can hold. */
  alarmsAfter(now: number): DueAlarm[] {
    const found: DueAlarm[] = [];
    const windowEnd = dateAt(now + WINDOW, this.facts.zone);
    let date = plusDays(dateAt(now, this.facts.zone), -1);
    for (let day = -1; day <= YEAR + 1 && (found.length <= this.platform.limit || date <= windowEnd); day++) {
      if (!this.days.has(date)) this.days.set(date, dueOn(date, this.facts));
      for (const alarm of this.days.get(date)!) {
        if (alarm.at > now && alarm.at <= now + YEAR * DAY && !this.rings.spent.has(alarm.id))
          found.push(alarm);
      }
      date = plusDays(date, 1);
    }
    return found;
  }

  /** The rings that they will be, as the Serious dates take the remaining uses in order. */
  forecast(alarms: DueAlarm[]): Ring[] {
    const { facts } = this;
    let { uses } = this.rings;
    return alarms.map((alarm) => {
      const paid = alarm.serious && (facts.premium ? uses : paidFor(uses, alarm.date, false));
      uses = paid || uses;
      return ringOf(alarm, alarm.at, Boolean(paid) && facts.canCountSteps, facts);
    });
  }

  /** What the phone must hold however few slots it has: all of the rings under way and of the next of each kind. */
  essentials(coming: Ring[], now: number): Sound[] {
    const serious = coming.find((ring) => ring.mission);
    const next = [coming.find((ring) => !ring.mission), serious].filter((ring) => ring !== undefined);
    const sounds = [
      ...this.rings.underWay.flatMap((ring) => [
        { ...firstSound(ring), kind: 'snooze' },
        ...this.echoes(ring),
      ]),
      ...next.flatMap((ring) => [firstSound(ring), ...this.echoes(ring)]),
      ...(serious ? this.reminders(serious) : []),
    ];
    // No trigger can name the second 1:30 of a night while the first is still to come.
    const canBeNamed = (at: number, early = shownBefore(at, this.facts.zone)) =>
      early === 0 || at - early <= now;
    return sounds.filter(({ at }) => at > now && at <= now + YEAR * DAY && canBeNamed(at));
  }

  /** One, or none for a regular ring or a date that has had it. */
  reminders({ date, mission }: Ring): Sound[] {
    const id = `reminder|${date}`;
    if (!mission || this.rings.spent.has(id)) return [];
    return [
      { id, kind: 'reminder', at: instantOf(plusDays(date, -1), '21:00', this.facts.zone), serious: false },
    ];
  }

  private echoes(ring: Ring): Sound[] {
    const kind = ring.mission ? 'repeat' : 'followUp';
    return Array.from({ length: ring.mission?.lastRepeat ?? this.platform.followUps }, (_, index) => ({
      ...firstSound(ring),
      kind,
      at: ring.soundsAt + (index + 1) * beatOf(ring),
    })).filter(({ at }) => at < endOf(ring));
  }
}

export function firstSound({ id, soundsAt, mission }: Ring): Sound {
  return { id, kind: 'ring', at: soundsAt, serious: mission !== null };
}

/** Whether a notification belongs to this ring, at one of its proper moments. */
export function isPartOf(ring: Ring, { id, kind, at, serious }: Sound): boolean {
  if (ring.id !== id || serious !== (ring.mission !== null)) return false;
  if (kind === 'ring' || kind === 'snooze') return at === ring.soundsAt;
  return at > ring.soundsAt && at < endOf(ring) && (at - ring.soundsAt) % beatOf(ring) === 0;
}
