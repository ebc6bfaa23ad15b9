import { Temporal } from 'temporal-polyfill';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Temporal is exact and slow, and a soak asks it the same few thousand questions. */
function remembered<Args extends unknown[], T>(compute: (...args: Args) => T) {
  const answers = new Map<string, T>();
  return (...args: Args) => {
    const key = args.join();
    if (!answers.has(key)) answers.set(key, compute(...args));
    return answers.get(key)!;
  };
}

export const plainDate = remembered((date: string) => {
  const { day, dayOfWeek, daysInMonth } = Temporal.PlainDate.from(date);
  const serial = Temporal.PlainDate.from('2000-01-01').until(date).days;
  return { day, daysInMonth, serial, weekday: dayOfWeek % 7 };
});

export const plusDays = remembered((date: string, days: number) =>
  Temporal.PlainDate.from(date).add({ days }).toString(),
);

/** A repeated time is its first passing, and a skipped one is the first minute after the gap. */
export const instantOf = remembered((date: string, time: string, zone: string) => {
  const wall = Temporal.PlainDateTime.from(`${date}T${time}`);
  const first = wall.toZonedDateTime(zone, { disambiguation: 'earlier' });
  return (first.toPlainDateTime().equals(wall) ? first : first.getTimeZoneTransition('next')!)
    .epochMilliseconds;
});

export const wallClock = (at: number, zone: string) =>
  Temporal.Instant.fromEpochMilliseconds(at).toZonedDateTimeISO(zone).toPlainDateTime().toString();

const QUARTER = 15 * MINUTE;
const dateOfQuarter = remembered((quarter: number, zone: string) =>
  wallClock(quarter * QUARTER, zone).slice(0, 10),
);

export const dateAt = (at: number, zone: string) => dateOfQuarter(Math.floor(at / QUARTER), zone);

const repeatOfQuarter = remembered((quarter: number, zone: string) => {
  const [date, time] = wallClock(quarter * QUARTER, zone).split('T');
  return quarter * QUARTER - instantOf(date, time, zone);
});

/** How long before `at` the wall showed the same time, where the clocks have just gone back. Otherwise 0. */
export const shownBefore = (at: number, zone: string) => repeatOfQuarter(Math.floor(at / QUARTER), zone);
