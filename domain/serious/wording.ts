import { TRIAL_USES } from '@/constants/limits';

import { monthName } from '../time/format';
import type { SeriousDay } from './quota';

export const FREE_ALLOWANCE = `${TRIAL_USES} trials, then 1 use a month`;

/** In a list: "Trial", "March's use", or why the date rings as a regular alarm. */
export function statusLabel({ date, status }: SeriousDay): string {
  if (status.rings)
    return { trial: 'Trial', monthly: `${monthName(date)}'s use`, premium: 'Premium' }[status.use];
  return `${status.reason === 'noUses' ? 'No use left' : "Steps can't be counted"}, so it rings as regular`;
}
