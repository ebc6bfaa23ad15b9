import { useEffect } from 'react';

import { LAST_PAGE, pageOf } from '@/domain/calendar/month-layout';
import { useEngine } from '@/hooks/engine-provider';
import { type Pager, usePager } from '@/hooks/use-pager';

/** Starts on this month. Whoever leaves the Calendar there finds it on the new one when the month ends. */
export function useMonthPager(): Pager {
  const { store } = useEngine();
  const pager = usePager(pageOf(store.getState().today), LAST_PAGE);
  const { page, turnTo } = pager;

  useEffect(
    () =>
      store.subscribe(({ today }, before) => {
        if (page === pageOf(before.today) && page !== pageOf(today)) turnTo(pageOf(today));
      }),
    [page, store, turnTo],
  );

  return pager;
}
