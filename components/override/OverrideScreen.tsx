import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingDate } from '@/components/navigation/MissingDate';
import { OverrideEditor } from '@/components/override/OverrideEditor';
import { isCalendarDate } from '@/domain/time/dates';

export function OverrideScreen(): ReactElement {
  const { date, serious } = useLocalSearchParams<{ date: string; serious?: string }>();
  if (!isCalendarDate(date)) return <MissingDate />;
  return <OverrideEditor key={date} date={date} seriousOff={serious === 'off'} />;
}
