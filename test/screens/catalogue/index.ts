import type { Catalogue } from '../screen-state';
import { CALENDAR_STATES } from './calendar';
import { DAY_STATES } from './day';
import { PREMIUM_STATES } from './premium';
import { RULES_STATES } from './rules';
import { SETTINGS_STATES } from './settings';
import { WAKING_STATES } from './waking';

/** Every screen and state. The audit and the screenshot runner both iterate over it. */
export const CATALOGUE: Catalogue = {
  ...CALENDAR_STATES,
  ...DAY_STATES,
  ...RULES_STATES,
  ...WAKING_STATES,
  ...PREMIUM_STATES,
  ...SETTINGS_STATES,
};
