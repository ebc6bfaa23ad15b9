import { lapseNotice } from '@/domain/plan/notices';
import { acceptAnswer } from '@/domain/premium/entitlement';
import { lapseChanges } from '@/domain/premium/lapse-changes';
import type { Entitlement, Product } from '@/types/entitlement';

import { attempt } from './attempt';
import { type Billing, type Offer, type PurchaseResult, StoreOfflineError } from './billing';
import type { EngineLoop } from './engine-loop';

export type RestoreStatus = 'restored' | 'nothingToRestore' | 'offline' | 'failed';

/** The store, with each definite answer taken into the engine before the call resolves. */
export interface Purchases {
  getOffers(): Promise<Offer[]>;
  purchase(product: Product): Promise<PurchaseResult['status']>;
  restore(): Promise<RestoreStatus>;
  manageSubscription(): Promise<void>;
  /** An error or being offline leaves the last verified state. */
  verify(): Promise<void>;
}

export function createPurchases(billing: Billing, loop: EngineLoop): Purchases {
  let answers = 0;
  let buying: Promise<PurchaseResult['status']> | null = null;

  function accept(answer: Entitlement): Promise<void> {
    answers++;
    return loop.run(({ snapshot, vault, notices }) => {
      vault.record(acceptAnswer(snapshot.entitlement, answer, snapshot.now));
      if (snapshot.entitlement.premium && !answer.premium) {
        notices.push(lapseNotice(lapseChanges(snapshot, snapshot.now, 1)[0]?.date, snapshot.now));
      }
    });
  }

  async function buy(product: Product): Promise<PurchaseResult['status']> {
    const result = await attempt(() => billing.purchase(product), { status: 'failed' });
    if ('entitlement' in result) await accept(result.entitlement);
    return result.status;
  }

  billing.onChange((answer) => void accept(answer));

  return {
    getOffers: () => billing.getOffers(),
    manageSubscription: () => billing.manageSubscription(),

    // A second tap joins the purchase under way.
    purchase: (product) => (buying ??= buy(product).finally(() => (buying = null))),

    async restore() {
      try {
        const answer = await billing.restore();
        await accept(answer);
        return answer.premium ? 'restored' : 'nothingToRestore';
      } catch (error) {
        return error instanceof StoreOfflineError ? 'offline' : 'failed';
      }
    },

    async verify() {
      const answersBefore = answers;
      const answer = await attempt(() => billing.getEntitlement(), null);
      // A slow check must not undo a purchase that finished while it was out.
      if (answer && answers === answersBefore) await accept(answer);
    },
  };
}
