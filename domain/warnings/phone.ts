import { WINDOW_DAYS } from '@/constants/limits';

import type { AlarmCheck, CheckTopic } from '../access/alarm-checks';
import { findDays } from '../resolution/schedule';
import { motionBlock } from '../serious/motion';
import { formatShortDate } from '../time/format';
import type { Warning, WarningInput } from './warning';

/** Many phones come with these, and alarms ring in spite of them, so they are left to Alarm check. */
const MINOR_TOPICS: CheckTopic[] = ['battery', 'fullScreen'];

export function phoneWarning({ topic, ok, blocking, title, detail, fix }: AlarmCheck): Warning | null {
  if (ok || MINOR_TOPICS.includes(topic)) return null;
  const level = blocking ? 'error' : fix ? 'warning' : 'standing';
  return { topic, level, title, text: detail, remedy: 'alarmCheck' };
}

export function motionWarning({ motion, outlook, today }: WarningInput): Warning | null {
  const block = motionBlock(motion);
  if (!block) return null;
  const search = { from: today, within: WINDOW_DAYS, count: 1 };
  const [day] = findDays(outlook.schedule, search, ({ date }) => outlook.forecast(date)?.rings === false);
  if (!day) return null;

  const text = `Steps can't be counted, so your Serious Alarm on ${formatShortDate(day.date, today)} will ring as a regular alarm.`;
  return block === 'denied'
    ? { topic: 'motion', level: 'warning', title: 'Motion access is off', text, remedy: 'allowMotion' }
    : { topic: 'motion', level: 'standing', title: 'No step counter for Serious Alarm', text };
}
