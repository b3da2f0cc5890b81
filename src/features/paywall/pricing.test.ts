import type { BillingPeriod, Product } from '@lib/billing';

import { formatMonthlyEquivalent, getYearlySavingPercent } from './pricing';

function buildProduct(period: BillingPeriod, price: number, currencyCode = 'EUR'): Product {
  return {
    productId: period,
    period,
    displayPrice: '',
    priceMicros: price * 1_000_000,
    currencyCode,
  };
}

describe('formatMonthlyEquivalent', () => {
  it.each([
    [19.99, 'EUR', '€1.67'],
    [3100, 'JPY', '¥258'],
  ])('formats %d %s a year as %s', (price, currencyCode, expected) => {
    expect(formatMonthlyEquivalent(buildProduct('yearly', price, currencyCode))).toBe(expected);
  });
});

describe('getYearlySavingPercent', () => {
  it('rounds the saving down', () => {
    expect(getYearlySavingPercent([buildProduct('monthly', 1), buildProduct('yearly', 10)])).toBe(
      16,
    );
  });

  it('returns null when the yearly plan saves nothing', () => {
    expect(
      getYearlySavingPercent([buildProduct('monthly', 1), buildProduct('yearly', 12)]),
    ).toBeNull();
  });

  it('returns null without a monthly plan', () => {
    expect(getYearlySavingPercent([buildProduct('yearly', 10)])).toBeNull();
  });
});
