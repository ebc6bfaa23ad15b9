import type { Instant, LocalDate, LocalTime } from '@/types/fields';
import type { Ring } from '@/types/ring';
import type { Locale } from '@/types/settings';
import type { RingRecords } from '@/types/stored-data';

import { describeAlarm } from '../describe';
import { sortedBy } from '../lists';
import { type Outlook, ringsAsSerious } from '../outlook';
import type { DayAlarm } from '../resolution/resolve-day';
import { canSkip } from '../rings/actions';
import { skippedAhead } from '../rings/skipped';
import { formatRelativeDate, formatWait } from '../time/format';

interface ComingUpInput {
  now: Instant;
  today: LocalDate;
  next: DayAlarm | null;
  outlook: Outlook;
  locale: Locale;
  data: RingRecords;
}

export interface Countdown {
  heading: string;
  date: LocalDate;
  time: LocalTime;
  /** "in 9 h 12 min". */
  wait: string;
  serious: boolean;
  /** All of it, for screen readers. */
  label: string;
}

export interface ComingUp {
  /** Null where nothing is going to ring. */
  countdown: Countdown | null;
  /** The snooze that is being counted down. */
  snoozed: Ring | null;
  /** The alarm that is being counted down, where "I'm already up" applies to it. */
  skippable: DayAlarm | null;
  skipped: DayAlarm[];
}

/** What the next-alarm card says and offers. A snooze comes before any other alarm. */
export function comingUp({ now, today, next, outlook, locale, data }: ComingUpInput): ComingUp {
  const nothing = { countdown: null, snoozed: null, skippable: null, skipped: skippedAhead(outlook, now) };

  function countdownTo(at: Instant, heading: string, date: LocalDate, serious: boolean): Countdown {
    const time = outlook.schedule.zone.timeAt(at);
    const wait = `in ${formatWait(at - now)}`;
    const when = describeAlarm({ date, time }, today, locale.hour12);
    return {
      heading,
      date,
      time,
      wait,
      serious,
      label: `Next alarm ${when}, ${wait}${serious ? ', Serious' : ''}`,
    };
  }

  const snoozed = sortedBy(data.alarms.rings, (ring) => ring.soundsAt).find(
    (ring) => ring.state === 'snoozed',
  );
  if (snoozed) {
    return {
      ...nothing,
      snoozed,
      countdown: countdownTo(snoozed.soundsAt, 'Snoozed until', snoozed.date, false),
    };
  }
  if (!next) return nothing;

  const heading = `Next alarm · ${formatRelativeDate(next.date, today)}`;
  return {
    ...nothing,
    countdown: countdownTo(next.at, heading, next.date, ringsAsSerious(outlook, next)),
    skippable: canSkip(outlook, next, now) ? next : null,
  };
}
