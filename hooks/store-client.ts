import { QueryClient } from '@tanstack/react-query';

import type { Purchases } from '@/services/purchases';

const clients = new WeakMap<Purchases, QueryClient>();

/**
 * Each engine's own client, made on first use. With no provider at the root, the library is not even loaded at
 * start-up, and a purchase in flight outlives the screen that began it.
 */
export function storeClient(purchases: Purchases): QueryClient {
  // The store says for itself when it is offline, so nothing is paused on a guess.
  const options = { networkMode: 'always', retry: false } as const;
  const client =
    clients.get(purchases) ?? new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  clients.set(purchases, client);
  return client;
}
