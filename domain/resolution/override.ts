import type { DateOverride } from '@/types/exceptions';

import { EMPTY_LAYER, type Layer } from './claim';
import { type RotaFinder, shiftOf } from './rota';

export function overrideLayer(overrides: readonly DateOverride[], rotaOn: RotaFinder): Layer {
  if (overrides.length === 0) return EMPTY_LAYER;
  const byDate = new Map(overrides.map((override) => [override.date, override]));
  return ({ date }) => {
    const override = byDate.get(date);
    if (!override) return undefined;
    // A swap follows its shift when the rota's times change, and keeps its own time if the shift goes.
    const shift = override.shiftCode ? shiftOf(rotaOn(date), override.shiftCode) : null;
    return [
      {
        source: { kind: 'override', id: 'override', override, shift },
        time: shift?.time ?? override.time,
        serious: override.serious ?? shift?.serious ?? null,
        snooze: null,
      },
    ];
  };
}
