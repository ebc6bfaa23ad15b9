import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from '@/services/device';
import type { Locale } from '@/types/settings';

export const clock: Clock = {
  now: () => Date.now(),
  zone: () => getCalendars()[0].timeZone ?? 'UTC',
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds);
    return () => clearTimeout(timer);
  },
};

export function locale(): Locale {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  return {
    region: getLocales()[0].regionCode,
    hour12: uses24hourClock === false,
    // The library counts from Sunday as 1.
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
