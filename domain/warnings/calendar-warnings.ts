import type { AlarmCheck } from '../access/alarm-checks';
import { sortedBy } from '../lists';
import { getMissedWarning } from './missed';
import { motionWarning, phoneWarning } from './phone';
import { getLapseWarning, planEndingWarning } from './premium';
import { damageWarning, failedSaveWarning, unreadableWarning } from './storage';
import { type Warning, WARNING_LEVELS, type WarningInput } from './warning';

/** Everything that the Calendar warns of, the most urgent first. */
export function calendarWarnings(input: WarningInput, checks: readonly AlarmCheck[]): Warning[] {
  const warnings = [
    unreadableWarning(input),
    damageWarning(input),
    failedSaveWarning(input),
    getMissedWarning(input),
    // An alarm that is sure to change must not hide behind a risk that the user has chosen to live with.
    getLapseWarning(input),
    planEndingWarning(input),
    ...checks.map(phoneWarning),
    motionWarning(input),
  ].filter((warning) => warning !== null);
  return sortedBy(warnings, ({ level }) => WARNING_LEVELS.indexOf(level));
}
