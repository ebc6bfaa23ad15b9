import type { Href } from 'expo-router';

import type { LocalDate } from '@/types/fields';

export function dayLink(date: LocalDate): Href {
  return { pathname: '/day/[date]', params: { date } };
}

/** With `serious`, the editor opens with Serious already off. */
export function overrideLink(date: LocalDate, serious?: 'off'): Href {
  return { pathname: '/override/[date]', params: { date, ...(serious && { serious }) } };
}
