import type { Coordinate, QuotaEvent } from '@core/models';

import { checkLength, checkQuota, checkRegion, type LimitViolation } from './checks';

export interface NewRouteCheckInput {
  route: { lengthM: number; start: Coordinate; end: Coordinate };
  isPro: boolean;
  homeRegionCode: string | null;
  quotaEvents: readonly QuotaEvent[];
  now: Date;
  findCountry: (coordinate: Coordinate) => Promise<string | null>;
}

export type NewRouteCheckResult =
  | { status: 'allowed'; homeRegionCode: string | null }
  | { status: 'blocked'; violation: LimitViolation };

/**
 * Checks quota, length and region, in that order. An allowed result carries the home region to
 * store with the route. Rejects when `findCountry` rejects: a failed request is never a refusal.
 */
export async function checkNewRoute(input: NewRouteCheckInput): Promise<NewRouteCheckResult> {
  const { route, isPro, homeRegionCode, quotaEvents, now, findCountry } = input;

  const localViolation = checkQuota(quotaEvents, now, isPro) ?? checkLength(route.lengthM, isPro);
  if (localViolation) return { status: 'blocked', violation: localViolation };

  if (homeRegionCode === null) {
    return { status: 'allowed', homeRegionCode: await findCountry(route.start) };
  }
  if (isPro) return { status: 'allowed', homeRegionCode };

  const [startCode, endCode] = await Promise.all([
    findCountry(route.start),
    findCountry(route.end),
  ]);
  const violation = checkRegion({ startCode, endCode }, homeRegionCode);
  return violation ? { status: 'blocked', violation } : { status: 'allowed', homeRegionCode };
}
