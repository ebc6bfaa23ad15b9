import { weekOrder } from '@/domain/time/dates';
import { weekdayName } from '@/domain/time/format';

export function weekdayLabels(firstWeekday: number): { weekday: number; name: string; initial: string }[] {
  return weekOrder(firstWeekday).map((weekday) => {
    const name = weekdayName(weekday);
    return { weekday, name, initial: name.charAt(0) };
  });
}
