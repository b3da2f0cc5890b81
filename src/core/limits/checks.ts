import { type Category, PRO_CATEGORIES, type QuotaEvent } from '@core/models';

import { getQuotaStatus } from './quota';

const FREE_LENGTH_LIMIT_M = 300_000;
export const PRO_LENGTH_LIMIT_M = 1_500_000;

export interface QuotaViolation {
  kind: 'quota';
  usedAt: Date[];
  resetsAt: Date;
}

export interface LengthViolation {
  kind: 'length';
  lengthM: number;
  limitM: number;
}

/** The countries of a route's ends. A code is null outside every country. */
export interface RouteCountries {
  startCode: string | null;
  endCode: string | null;
}

export interface RegionViolation extends RouteCountries {
  kind: 'region';
  homeRegionCode: string;
}

export type LimitViolation = QuotaViolation | LengthViolation | RegionViolation;

export function checkQuota(
  events: readonly QuotaEvent[],
  now: Date,
  isPro: boolean,
): QuotaViolation | null {
  const { remainingCount, usedAt, resetsAt } = getQuotaStatus(events, now);
  if (isPro || remainingCount > 0 || resetsAt === null) return null;
  return { kind: 'quota', usedAt, resetsAt };
}

export function checkLength(lengthM: number, isPro: boolean): LengthViolation | null {
  const limitM = isPro ? PRO_LENGTH_LIMIT_M : FREE_LENGTH_LIMIT_M;
  return lengthM > limitM ? { kind: 'length', lengthM, limitM } : null;
}

/** Applies to a free user who has a home region. */
export function checkRegion(
  { startCode, endCode }: RouteCountries,
  homeRegionCode: string,
): RegionViolation | null {
  if (startCode === homeRegionCode && endCode === homeRegionCode) return null;
  return { kind: 'region', homeRegionCode, startCode, endCode };
}

export function isCategoryLocked(category: Category, isPro: boolean): boolean {
  return !isPro && PRO_CATEGORIES.some((proCategory) => proCategory === category);
}
