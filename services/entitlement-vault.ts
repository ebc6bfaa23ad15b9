import { NEVER_PREMIUM } from '@/domain/premium/entitlement';
import { type Entitlement, EntitlementSchema, type PremiumState } from '@/types/entitlement';

import type { KeyValueStore } from './device';
import { STORAGE_KEYS } from './storage';
import { decodeStored, encodeStored } from './stored-format';

/** The last verified Entitlement, kept in the keychain so that a casual edit cannot unlock Premium. */
export class EntitlementVault {
  private known: Entitlement | undefined;
  private saved: Entitlement | undefined;
  private readonly keychain: KeyValueStore;

  constructor(keychain: KeyValueStore) {
    this.keychain = keychain;
  }

  async load(): Promise<void> {
    if (this.known) return;
    try {
      const text = await this.keychain.get(STORAGE_KEYS.entitlement);
      this.known = this.saved = text === null ? NEVER_PREMIUM : decodeStored(EntitlementSchema, text).value;
    } catch {
      // A locked keychain throws. The next pass asks again.
    }
  }

  /** An unreadable keychain does not mean a free user: alarms stay as they were last planned. */
  current(plannedWith: PremiumState): Entitlement {
    return this.known ?? { ...NEVER_PREMIUM, ...plannedWith };
  }

  /** Takes effect at once, since the store will give the same answer again if it cannot be saved. */
  record(entitlement: Entitlement): void {
    this.known = entitlement;
  }

  async flush(): Promise<void> {
    const { known } = this;
    if (known === this.saved) return;
    try {
      await this.keychain.set(STORAGE_KEYS.entitlement, encodeStored(known));
      this.saved = known;
    } catch {
      // The next pass tries again.
    }
  }
}
