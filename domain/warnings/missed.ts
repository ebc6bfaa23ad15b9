import { describeNearAlarm, MISS_CAUSES } from '../describe';
import { joinWithAnd } from '../lists';
import { isUnseenMiss } from '../rings/records';
import type { Warning, WarningInput } from './warning';

export function getMissedWarning({ data, today, locale }: WarningInput): Warning | null {
  const missed = data.history.filter(isUnseenMiss);
  const last = missed.at(-1);
  if (!last) return null;

  const when = describeNearAlarm(last, today, locale.hour12);
  const causes = missed.map((ring) => MISS_CAUSES[ring.sounded]);
  const counts = Object.values(MISS_CAUSES)
    .filter((cause) => causes.includes(cause))
    .map((cause) => `${causes.filter((each) => each === cause).length} ${cause}`);
  const words =
    missed.length === 1
      ? { title: `Missed alarm ${when}`, text: `${last.label} ${MISS_CAUSES[last.sounded]}.` }
      : { title: `${missed.length} missed alarms`, text: `${joinWithAnd(counts)}. The last was ${when}.` };

  return {
    topic: 'missed',
    level: 'error',
    ...words,
    remedy: missed.some((ring) => ring.sounded !== 'yes') ? 'alarmCheck' : undefined,
    dismissal: 'missed',
  };
}
