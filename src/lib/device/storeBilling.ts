import type { Billing, BillingPeriod, Entitlement } from '@lib/billing';

import type { StoreBillingModule, StoreEntitlement } from '../../../modules/store-billing';

const PERIOD_BY_PRODUCT_ID: Record<string, BillingPeriod> = {
  wayside_pro_monthly: 'monthly',
  wayside_pro_yearly: 'yearly',
};

function isProProduct({ productId }: StoreEntitlement): boolean {
  return productId in PERIOD_BY_PRODUCT_ID;
}

export function createStoreBilling(store: StoreBillingModule, managementUrl: string): Billing {
  /** Acknowledges the active Pro purchases and returns the entitlement that they grant. */
  async function acceptEntitlements(storeEntitlements: StoreEntitlement[]): Promise<Entitlement> {
    // The expiry does not decide: in a grace period it is past while the user is still entitled.
    const activeEntitlements = storeEntitlements
      .filter(isProProduct)
      .filter(({ isActive }) => isActive);

    // Google Play refunds a purchase that is not acknowledged within three days. A failure here
    // must not withhold Pro, and the next read tries again.
    const tokens = activeEntitlements.flatMap((item) => item.acknowledgementToken ?? []);
    await Promise.allSettled(tokens.map((token) => store.acknowledgePurchase(token)));

    const expiryTimesMs = activeEntitlements.flatMap((item) => item.expiresAtMs ?? []);
    return {
      isPro: activeEntitlements.length > 0,
      expiresAt:
        expiryTimesMs.length > 0 ? new Date(Math.max(...expiryTimesMs)).toISOString() : null,
    };
  }

  return {
    managementUrl,

    async getProducts() {
      const productIds = Object.keys(PERIOD_BY_PRODUCT_ID);
      const storeProducts = await store.getProducts(productIds);
      if (storeProducts.length === 0) {
        throw new Error(`The store has none of the productIds ${productIds.join(', ')}`);
      }
      return storeProducts.flatMap((product) => {
        const period = PERIOD_BY_PRODUCT_ID[product.productId];
        return period ? { ...product, period } : [];
      });
    },

    async purchase(productId) {
      // Google Play would bill a second plan beside the first.
      const currentEntitlement = await acceptEntitlements(await store.getEntitlements());
      if (currentEntitlement.isPro) return { status: 'purchased', entitlement: currentEntitlement };

      const outcome = await store.purchase(productId);
      if (outcome !== 'completed') return { status: outcome };

      const entitlement = await acceptEntitlements(await store.getEntitlements());
      return entitlement.isPro ? { status: 'purchased', entitlement } : { status: 'pending' };
    },

    restore: async () => acceptEntitlements(await store.restore()),

    getEntitlement: async () => acceptEntitlements(await store.getEntitlements()),

    subscribeToUpdates(listener) {
      const subscription = store.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
