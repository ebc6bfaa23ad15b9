import type { LocalTime } from '@/types/fields';
import type { Ring } from '@/types/ring';

import { sortedBy } from '../lists';
import type { Source } from '../resolution/claim';
import type { DayAlarm, ResolvedDay } from '../resolution/resolve-day';
import type { ScheduleInput } from '../resolution/rule-book';
import { createSchedule } from '../resolution/schedule';
import { occurrenceId, TEST_SOURCE } from '../rings/ids';

/** One record's alarm. Records on the same minute have an entry each, so each can be edited, and share `alarm`. */
export interface PlannedEntry {
  alarm: DayAlarm;
  source: Source;
}

export interface RecordedEntry {
  ring: Ring;
  /** Null where today's rules no longer give this alarm. */
  plan: PlannedEntry | null;
}

function entriesOf(alarm: DayAlarm): PlannedEntry[] {
  return [alarm.source, ...alarm.alsoFrom].map((source) => ({ alarm, source }));
}

/** Splits a date into the rings on record and the alarms that have none, each in time order. */
export function dayEntries(
  day: ResolvedDay,
  rings: readonly Ring[],
): { recorded: RecordedEntry[]; planned: PlannedEntry[] } {
  const unrecorded = new Map(day.alarms.map((alarm) => [occurrenceId(alarm), alarm]));
  const own = rings.filter((ring) => ring.date === day.date && ring.sourceId !== TEST_SOURCE);
  const recorded = sortedBy(own, (ring) => ring.time).flatMap((ring) => {
    const alarm = unrecorded.get(ring.id);
    unrecorded.delete(ring.id);
    return (alarm ? entriesOf(alarm) : [null]).map((plan) => ({ ring, plan }));
  });
  return { recorded, planned: [...unrecorded.values()].flatMap(entriesOf) };
}

export interface LapsedEntry {
  source: Source;
  /** Null is OFF. */
  time: LocalTime | null;
}

/** The records that would decide or add to this date if Premium were on. */
export function lapsedEntries(day: ResolvedDay, input: Omit<ScheduleInput, 'entitlement'>): LapsedEntry[] {
  const full = createSchedule({ ...input, entitlement: { premium: true } }).day(day.date);
  const extras = full.alarms
    .flatMap(entriesOf)
    .filter(({ source }) => source.kind === 'extra')
    .map(({ alarm, source }) => ({ source, time: alarm.time }));
  return full.winner && full.winner.source.id !== day.winner?.source.id ? [full.winner, ...extras] : extras;
}
