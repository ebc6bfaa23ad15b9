import { describeNearAlarm } from '@/domain/describe';
import { displacedDate } from '@/domain/serious/displaced';
import { formatShortDate, formatWait } from '@/domain/time/format';
import type { Rule } from '@/types/rule';

import type { EngineState } from './engine-state';

function isSerious(rule: Rule): boolean {
  return rule.kind === 'rota' ? rule.shifts.some((shift) => shift.serious) : rule.serious;
}

/** Names the real next alarm, and any date that the edit leaves without its Serious use. */
export function saveConfirmation(before: EngineState, after: EngineState): string {
  const { next, now, today, locale, data, entitlement } = after;
  if (!next) return 'No alarm is coming up.';
  const when = describeNearAlarm(next, today, locale.hour12);
  const nextAlarm = `Next alarm ${when}, in ${formatWait(next.at - now)}.`;

  const usesAreShared = !entitlement.premium && (data.seriousDates.length > 0 || data.rules.some(isSerious));
  const displaced = usesAreShared && displacedDate(before.outlook, after.outlook, today);
  return displaced ? `${nextAlarm} ${formatShortDate(displaced, today)} loses its Serious use.` : nextAlarm;
}
