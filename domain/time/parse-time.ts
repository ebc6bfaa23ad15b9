import type { LocalTime } from '@/types/fields';

import { timeOf } from './dates';

export type ParsedTime = { time: LocalTime } | { error: string };

const LONGEST_TEXT = 40;
const UNREADABLE = { error: 'Type a time like 6:30, 630 or 6:30 pm.' };
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);
const SEPARATED = /^(\d{1,2})(?:\s*[:.,;h-]\s*|\s+)(\d{1,2})(?::00)?$/;
const RUN_TOGETHER = /^(\d{1,2}?)(\d\d)?\s*h?$/;

/** Reads a time as people type it. With no am or pm it is 24-hour time, unless `assumePm` says otherwise. */
export function parseTime(text: string, assumePm: boolean = false): ParsedTime {
  if (text.length > LONGEST_TEXT) return UNREADABLE;
  // NFKC turns full-width digits, colons and spaces into plain ones.
  const plain = text.normalize('NFKC').trim().toLowerCase();
  const named = NAMED_TIMES.get(plain);
  if (named) return { time: named };

  const [, digits = '', period] = /^(.*?)\s*(?:([ap])\.?\s*(?:m\.?)?)?$/.exec(plain) ?? [];
  const [, hourText, minuteText = '00'] = SEPARATED.exec(digits) ?? RUN_TOGETHER.exec(digits) ?? [];
  if (hourText === undefined) return UNREADABLE;

  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23) return { error: `There is no hour ${hour}. Hours run from 0 to 23.` };
  if (minuteText.length < 2) return { error: `Minutes need two digits, like ${hour}:0${minute}.` };
  if (minute > 59) return { error: `There is no minute ${minute}. Minutes run from 00 to 59.` };
  if ((period === 'a' && hour > 12) || (period === 'p' && hour === 0)) {
    return { error: `Hour ${hour} cannot be ${period}m. Use 1 to 12 with am or pm.` };
  }

  if (period === 'a') return { time: timeOf((hour % 12) * 60 + minute) };
  const afternoon = period === 'p' || (assumePm && hour > 0);
  return { time: timeOf((afternoon ? (hour % 12) + 12 : hour) * 60 + minute) };
}
