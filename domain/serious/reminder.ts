import type { AlarmAccess } from '@/types/access';
import type { Instant, LocalDate } from '@/types/fields';
import type { RingRecords } from '@/types/stored-data';

import { canDeliver } from '../access/can-deliver';
import { type Outlook, ringsAsSerious } from '../outlook';
import { restReminder } from '../plan/notices';

interface ReminderContext {
  now: Instant;
  access: Pick<AlarmAccess, 'notifications' | 'exactAlarms'>;
  data: Pick<RingRecords, 'alarms'>;
}

/** Whether a rest reminder is still to come for a date, so that none is promised in vain. */
export function reminderComes(
  outlook: Outlook,
  date: LocalDate,
  { now, access, data }: ReminderContext,
): boolean {
  const alarm = outlook.schedule.day(date).alarms.find((each) => ringsAsSerious(outlook, each));
  if (!alarm || !canDeliver(access)) return false;
  const { id, at } = restReminder(alarm, outlook.schedule.zone, false);
  return at > now && !data.alarms.reminded.includes(id);
}
