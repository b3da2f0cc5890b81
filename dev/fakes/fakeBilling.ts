import dayjs from 'dayjs';

import type { Billing, Entitlement, Product } from '@lib/billing';
import type { Clock } from '@lib/system';

export const BILLING_SCENARIOS = [
  { name: 'succeed', description: 'no purchase yet, buying succeeds' },
  { name: 'cancel', description: 'the user cancels the purchase' },
  { name: 'pending', description: 'the purchase awaits approval' },
  { name: 'fail', description: 'buying and restoring fail' },
  { name: 'unavailable', description: 'every call fails' },
  { name: 'unresponsive', description: 'no call returns' },
  { name: 'restorable', description: 'Restore finds a subscription' },
  { name: 'subscribed', description: 'the subscription is active' },
  { name: 'lapsed', description: 'the subscription has ended' },
] as const;

export type BillingScenario = (typeof BILLING_SCENARIOS)[number]['name'];

/** The key under which the dev entry points keep the scenario between launches. */
export const SCENARIO_STORAGE_KEY = 'billingScenario';

const PRODUCTS: Product[] = [
  {
    productId: 'monthly',
    period: 'monthly',
    displayPrice: '€2.99',
    priceMicros: 2_990_000,
    currencyCode: 'EUR',
  },
  {
    productId: 'yearly',
    period: 'yearly',
    displayPrice: '€19.99',
    priceMicros: 19_990_000,
    currencyCode: 'EUR',
  },
];

export interface FakeBilling extends Billing {
  getScenario(): BillingScenario;
  /** Changes the store's behaviour and reports a transaction update. */
  setScenario(scenario: BillingScenario): void;
}

export function parseBillingScenario(text: string | null): BillingScenario {
  return BILLING_SCENARIOS.find(({ name }) => name === text)?.name ?? 'succeed';
}

export function createFakeBilling(
  initialScenario: BillingScenario,
  clock: Clock = { getNow: () => new Date() },
): FakeBilling {
  const listeners = new Set<() => void>();
  let scenario = initialScenario;
  let renewalUnit: 'month' | 'year' = 'year';

  function setScenario(nextScenario: BillingScenario): void {
    scenario = nextScenario;
    listeners.forEach((listener) => listener());
  }

  async function connectToStore(): Promise<void> {
    if (scenario === 'unavailable') throw new Error('The fake store is unavailable');
    if (scenario === 'unresponsive') await new Promise(() => {});
  }

  function readEntitlement(): Entitlement {
    return scenario === 'subscribed'
      ? { isPro: true, expiresAt: dayjs(clock.getNow()).add(1, renewalUnit).toISOString() }
      : { isPro: false, expiresAt: null };
  }

  return {
    managementUrl: 'https://store.example/subscriptions',
    getScenario: () => scenario,
    setScenario,

    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },

    async purchase(productId) {
      await connectToStore();
      if (scenario === 'fail') throw new Error(`The fake store declined productId ${productId}`);
      if (scenario === 'cancel') return { status: 'cancelled' };
      if (scenario === 'pending') return { status: 'pending' };
      renewalUnit = productId === 'monthly' ? 'month' : 'year';
      setScenario('subscribed');
      return { status: 'purchased', entitlement: readEntitlement() };
    },

    async restore() {
      await connectToStore();
      if (scenario === 'fail') throw new Error('The fake store declined the restore');
      if (scenario === 'restorable') setScenario('subscribed');
      return readEntitlement();
    },

    async getEntitlement() {
      await connectToStore();
      return readEntitlement();
    },

    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
