import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { StoreOfflineError, type Billing, type Offer, type PurchaseResult } from '@/services/billing';
import type { Unsubscribe } from '@/services/device';
import type { Entitlement, Product } from '@/types/entitlement';
import type { Instant } from '@/types/fields';

import { AccountSchema, billUntil, emptyAccount, entitlementOf, grant, owns, type Account } from './account';
import { offersIn } from './prices';

export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

type Sheet = { kind: 'confirm'; offer: Offer; answer(outcome: PurchaseOutcome): void } | { kind: 'manage' };

export const SavedStoreSchema = v.object({
  account: AccountSchema,
  online: v.boolean(),
  offersFail: v.boolean(),
  /** Ends the next purchase, in place of the confirmation sheet. */
  nextResult: v.nullable(v.picklist(PURCHASE_OUTCOMES)),
});

export type SavedStore = v.InferOutput<typeof SavedStoreSchema>;

/** An app store that lives in memory and charges nobody. */
export class StandInStore implements Billing {
  readonly state = createStore<SavedStore & { sheet: Sheet | null }>(() => ({
    account: emptyAccount(),
    online: true,
    offersFail: false,
    nextResult: null,
    sheet: null,
  }));
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();
  private hasNews = false;

  constructor(
    private readonly phone: { now(): Instant; region(): string | null },
    saved?: SavedStore,
  ) {
    if (saved) this.state.setState(saved);
  }

  async getOffers(): Promise<Offer[]> {
    this.requireOnline();
    if (this.state.getState().offersFail) throw new Error('The store returned no products.');
    return offersIn(this.phone.region());
  }

  async purchase(product: Product): Promise<PurchaseResult> {
    this.catchUp();
    const { online, account, nextResult, sheet } = this.state.getState();
    if (!online) return { status: 'offline' };
    if (sheet?.kind === 'confirm') return { status: 'failed' };
    this.state.setState({ nextResult: null });
    if (owns(account, product)) return { status: 'alreadyOwned', entitlement: this.entitlement() };

    const status = nextResult ?? (await this.confirm(product));
    if (!this.state.getState().online) return { status: 'offline' };
    if (status === 'pending') this.change((draft) => void (draft.awaitingApproval = product));
    if (status !== 'purchased') return { status };
    this.change((draft, now) => grant(draft, product, now));
    return { status, entitlement: this.entitlement() };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    this.requireOnline();
    this.catchUp();
    return this.entitlement();
  }

  onChange(listener: (entitlement: Entitlement) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async manageSubscription(): Promise<void> {
    this.requireOnline();
    this.closeSheet();
    this.state.setState({ sheet: { kind: 'manage' } });
  }

  entitlement(): Entitlement {
    return entitlementOf(this.state.getState().account, this.phone.now());
  }

  /** Edits the account, and tells the app if that changes what it is entitled to. */
  change(edit: (account: Account, now: Instant) => void): void {
    const now = this.phone.now();
    const before = this.state.getState().account;
    const account = { ...before, subscription: before.subscription && { ...before.subscription } };
    billUntil(account, now);
    edit(account, now);
    this.state.setState({ account });
    this.hasNews ||=
      JSON.stringify(entitlementOf(before, now)) !== JSON.stringify(entitlementOf(account, now));
    this.tellNews();
  }

  /** Infinity without a subscription. */
  nextEventAt(): Instant {
    return this.state.getState().account.subscription?.endsAt ?? Infinity;
  }

  /** Call when time has passed. */
  catchUp(): void {
    if (this.nextEventAt() <= this.phone.now()) this.change(billUntil);
  }

  setOnline(online: boolean): void {
    this.state.setState({ online });
    this.tellNews();
  }

  closeSheet(outcome: PurchaseOutcome = 'cancelled'): void {
    const { sheet } = this.state.getState();
    if (sheet) this.state.setState({ sheet: null });
    if (sheet?.kind === 'confirm') sheet.answer(outcome);
  }

  /** The app has died. */
  disconnect(): void {
    this.listeners.clear();
    this.closeSheet();
  }

  private confirm(product: Product): Promise<PurchaseOutcome> {
    const offer = offersIn(this.phone.region()).find((it) => it.product === product);
    return new Promise((answer) => {
      if (offer) this.state.setState({ sheet: { kind: 'confirm', offer, answer } });
      else answer('failed');
    });
  }

  private tellNews(): void {
    if (!this.hasNews || !this.state.getState().online) return;
    this.hasNews = false;
    this.listeners.forEach((listener) => listener(this.entitlement()));
  }

  private requireOnline(): void {
    if (!this.state.getState().online) throw new StoreOfflineError('The store cannot be reached.');
  }
}
