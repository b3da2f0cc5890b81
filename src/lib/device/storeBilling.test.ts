import type { StoreBillingModule, StoreEntitlement } from '../../../modules/store-billing';
import { createStoreBilling } from './storeBilling';

const YEARLY_ID = 'wayside_pro_yearly';
const ACTIVE_YEARLY: StoreEntitlement = { productId: YEARLY_ID, isActive: true };

function createBilling(overrides: Partial<StoreBillingModule> = {}) {
  const store: StoreBillingModule = {
    getProducts: async () => [],
    purchase: jest.fn().mockResolvedValue('completed'),
    restore: jest.fn().mockResolvedValue([]),
    getEntitlements: async () => [],
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: () => ({ remove() {} }),
    ...overrides,
  };
  return { store, billing: createStoreBilling(store, 'https://store.example/subscriptions') };
}

function createBillingWithEntitlement(overrides: Partial<StoreEntitlement>) {
  return createBilling({ getEntitlements: async () => [{ ...ACTIVE_YEARLY, ...overrides }] });
}

describe('getProducts', () => {
  it('adds the billing period to a store product', async () => {
    const product = {
      productId: YEARLY_ID,
      displayPrice: '€20',
      priceMicros: 20e6,
      currencyCode: 'EUR',
    };
    const { billing } = createBilling({ getProducts: async () => [product] });

    expect(await billing.getProducts()).toEqual([{ ...product, period: 'yearly' }]);
  });

  it('rejects when the store knows no product', async () => {
    await expect(createBilling().billing.getProducts()).rejects.toThrow(YEARLY_ID);
  });
});

describe('getEntitlement', () => {
  it('grants Pro in a grace period, when the expiry is past', async () => {
    const { billing } = createBillingWithEntitlement({ expiresAtMs: Date.UTC(2001, 0, 1) });

    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      expiresAt: '2001-01-01T00:00:00.000Z',
    });
  });

  it('grants Pro when the store reports no expiry', async () => {
    const { billing } = createBillingWithEntitlement({});

    expect(await billing.getEntitlement()).toEqual({ isPro: true, expiresAt: null });
  });

  it.each([
    ['an inactive purchase', { isActive: false }],
    ['another product', { productId: 'other' }],
  ])('does not grant Pro for %s', async (_, overrides) => {
    const { billing } = createBillingWithEntitlement(overrides);

    expect(await billing.getEntitlement()).toEqual({ isPro: false, expiresAt: null });
  });

  it('acknowledges a purchase first seen in a query', async () => {
    const { billing, store } = createBillingWithEntitlement({ acknowledgementToken: 'token' });

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it('does not acknowledge a pending purchase', async () => {
    const { billing, store } = createBillingWithEntitlement({
      isActive: false,
      acknowledgementToken: 'token',
    });

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('grants Pro when the acknowledgement fails', async () => {
    const { billing, store } = createBillingWithEntitlement({ acknowledgementToken: 'token' });
    jest.mocked(store.acknowledgePurchase).mockRejectedValue(new Error('NETWORK_ERROR'));

    expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
  });

  it('rejects when the query fails', async () => {
    const { billing } = createBilling({
      getEntitlements: () => Promise.reject(new Error('NETWORK_ERROR')),
    });

    await expect(billing.getEntitlement()).rejects.toThrow('NETWORK_ERROR');
  });

  it('does not call restore, which prompts for a sign-in', async () => {
    const { billing, store } = createBilling();

    await billing.getEntitlement();

    expect(store.restore).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it('returns the entitlement of a completed purchase', async () => {
    const getEntitlements = jest.fn().mockResolvedValueOnce([]).mockResolvedValue([ACTIVE_YEARLY]);
    const { billing } = createBilling({ getEntitlements });

    expect(await billing.purchase(YEARLY_ID)).toEqual({
      status: 'purchased',
      entitlement: { isPro: true, expiresAt: null },
    });
  });

  it.each(['cancelled', 'pending'] as const)('reports the outcome %s', async (outcome) => {
    const { billing } = createBilling({ purchase: async () => outcome });

    expect(await billing.purchase(YEARLY_ID)).toEqual({ status: outcome });
  });

  it('reports a completed purchase that grants nothing yet as pending', async () => {
    expect(await createBilling().billing.purchase(YEARLY_ID)).toEqual({ status: 'pending' });
  });

  it('does not sell a second plan to a subscriber', async () => {
    const { billing, store } = createBillingWithEntitlement({});

    await billing.purchase('wayside_pro_monthly');

    expect(store.purchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('grants Pro for a restored subscription', async () => {
    const { billing } = createBilling({ restore: async () => [ACTIVE_YEARLY] });

    expect(await billing.restore()).toMatchObject({ isPro: true });
  });
});
