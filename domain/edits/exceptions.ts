import {
  type DateOverride,
  DateOverrideSchema,
  type ExtraAlarm,
  ExtraAlarmSchema,
  SeriousDateSchema,
  type TimeOff,
  TimeOffSchema,
} from '@/types/exceptions';
import type { LocalDate } from '@/types/fields';

import { upsert, without } from '../lists';
import { type Edit, refuse, requireNotPast, requirePremium, validated } from './edit';

// Deleting never needs Premium, so that what a lapse leaves behind can be cleared away.

export function setSeriousDate(date: LocalDate, enabled: boolean): Edit {
  return (context) => {
    const row = validated(SeriousDateSchema, { date, enabled });
    requireNotPast(context, date);
    const others = without(context.data.seriousDates, (other) => other.date === date);
    return { seriousDates: enabled ? [...others, row] : others };
  };
}

export function saveOverride(draft: DateOverride): Edit {
  return (context) => {
    requirePremium(context);
    const override = validated(DateOverrideSchema, draft);
    requireNotPast(context, override.date);
    return {
      overrides: upsert(context.data.overrides, override, 'date'),
      ...(override.serious === false && setSeriousDate(override.date, false)(context)),
    };
  };
}

export function deleteOverride(date: LocalDate): Edit {
  return ({ data }) => ({ overrides: data.overrides.filter((override) => override.date !== date) });
}

export function saveExtra(draft: ExtraAlarm): Edit {
  return (context) => {
    requirePremium(context);
    const extra = validated(ExtraAlarmSchema, draft);
    if (extra.date !== null) requireNotPast(context, extra.date);
    else if (extra.weekdays.length === 0) refuse('Pick at least one day.');
    return { extras: upsert(context.data.extras, extra, 'id') };
  };
}

export function deleteExtra(id: string): Edit {
  return ({ data }) => ({ extras: data.extras.filter((extra) => extra.id !== id) });
}

export function saveTimeOff(draft: TimeOff): Edit {
  return (context) => {
    requirePremium(context);
    const range = validated(TimeOffSchema, draft);
    if (range.endDate < range.startDate) refuse('The last day comes before the first.');
    requireNotPast(context, range.endDate);
    return { timeOff: upsert(context.data.timeOff, range, 'id') };
  };
}

export function deleteTimeOff(id: string): Edit {
  return ({ data }) => ({ timeOff: data.timeOff.filter((range) => range.id !== id) });
}

/** "I work this holiday", by the holiday's keys, for every year. */
export function setHolidayWorked(keys: readonly string[], worked: boolean): Edit {
  return ({ data }) => {
    const others = data.workedHolidays.filter((key) => !keys.includes(key));
    return { workedHolidays: worked ? [...others, ...keys] : others };
  };
}
