import type { TimeOff } from '@/types/exceptions';

import { EMPTY_LAYER, type Layer } from './claim';

export function timeOffLayer(ranges: readonly TimeOff[]): Layer {
  if (ranges.length === 0) return EMPTY_LAYER;
  return ({ date }) => {
    const timeOff = ranges.find((range) => range.startDate <= date && date <= range.endDate);
    return (
      timeOff && [
        { source: { kind: 'timeOff', id: timeOff.id, timeOff }, time: null, serious: false, snooze: null },
      ]
    );
  };
}
