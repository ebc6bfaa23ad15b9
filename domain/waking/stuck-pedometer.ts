import { reportStuckPedometer, type RingAction } from '../rings/actions';
import { isSerious } from '../rings/mission';

/** Steps can be ahead of this report in the engine's queue, and then the pedometer works after all. */
export function reportStuckAt(steps: number): RingAction {
  return (records, moment, outlook) =>
    records.alarms.rings.find(isSerious)?.mission.steps === steps
      ? reportStuckPedometer(records, moment, outlook)
      : records;
}
