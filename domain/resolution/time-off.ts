import type { TimeOff } from '@/types/exceptions';

import type { Layer } from './claim';

export function timeOffLayer(ranges: readonly TimeOff[]): Layer {
  return ({ date }) => {
    const timeOff = ranges.find((range) => range.startDate <= date && date <= range.endDate);
    return (
      timeOff && [
        { source: { kind: 'timeOff', id: timeOff.id, timeOff }, time: null, serious: false, snooze: null },
      ]
    );
  };
}
