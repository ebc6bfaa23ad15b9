import { memoizeOne } from 'memoize-one';

import type { Instant, LocalDate, LocalTime } from '@/types/fields';

import { DAY, dateOf, dayNumberOf, MINUTE, minutesOf, timeOf } from './dates';

export interface Zone {
  readonly name: string;
  /** A skipped time gives the first valid minute after it, and a repeated time its first occurrence. */
  instantOf(date: LocalDate, time: LocalTime): Instant;
  dateAt(instant: Instant): LocalDate;
  timeAt(instant: Instant): LocalTime;
  /** When a day begins, so that its times can simply be added. Null where the clocks change on it or near it. */
  steadyMidnight(dayNumber: number): Instant | null;
}

/** No zone changes its offset twice in this time. */
const SPAN = 6 * DAY;

interface Span {
  before: number;
  after: number;
  changesAt: Instant;
}

const WALL_CLOCK = /(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)/;

/** For whole minutes. Plain en-US digits ask least of Hermes's Intl, and a formatter is costly to build. */
const offsetReader = memoizeOne((timeZone: string): ((instant: Instant) => number) => {
  const wallClock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });

  return (instant) => {
    // Intl throws past the end of Date's range, which a span around a damaged record can reach.
    if (Number.isNaN(new Date(instant).getTime())) return NaN;
    const [, month, day, year, hour, minute] = WALL_CLOCK.exec(wallClock.format(instant)) ?? [];
    // Some engines call midnight 24:00.
    return (
      Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour) % 24, Number(minute)) - instant
    );
  };
});

/** Asking Intl is slow on a phone, so offsets are read once a span and remembered. */
export function createZone(name: string): Zone {
  const readOffset = offsetReader(name);
  const spans = new Map<number, Span>();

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
    steadyMidnight(dayNumber) {
      const offset = offsetAt((dayNumber - 1) * DAY);
      return offset === offsetAt((dayNumber + 2) * DAY) ? dayNumber * DAY - offset : null;
    },
  };
}
