import type { LocalTime } from '@/types/fields';

import { type ParsedTime, parseTime } from '../time/parse-time';

/** No "am" or "pm", and none of the 24-hour notations "0630" and "6h30". */
const WITHOUT_PERIOD = /^[1-9][^a-z]*$/i;

/**
 * Parses `text` typed over `previousTime` in a time picker. With `hour12`, text without a period keeps the period of
 * `previousTime`. Hour 12 is noon unless `previousTime` is in the midnight hour.
 */
export function parsePickerTime(text: string, previousTime: LocalTime, hour12: boolean): ParsedTime {
  const keepsPeriod = hour12 && WITHOUT_PERIOD.test(text.normalize('NFKC').trim());
  const parsed = parseTime(text, keepsPeriod && previousTime >= '12:00');
  const isMidnightHour =
    keepsPeriod && previousTime < '01:00' && 'time' in parsed && parsed.time.startsWith('12:');
  return isMidnightHour ? parseTime(`${text} am`) : parsed;
}

/** Examples for the picker's text field. They state how `parsePickerTime` reads a time without a period. */
export function getPickerHint(previousTime: LocalTime, hour12: boolean): string {
  if (!hour12) return 'Like 630 or 18:30';
  return previousTime >= '12:00' ? '630 means 6:30 PM. Add am for the morning.' : 'Like 630 or 6:30 pm';
}
