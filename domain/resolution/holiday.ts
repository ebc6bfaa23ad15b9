import type { SimpleRule } from '@/types/rule';

import { claimOf, type Layer } from './claim';
import type { RotaFinder } from './rota';

export function holidayLayer(rules: readonly SimpleRule[], rotaOn: RotaFinder): Layer {
  const claims = rules.map(claimOf);
  return ({ date, isRestHoliday }) => (isRestHoliday && !rotaOn(date)?.ringsOnHolidays ? claims : undefined);
}
