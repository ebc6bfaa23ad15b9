import type { Entitlement, Product } from '@/types/entitlement';
import type { Instant } from '@/types/fields';

import { emptyAccount, grant, periodEnd, type Account } from './account';
import type { PurchaseOutcome, StandInStore } from './stand-in-store';

/** What can happen on the store's side, outside the app. */
export interface StoreControls {
  /** Ends the next purchase this way, with no confirmation sheet. Null brings the sheet back. */
  nextResult(outcome: PurchaseOutcome | null): Promise<void>;
  /** Closes the open sheet. A purchase that it was confirming ends with `outcome`. */
  closeSheet(outcome?: PurchaseOutcome): Promise<void>;
  approvePending(): Promise<void>;
  declinePending(): Promise<void>;
  /** A purchase or a change of plan made elsewhere: in the store's own app, or on another phone. */
  grant(product: Product): Promise<void>;
  /** Ends everything that the account owns, now. */
  lapse(): Promise<void>;
  /** Takes back the product in force. A plan left running beside lifetime takes over. */
  refund(): Promise<void>;
  /** The plan runs to the end of its period, then expires. */
  cancelRenewal(): Promise<void>;
  /** The next renewal is not paid: 16 days of grace follow, then the plan expires. */
  failRenewal(): Promise<void>;
  /** Starts those 16 days now. */
  enterGrace(): Promise<void>;
  fixPayment(): Promise<void>;
  setOnline(online: boolean): Promise<void>;
  failOffers(fail: boolean): Promise<void>;
  /** The truth, whatever the app believes. */
  entitlement(): Entitlement;
}

type Subscription = NonNullable<Account['subscription']>;

/** `perform` runs each action, and resolves when its consequences have played out. */
export function createStoreControls(
  store: () => StandInStore,
  perform: (action: () => void) => Promise<void> = async (action) => action(),
): StoreControls {
  const change = (edit: (account: Account, now: Instant) => void): Promise<void> =>
    perform(() => store().change(edit));
  const changePlan = (edit: (plan: Subscription, now: Instant) => Partial<Subscription>): Promise<void> =>
    change(({ subscription }, now) => subscription && Object.assign(subscription, edit(subscription, now)));

  return {
    nextResult: (nextResult) => perform(() => store().state.setState({ nextResult })),
    closeSheet: (outcome) => perform(() => store().closeSheet(outcome)),
    approvePending: () =>
      change((account, now) => account.awaitingApproval && grant(account, account.awaitingApproval, now)),
    declinePending: () => change((account) => Object.assign(account, { awaitingApproval: null })),
    grant: (product) => change((account, now) => grant(account, product, now)),
    lapse: () => change((account) => Object.assign(account, emptyAccount())),
    refund: () =>
      change((account) =>
        Object.assign(account, account.lifetime ? { lifetime: false } : { subscription: null }),
      ),
    cancelRenewal: () => changePlan(() => ({ renewsAs: null })),
    failRenewal: () => changePlan(({ payment }) => (payment === 'good' ? { payment: 'willFail' } : {})),
    enterGrace: () => changePlan((_, now) => ({ payment: 'inGrace', endsAt: periodEnd('grace', now) })),
    fixPayment: () =>
      changePlan(({ payment, plan, endsAt }, now) => ({
        payment: 'good',
        endsAt: payment === 'inGrace' ? periodEnd(plan, now) : endsAt,
      })),
    setOnline: (online) => perform(() => store().setOnline(online)),
    failOffers: (offersFail) => perform(() => store().state.setState({ offersFail })),
    entitlement: () => store().entitlement(),
  };
}
