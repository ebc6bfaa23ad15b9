import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/navigation/MissingScreen';
import { CALENDAR_YEARS } from '@/constants/limits';

export function MissingDate(): ReactElement {
  return (
    <MissingScreen
      title="That date isn't on the calendar"
      text={`The link doesn't name a real date from ${CALENDAR_YEARS.min} to ${CALENDAR_YEARS.max}. Pick the day on the Calendar instead.`}
    />
  );
}
