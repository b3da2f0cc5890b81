import { buildQuotaEvent } from '@tests/support/fixtures';

import { checkNewRoute, type NewRouteCheckInput } from './checkNewRoute';

const FRANCE = { lat: 45, lon: 2 };
const SPAIN = { lat: 41, lon: 1 };
const OCEAN = { lat: 40, lon: -30 };
const CODE_BY_COORDINATE = new Map([
  [FRANCE, 'FR'],
  [SPAIN, 'ES'],
]);
const FULL_QUOTA = [buildQuotaEvent(), buildQuotaEvent(), buildQuotaEvent()];

function runCheck({
  lengthM = 10_000,
  start = FRANCE,
  end = FRANCE,
  ...overrides
}: Partial<NewRouteCheckInput & NewRouteCheckInput['route']>) {
  return checkNewRoute({
    route: { lengthM, start, end },
    isPro: false,
    homeRegionCode: 'FR',
    quotaEvents: [],
    now: new Date('2027-03-02T12:00:00Z'),
    findCountry: async (coordinate) => CODE_BY_COORDINATE.get(coordinate) ?? null,
    ...overrides,
  });
}

it.each([
  ['a third route in the window', { quotaEvents: FULL_QUOTA.slice(1) }],
  ['exactly 300,000 m', { lengthM: 300_000 }],
  ['exactly 1,500,000 m with Pro', { lengthM: 1_500_000, isPro: true }],
  ['a fourth route with Pro', { quotaEvents: FULL_QUOTA, isPro: true }],
  ['a first route that ends abroad', { homeRegionCode: null, end: SPAIN }],
])('allows %s', async (_, input) => {
  expect(await runCheck(input)).toMatchObject({ status: 'allowed' });
});

it.each([
  ['a fourth route in the window', 'quota', { quotaEvents: FULL_QUOTA }],
  ['300,000.01 m', 'length', { lengthM: 300_000.01 }],
  ['1,500,000.01 m with Pro', 'length', { lengthM: 1_500_000.01, isPro: true }],
  ['a route that starts abroad', 'region', { start: SPAIN }],
  ['a route that ends abroad', 'region', { end: SPAIN }],
  ['a route outside every country', 'region', { start: OCEAN, end: OCEAN }],
  ['a fourth route that is also too long', 'quota', { quotaEvents: FULL_QUOTA, lengthM: 400_000 }],
  ['a foreign route that is also too long', 'length', { start: SPAIN, lengthM: 400_000 }],
])('blocks %s for its %s', async (_, expectedKind, input) => {
  expect(await runCheck(input)).toMatchObject({ violation: { kind: expectedKind } });
});

it.each([false, true])(
  'sets the home region from the first start when isPro is %s',
  async (isPro) => {
    const actual = await runCheck({ homeRegionCode: null, start: SPAIN, isPro });

    expect(actual).toEqual({ status: 'allowed', homeRegionCode: 'ES' });
  },
);

it('leaves the home region unset when the first start is outside every country', async () => {
  const actual = await runCheck({ homeRegionCode: null, start: OCEAN });

  expect(actual).toEqual({ status: 'allowed', homeRegionCode: null });
});

it('keeps the home region when a Pro route is abroad', async () => {
  const actual = await runCheck({ isPro: true, start: SPAIN, end: SPAIN });

  expect(actual).toEqual({ status: 'allowed', homeRegionCode: 'FR' });
});

it('rejects when the country request fails', async () => {
  const findCountry = () => Promise.reject(new Error('timeout'));

  await expect(runCheck({ findCountry })).rejects.toThrow('timeout');
});
