import { deepStrictEqual, fail } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';

import type { Ring as StoredRing } from '@/types/ring';
import type { RingRecords } from '@/types/stored-data';

import { isLawful, paidFor, type Use } from './model/quota';
import { type Ring, RING_LENGTH, type Rings } from './model/rings';
import { count, type Tally } from './tally';

function inModelTerms({
  id,
  date,
  soundsAt,
  snoozeMinutes,
  snoozeCount,
  snoozesUsed,
  mission,
}: StoredRing): Ring {
  const ring = { id, date, soundsAt, snoozeMinutes, snoozesLeft: snoozeCount - snoozesUsed };
  if (!mission) return { ...ring, mission };
  const { startedAt, ...rest } = mission;
  return { ...ring, mission: { ...rest, started: startedAt !== null } };
}

const byId = (rings: Ring[]) => new Map(rings.map((ring) => [ring.id, ring]));
const dateOf = (id: string) => id.slice(0, 10);

/** Compares the app's rings and charges with the model's. */
export class RecordsAudit {
  constructor(
    private readonly rings: Rings,
    private readonly inDoubt: Set<string>,
    private readonly tally: Tally,
  ) {}

  check(records: RingRecords, now: number, mayHaveForgotten: boolean) {
    const underWay = records.alarms.rings.map(inModelTerms);
    const uses = records.uses.map(({ date, kind }) => ({ date, kind }));
    count(this.tally, 'Checked', 'comparisons of rings under way and charges');
    if (this.inDoubt.size === 0) {
      deepStrictEqual(byId(underWay), byId(this.rings.underWay));
      deepStrictEqual(uses, this.rings.uses);
      return;
    }
    this.checkOtherRings(underWay, now);
    this.checkOtherCharges(uses);
    this.countDifferences(underWay, uses);
    Object.assign(this.rings, { underWay, uses });
    this.acceptHistory(records, mayHaveForgotten);
  }

  private countDifferences(underWay: Ring[], uses: Use[]) {
    if (!isDeepStrictEqual(byId(underWay), byId(this.rings.underWay)))
      count(this.tally, 'Tolerated', 'comparisons with different rings under way');
    if (!isDeepStrictEqual(uses, this.rings.uses))
      count(this.tally, 'Tolerated', 'comparisons with different charges');
  }

  private checkOtherRings(underWay: Ring[], now: number) {
    const ids = (rings: Ring[]) => rings.flatMap((ring) => [ring.id, ...(ring.mission?.joined ?? [])]);
    const lost = this.rings.underWay.find(
      ({ id, soundsAt }) =>
        !this.inDoubt.has(id) && now < soundsAt + RING_LENGTH && !ids(underWay).includes(id),
    );
    if (lost) fail(`No longer under way: ${lost.id}`);
    const extra = underWay.find(({ id }) => !this.inDoubt.has(id) && !ids(this.rings.underWay).includes(id));
    if (extra) fail(`Under way but not due: ${extra.id}`);
  }

  private checkOtherCharges(uses: Use[]) {
    const doubted = [...this.inDoubt].map(dateOf);
    const onlyIn = (these: Use[], those: Use[]) =>
      these.filter(({ date }) => !doubted.includes(date) && !those.some((use) => use.date === date));
    if (!isLawful(uses)) fail(`Against the quota: ${JSON.stringify(uses)}`);
    const [extra] = onlyIn(uses, this.rings.uses);
    if (extra) fail(`Charged for nothing: ${extra.date}`);
    const free = onlyIn(this.rings.uses, uses).find(({ date, kind }) =>
      paidFor(uses, date, kind === 'premium'),
    );
    if (free) fail(`Not charged: ${free.date}`);
  }

  private acceptHistory({ history, alarms }: RingRecords, mayHaveForgotten: boolean) {
    const { rings } = this;
    const known = [...alarms.reminded, ...[...history, ...alarms.rings].map(({ id }) => id)];
    rings.missed = byId(history.filter(({ state }) => state === 'missed').map(inModelTerms));
    rings.walkedOn = new Set(history.filter(({ mission }) => mission?.startedAt).map(({ date }) => date));
    const unheard = [...history, ...alarms.rings]
      .filter(({ state, sounded }) => state !== 'done' && sounded !== 'yes')
      .map(({ id }) => id);
    for (const id of this.inDoubt) {
      if (known.includes(id) && !unheard.includes(id)) rings.spent.add(id);
      else if (mayHaveForgotten || id.startsWith('reminder')) rings.spent.delete(id);
      if (!(unheard.includes(id) && alarms.rings.some((ring) => ring.id === id))) this.inDoubt.delete(id);
    }
  }
}
