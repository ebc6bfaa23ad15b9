import { joinWithAnd } from '../lists';
import { isUnseenMiss } from '../rings/records';
import { formatRelativeDate, formatTime } from '../time/format';
import type { Warning, WarningInput } from './warning';

const UNANSWERED = 'rang with no answer';
const UNHEARD = 'could not ring';

export function missedWarning({ data, today, locale }: WarningInput): Warning | null {
  const missed = data.history.filter(isUnseenMiss);
  const last = missed.at(-1);
  if (!last) return null;

  const when = `${formatRelativeDate(last.date, today)} at ${formatTime(last.time, locale.hour12)}`;
  const unheard = missed.filter((ring) => ring.sounded === 'no').length;
  const counts = Object.entries({ [UNANSWERED]: missed.length - unheard, [UNHEARD]: unheard })
    .filter(([, count]) => count > 0)
    .map(([what, count]) => `${count} ${what}`);
  const words =
    missed.length === 1
      ? { title: `Missed alarm ${when}`, text: `${last.label} ${unheard ? UNHEARD : UNANSWERED}.` }
      : { title: `${missed.length} missed alarms`, text: `${joinWithAnd(counts)}. The last was ${when}.` };

  return {
    topic: 'missed',
    level: 'error',
    ...words,
    remedy: missed.some((ring) => ring.sounded !== 'yes') ? 'alarmCheck' : undefined,
    dismissal: 'missed',
  };
}
