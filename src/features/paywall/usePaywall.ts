import { useCallback, useState } from 'react';

import { useAsyncValue } from '@features/common/useAsyncValue';
import type { Billing, BillingPeriod, Product } from '@lib/billing';
import { useServices } from '@state/services';
import { useAccountStore } from '@state/stores';
import { playHaptic } from '@ui/haptics';

import { useRestorePurchases } from './useRestorePurchases';

/** In the order of display. */
export const BILLING_PERIODS = ['yearly', 'monthly'] as const;

type Notice = 'pending' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

export type Paywall = ReturnType<typeof usePaywall>;

async function loadProducts(billing: Billing): Promise<Product[]> {
  const products = await billing.getProducts();
  if (products.length === 0) throw new Error('getProducts returned no products');
  return BILLING_PERIODS.flatMap((period) =>
    products.filter((product) => product.period === period),
  );
}

export function usePaywall() {
  const { billing } = useServices();
  const purchaseProduct = useAccountStore((state) => state.purchaseProduct);
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const catalog = useAsyncValue(useCallback(() => loadProducts(billing), [billing]));
  const [chosenProduct, selectProduct] = useState<Product | null>(null);
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [purchasedPeriod, setPurchasedPeriod] = useState<BillingPeriod | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);

  const products = catalog.status === 'ready' ? catalog.value : [];
  const selectedProduct = chosenProduct ?? products[0];

  async function purchaseSelectedProduct() {
    if (!selectedProduct) return;
    setNotice(null);
    setIsPurchasing(true);
    try {
      const { status } = await purchaseProduct(selectedProduct.productId);
      if (status === 'pending') setNotice('pending');
      if (status === 'purchased') {
        playHaptic('success');
        setPurchasedPeriod(selectedProduct.period);
      }
    } catch {
      playHaptic('error');
      setNotice('purchaseFailed');
    } finally {
      setIsPurchasing(false);
    }
  }

  async function restoreSubscription() {
    setNotice(null);
    const outcome = await restorePurchases();
    if (outcome !== 'restored') setNotice(outcome);
  }

  return {
    productsStatus: catalog.status,
    products,
    selectedProduct,
    isPurchasing,
    isRestoring,
    purchasedPeriod,
    notice,
    reloadProducts: catalog.retry,
    selectProduct,
    purchaseSelectedProduct,
    restoreSubscription,
  };
}
