import type { Ownership, PurchaseOutcome } from '@wakaba/mobile/src/models/purchase/purchase';
import type { Billing } from '@wakaba/mobile/src/platform/billing';

import type { Scenarios } from '../scenarios';

interface FakeBilling extends Billing {
  ownership: Ownership;
  isReachable: boolean;
  /** A purchase from another device, which only `restore` finds. */
  hasRestorablePurchase: boolean;
}

function getInitialOwnership(scenarios: Scenarios): Ownership {
  if (scenarios.has('purchaseRefunded')) return 'revoked';
  return scenarios.has('fullVersion') ? 'owned' : 'notFound';
}

export function createFakeBilling(scenarios: Scenarios): FakeBilling {
  const isOwned = scenarios.has('fullVersion');

  function assertReachable() {
    if (!billing.isReachable) throw new Error('The store is unreachable: isReachable is false');
  }

  const billing: FakeBilling = {
    ownership: getInitialOwnership(scenarios),
    // `fullVersion,offline` needs one answer from the store, in order to cache the entitlement.
    isReachable: !scenarios.has('storeUnreachable') && (isOwned || !scenarios.has('offline')),
    hasRestorablePurchase: false,
    async getProduct() {
      if (scenarios.has('storeUnavailable')) return null;
      assertReachable();
      return { displayPrice: '¥28.00', ownership: billing.ownership };
    },
    async purchase(): Promise<PurchaseOutcome> {
      assertReachable();
      if (scenarios.has('purchaseCancelled')) return 'cancelled';
      if (scenarios.has('purchasePending')) return 'pending';
      billing.ownership = 'owned';
      return billing.ownership;
    },
    async restore() {
      assertReachable();
      if (billing.hasRestorablePurchase) billing.ownership = 'owned';
      return billing.ownership;
    },
  };
  return billing;
}
