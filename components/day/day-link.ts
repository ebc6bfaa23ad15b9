import type { Href } from 'expo-router';

import type { LocalDate } from '@/types/fields';

export function dayLink(date: LocalDate): Href {
  return { pathname: '/day/[date]', params: { date } };
}
