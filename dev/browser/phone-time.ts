import { DateTime } from 'luxon';

import type { Instant } from '@/types/fields';

import { phone } from './browser-phone';

/** Formats in the phone's zone. `t` in the Luxon format is the time, in the phone's 12 or 24 hours. */
export function phoneTime(format: string, instant: Instant = phone.system.clock.now()): string {
  const { clock, locale } = phone.system;
  const time = locale().hour12 ? 'h:mm a' : 'H:mm';
  return DateTime.fromMillis(instant, { zone: clock.zone(), locale: 'en-US' }).toFormat(
    format.replace('t', time),
  );
}
