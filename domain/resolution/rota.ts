import type { LocalDate } from '@/types/fields';
import type { RotaRule, Shift } from '@/types/rule';

import { dayNumberOf } from '../time/dates';
import { EMPTY_LAYER, type Layer } from './claim';

export type RotaFinder = (date: LocalDate) => RotaRule | undefined;

/** `through` is the last date on which any rota counts, or null for no such date. */
export function rotaFinder(rotas: readonly RotaRule[], through: LocalDate | null = null): RotaFinder {
  return (date) =>
    rotas.length === 0 || date > (through ?? date)
      ? undefined
      : rotas.find((rota) => rota.startDate <= date && date <= (rota.endDate ?? date));
}

export function shiftOf(rota: RotaRule | undefined, code: string | undefined): Shift | null {
  return rota?.shifts.find((shift) => shift.code === code) ?? null;
}

export function rotaLayer(rotas: readonly RotaRule[], rotaOn: RotaFinder): Layer {
  if (rotas.length === 0) return EMPTY_LAYER;
  return ({ date, dayNumber }) => {
    const rule = rotaOn(date);
    if (!rule) return undefined;
    const index = (dayNumber - dayNumberOf(rule.startDate) + (rule.startDay ?? 1) - 1) % rule.pattern.length;
    const shift = shiftOf(rule, rule.pattern[index]);
    return [
      {
        source: { kind: 'rota', id: rule.id, rule, shift, cycleDay: index + 1 },
        time: shift?.time ?? null,
        serious: shift?.serious ?? false,
        snooze: rule,
      },
    ];
  };
}
