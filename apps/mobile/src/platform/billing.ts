import { requireOptionalNativeModule } from 'expo';

import type { Product, PurchaseOutcome } from '../models/purchase/purchase';

/** The non-consumable product in App Store Connect. */
const PRODUCT_ID = 'app.wakaba.notebook.full_version';

/** Sells the full version. Each method rejects when the store is unreachable. */
export interface Billing {
  /** Resolves to null when this build has no store. */
  getProduct(): Promise<Product | null>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
}

/** Implemented for iOS in modules/store-billing. */
interface StoreBillingModule {
  getProduct(productId: string): Promise<Product>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(productId: string): Promise<PurchaseOutcome>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('The native module StoreBilling is not part of this build'));
}

/** The store is unavailable on Android and in Expo Go, which lack the native module. */
export function createDeviceBilling(): Billing {
  const store = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  if (!store) {
    return {
      getProduct: async () => null,
      purchase: rejectAsUnavailable,
      restore: rejectAsUnavailable,
    };
  }
  return {
    getProduct: () => store.getProduct(PRODUCT_ID),
    purchase: () => store.purchase(PRODUCT_ID),
    restore: () => store.restore(PRODUCT_ID),
  };
}
