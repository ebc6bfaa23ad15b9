import type { SimpleRule } from '@/types/rule';

import { claimOf, EMPTY_LAYER, type Layer } from './claim';
import type { RotaFinder } from './rota';

export function holidayLayer(rules: readonly SimpleRule[], rotaOn: RotaFinder): Layer {
  if (rules.length === 0) return EMPTY_LAYER;
  const claims = rules.map(claimOf);
  return ({ date, isRestHoliday }) => (isRestHoliday && !rotaOn(date)?.ringsOnHolidays ? claims : undefined);
}
