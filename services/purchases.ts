import { createStore, type StoreApi } from 'zustand/vanilla';

import { lapseNotice } from '@/domain/plan/notices';
import { acceptAnswer } from '@/domain/premium/entitlement';
import { lapseChanges } from '@/domain/premium/lapse-changes';
import { holds } from '@/domain/premium/offers';
import type { Entitlement, Product } from '@/types/entitlement';

import { attempt, succeeds } from './attempt';
import { type Billing, failureOf, type Offer, type PurchaseResult, type StoreFailure } from './billing';
import type { EngineLoop } from './engine-loop';

type PurchaseStatus = PurchaseResult['status'];
type RestoreStatus = 'restored' | 'nothingToRestore' | StoreFailure;

/** The store, with each definite answer taken into the engine before the call resolves. */
export interface Purchases {
  /** The product that awaits approval or payment. A store never says that one was declined, so it blocks nothing. */
  pending: StoreApi<Product | null>;
  getOffers(): Promise<Offer[]>;
  purchase(product: Product): Promise<PurchaseStatus>;
  restore(): Promise<RestoreStatus>;
  manageSubscription(): Promise<'opened' | StoreFailure>;
  /** An error or being offline leaves the last verified state. */
  verify(): Promise<void>;
}

export function createPurchases(billing: Billing, loop: EngineLoop): Purchases {
  const pending = createStore<Product | null>(() => null);
  let tickets = 0;
  let newestAccepted = 0;
  let buying: Promise<PurchaseStatus> | null = null;
  let restoring: Promise<RestoreStatus> | null = null;

  /** Answers can overtake each other, and the one with the latest ticket stands. News takes its ticket on arrival. */
  function accept(answer: Entitlement, ticket: number = ++tickets): Promise<void> {
    return loop.run(({ snapshot, vault, notices }) => {
      if (ticket < newestAccepted) return;
      newestAccepted = ticket;
      vault.record(acceptAnswer(snapshot.entitlement, answer, snapshot.now));
      pending.setState((product) => (product && holds(answer, product) ? null : product));
      if (snapshot.entitlement.premium && !answer.premium) {
        notices.push(lapseNotice(lapseChanges(snapshot, snapshot.now, 1)[0]?.date, snapshot.now));
      }
    });
  }

  /** A reply is only as fresh as its question, so a slow one cannot undo a purchase made while it was out. */
  async function ask(question: () => Promise<Entitlement>): Promise<void> {
    const ticket = ++tickets;
    await accept(await question(), ticket);
  }

  async function buy(product: Product): Promise<PurchaseStatus> {
    const result = await attempt(() => billing.purchase(product), { status: 'failed' });
    if (result.status === 'pending') pending.setState(product);
    if ('entitlement' in result) {
      await accept(result.entitlement);
      pending.setState(null);
    }
    return result.status;
  }

  async function restore(): Promise<RestoreStatus> {
    try {
      await ask(() => billing.restore());
      return loop.store.getState().entitlement.premium ? 'restored' : 'nothingToRestore';
    } catch (error) {
      return failureOf(error);
    }
  }

  billing.onChange((answer) => void accept(answer));

  return {
    pending,
    getOffers: () => billing.getOffers(),
    manageSubscription: () => billing.manageSubscription().then(() => 'opened', failureOf),
    // A second tap joins the call under way.
    purchase: (product) => (buying ??= buy(product).finally(() => (buying = null))),
    restore: () => (restoring ??= restore().finally(() => (restoring = null))),
    async verify() {
      await succeeds(() => ask(() => billing.getEntitlement()));
    },
  };
}
