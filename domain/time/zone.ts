import { IANAZone } from 'luxon';

import type { Instant, LocalDate, LocalTime } from '@/types/fields';

import { DAY, dateOf, dayNumberOf, MINUTE, minutesOf, timeOf } from './dates';

export interface Zone {
  readonly name: string;
  /** A skipped time gives the first valid minute after it, and a repeated time its first occurrence. */
  instantOf(date: LocalDate, time: LocalTime): Instant;
  dateAt(instant: Instant): LocalDate;
  timeAt(instant: Instant): LocalTime;
  /** Whether the clocks change within about a day of this day. */
  changesNear(dayNumber: number): boolean;
}

/** No zone changes its offset twice in this time. */
const SPAN = 6 * DAY;

interface Span {
  before: number;
  after: number;
  changesAt: Instant;
}

/** Asking Intl is slow on a phone, so offsets are read once a span and remembered. */
export function createZone(name: string): Zone {
  const iana = IANAZone.create(name);
  const spans = new Map<number, Span>();
  const readOffset = (instant: Instant): number => iana.offset(instant) * MINUTE;

  function readSpan(index: number): Span {
    let low = index * SPAN;
    let high = low + SPAN;
    const before = spans.get(index - 1)?.after ?? readOffset(low);
    const after = spans.get(index + 1)?.before ?? readOffset(high);
    while (before !== after && high - low > MINUTE) {
      const middle = low + Math.floor((high - low) / MINUTE / 2) * MINUTE;
      if (readOffset(middle) === before) low = middle;
      else high = middle;
    }
    const span = { before, after, changesAt: high };
    spans.set(index, span);
    return span;
  }

  function offsetAt(instant: Instant): number {
    const index = Math.floor(instant / SPAN);
    const span = spans.get(index) ?? readSpan(index);
    return instant < span.changesAt ? span.before : span.after;
  }

  function instantOf(date: LocalDate, time: LocalTime): Instant {
    const wanted = dayNumberOf(date) * DAY + minutesOf(time) * MINUTE;
    const before = offsetAt(wanted - DAY);
    const after = offsetAt(wanted + DAY);
    if (before === after) return wanted - before;
    // A gap is at most as long as the change of offset.
    const pastAnyGap = wanted + Math.abs(after - before);
    for (let wall = wanted; wall < pastAnyGap; wall += MINUTE) {
      if (offsetAt(wall - before) === before) return wall - before;
      if (offsetAt(wall - after) === after) return wall - after;
    }
    return pastAnyGap - after;
  }

  return {
    name,
    instantOf,
    dateAt: (instant) => dateOf(Math.floor((instant + offsetAt(instant)) / DAY)),
    timeAt: (instant) => timeOf(Math.floor(((instant + offsetAt(instant)) % DAY) / MINUTE)),
    changesNear: (dayNumber) => offsetAt((dayNumber - 1) * DAY) !== offsetAt((dayNumber + 2) * DAY),
  };
}
