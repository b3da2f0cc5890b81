import { formatNumber } from '@i18n/formatters';
import type { Product } from '@lib/billing';

const MONTHS_PER_YEAR = 12;
const MICROS_PER_UNIT = 1_000_000;

export function formatMonthlyEquivalent(yearly: Product): string {
  const amount = yearly.priceMicros / MICROS_PER_UNIT / MONTHS_PER_YEAR;
  return formatNumber(amount, { style: 'currency', currency: yearly.currencyCode });
}

/** Returns the yearly plan's saving in whole percent, rounded down, or null without a saving. */
export function getYearlySavingPercent(products: readonly Product[]): number | null {
  const yearly = products.find(({ period }) => period === 'yearly');
  const monthly = products.find(({ period }) => period === 'monthly');
  if (!yearly || !monthly) return null;
  const fullPriceMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const percent = Math.floor((100 * (fullPriceMicros - yearly.priceMicros)) / fullPriceMicros);
  return percent > 0 ? percent : null;
}
