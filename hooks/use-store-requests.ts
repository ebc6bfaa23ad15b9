import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { holds, samePlan } from '@/domain/premium/offers';
import {
  inOneLine,
  isProduct,
  outcomeMessage,
  pendingMessage,
  type StoreMessage,
  type StoreOutcome,
  type StoreRequest,
  thanksMessage,
} from '@/domain/premium/store-messages';
import { wakingOf } from '@/domain/waking/stage';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { storeClient } from '@/hooks/store-client';
import { useToast } from '@/hooks/toast-provider';
import type { EngineState } from '@/services/engine-state';
import type { Purchases } from '@/services/purchases';
import type { Entitlement, Product } from '@/types/entitlement';

export interface StoreRequests {
  send: (request: StoreRequest) => void;
  /** Also one that another screen began. */
  inFlight: StoreRequest | undefined;
  /** The product in flight, or else the one that is pending. */
  buying: Product | undefined;
  /** How this screen's last request ended, or else that a purchase is pending. */
  message: StoreMessage | null;
  clearMessage: () => void;
}

interface Reply {
  message: StoreMessage | null;
  /** The message is true only while the plan stays as this. */
  after: Entitlement;
}

/** News from the store waits while the app is off screen or an alarm has taken it over. */
export function canTakeNews({ foreground, data, completedMission }: EngineState): boolean {
  return foreground && wakingOf(data.alarms.rings, completedMission) === null;
}

function call(purchases: Purchases, request: StoreRequest): Promise<StoreOutcome> {
  if (isProduct(request)) return purchases.purchase(request);
  return request === 'restore' ? purchases.restore() : purchases.manageSubscription();
}

/** Buys, restores or opens the store, one at a time. An answer that outlasts the screen comes as a toast. */
export function useStoreRequests(purchases: Purchases): StoreRequests {
  const { store } = useEngine();
  const toast = useToast();
  const client = storeClient(purchases);
  const pending = useStore(purchases.pending);
  const current = useEngineState((state) => state.entitlement);
  const closed = useRef(false);

  useEffect(() => {
    closed.current = false;
    return () => void (closed.current = true);
  }, []);

  function toastIfClosed(newsIn: (state: EngineState) => StoreMessage | null): void {
    const stop = store.subscribe(check);
    function check(state: EngineState): void {
      const news = canTakeNews(state) && newsIn(state);
      if (!news) return;
      stop();
      if (closed.current) toast.show(inOneLine(news));
    }
    check(store.getState());
  }

  async function perform(request: StoreRequest): Promise<Reply> {
    const before = store.getState().entitlement;
    const outcome = await call(purchases, request);
    const after = store.getState().entitlement;
    // The store is reachable again, so an offers error such as "You're offline" is stale.
    if (outcome !== 'offline')
      void client.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
    const message = outcomeMessage(request, outcome, before, after);
    if (message) toastIfClosed(() => message);
    if (outcome !== 'pending' || !isProduct(request)) return { message, after };

    toastIfClosed(({ entitlement }) =>
      holds(entitlement, request) ? thanksMessage(entitlement, before.premium) : null,
    );
    // `pending` says it from here on, for as long as it is true.
    return { message: null, after };
  }

  const { data, mutate, reset } = useMutation({ mutationFn: perform }, client);
  const [inFlight] = useMutationState(
    { filters: { status: 'pending' }, select: ({ state }) => state.variables as StoreRequest },
    client,
  );

  return {
    send: (request) => {
      if (client.isMutating() === 0) mutate(request);
    },
    inFlight,
    buying: inFlight && isProduct(inFlight) ? inFlight : (pending ?? undefined),
    message: (data && samePlan(data.after, current) && data.message) || (pending && pendingMessage(pending)),
    clearMessage: reset,
  };
}
