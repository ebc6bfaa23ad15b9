import type { LocalDate, LocalTime } from '@/types/fields';
import type { AlarmKind } from '@/types/notification';

import type { DayAlarm } from '../resolution/resolve-day';

export const TEST_SOURCE = 'test-alarm';

/** Local date, local time and source, never an instant, so that travel cannot repeat an alarm. */
export function occurrenceId(alarm: Pick<DayAlarm, 'date' | 'setTime'> & { source: { id: string } }): string {
  return `${alarm.date}T${alarm.setTime}~${alarm.source.id}`;
}

export function alarmNotificationId(ringId: string, kind: AlarmKind, number: number | string = 0): string {
  return `${ringId}|${kind}|${number}`;
}

export interface AlarmNotificationRef {
  ringId: string;
  kind: string;
  date: LocalDate;
  time: LocalTime;
  sourceId: string;
}

/** Null for a reminder or a notice. */
export function readNotificationId(id: string): AlarmNotificationRef | null {
  const [, ringId, date, time, sourceId, kind] = /^((.{10})T(\d\d:\d\d)~(.+))\|(\w+)\|[\d.]+$/.exec(id) ?? [];
  return ringId && date && time && sourceId && kind ? { ringId, kind, date, time, sourceId } : null;
}
