import * as v from 'valibot';

import { TimestampSchema } from './fields';

const ProductSchema = v.picklist(['monthly', 'annual', 'lifetime']);

export const EntitlementSchema = v.object({
  premium: v.boolean(),
  product: v.nullable(ProductSchema),
  /** Null for lifetime, and where the store gives no date. Never a reason to lapse by itself. */
  expiresAt: v.nullable(TimestampSchema),
  lastVerified: TimestampSchema,
  /** False once a subscription is cancelled and runs to the end of its period. */
  willRenew: v.optional(v.boolean()),
  /** A renewal failed and the store is still trying; Premium stays on meanwhile. */
  inGrace: v.optional(v.boolean()),
  /** The plan charged at the next renewal, where it is not `product`: a switch, or one left running beside lifetime. */
  renewsAs: v.optional(ProductSchema),
  /** When the app learned that Premium had ended. The engine sets it, never the store. */
  lapsedAt: v.optional(TimestampSchema),
});

export type Product = v.InferOutput<typeof ProductSchema>;
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;
/** As much of the Entitlement as decides what rings. */
export type PremiumState = Pick<Entitlement, 'premium' | 'lapsedAt'>;
