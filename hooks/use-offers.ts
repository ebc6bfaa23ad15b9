import { useQuery } from '@tanstack/react-query';

import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { storeClient } from '@/hooks/store-client';
import { failureOf, type Offer, type StoreFailure } from '@/services/billing';
import { byDeadline } from '@/services/deadlines';
import type { Purchases } from '@/services/purchases';

export type OffersState =
  { status: 'loading' } | { status: 'ready'; offers: Offer[] } | { status: StoreFailure; retry: () => void };

/** The store's prices, asked for again each time the screen opens or the app returns to it. */
export function useOffers(purchases: Purchases): OffersState {
  const { clock } = useEngine().device;
  const foreground = useEngineState((state) => state.foreground);

  async function load(): Promise<Offer[]> {
    const offers = await byDeadline(clock, purchases.getOffers());
    if (offers.length === 0) throw new Error('The store returned no products.');
    return offers;
  }

  const { data, error, refetch } = useQuery(
    { queryKey: ['offers'], queryFn: load, enabled: foreground },
    storeClient(purchases),
  );
  if (data) return { status: 'ready', offers: data };
  return error ? { status: failureOf(error), retry: () => void refetch() } : { status: 'loading' };
}
