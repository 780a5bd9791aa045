import { z } from 'zod';

/** The state of the store's latest verified transaction. `revoked` follows a refund. */
export type Ownership = 'owned' | 'revoked' | 'notFound';

/** `pending` waits for someone else, such as a parent or a bank. */
export type PurchaseOutcome = Ownership | 'cancelled' | 'pending';

export interface Product {
  /** Formatted by the store in the buyer's currency, such as "¥28.00". */
  displayPrice: string;
  ownership: Ownership;
}

export const entitlementSchema = z.object({ fullVersion: z.boolean(), verifiedAt: z.number() });
export type Entitlement = z.infer<typeof entitlementSchema>;

/**
 * Returns null when `outcome` must leave the cached entitlement as it is. That includes `notFound`,
 * which a buyer also gets while signed out of the store.
 */
export function buildEntitlement(outcome: PurchaseOutcome, verifiedAt: number): Entitlement | null {
  if (outcome !== 'owned' && outcome !== 'revoked') return null;
  return { fullVersion: outcome === 'owned', verifiedAt };
}
