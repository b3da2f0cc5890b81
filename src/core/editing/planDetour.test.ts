import * as fc from 'fast-check';

import { findNearestProjection, measureLengthM } from '@core/geometry';
import type { Coordinate, RoutePoint, Span } from '@core/models';
import {
  buildEndViaPoints,
  buildPoint,
  buildSource,
  expectRetainedPoints,
  trackArbitrary,
} from '@tests/support/editing';
import { buildPlace, buildStop, buildStraightPolyline } from '@tests/support/fixtures';

import { type DetourInput, type DetourPlan, type DetourResult, planDetour } from './planDetour';
import { canRemoveSpur, removeSpur, type RouteLine } from './spur';

const PARAMETERS = { seed: 20270109, numRuns: 200 };
const PLACE_POINT = buildPoint(3050, 800);

function buildLine(points: readonly RoutePoint[] = buildStraightPolyline()): RouteLine {
  return { points, viaPoints: buildEndViaPoints(points) };
}

async function findStraightPath(points: readonly Coordinate[]): Promise<RoutePoint[]> {
  return points.map(({ lat, lon }) => ({ lat, lon, ele: 100 }));
}

async function findDetourTo(
  coordinate: Coordinate,
  line: RouteLine,
  overrides: Partial<DetourInput> = {},
): Promise<DetourResult> {
  const index = await buildSource(line.points);
  return planDetour({
    index,
    viaPoints: line.viaPoints,
    place: buildPlace({ lat: coordinate.lat, lon: coordinate.lon }),
    projection: findNearestProjection(index, coordinate),
    corridorM: 1000,
    findPath: findStraightPath,
    ...overrides,
  });
}

async function planDetourTo(...args: Parameters<typeof findDetourTo>): Promise<DetourPlan | null> {
  const result = await findDetourTo(...args);
  return result.status === 'planned' ? result.plan : null;
}

/** Returns a `findPath` whose paths end `pathEndEastM` from the track. */
function createShortPathFinder(pathEndEastM: number): DetourInput['findPath'] {
  return (points) => findStraightPath(points.with(1, buildPoint(3050, pathEndEastM)));
}

describe('planDetour', () => {
  it('adds the way to the place and back', async () => {
    const actual = await planDetourTo(PLACE_POINT, buildLine());

    expect(actual?.extraDistanceM).toBeCloseTo(1600, 0);
  });

  it('branches at the last point of the path within 25 m of the track', async () => {
    const expectedBranch = buildPoint(3400, 24);
    const approach = [buildPoint(3050), expectedBranch, buildPoint(3400, 26), PLACE_POINT];
    const findPath = jest.fn(findStraightPath).mockResolvedValueOnce(approach);

    await planDetourTo(PLACE_POINT, buildLine(), { findPath });

    expect(findPath).toHaveBeenLastCalledWith([expectedBranch, expect.anything(), expectedBranch]);
  });

  it('branches from the chosen pass of an out-and-back route', async () => {
    const outbound = buildStraightPolyline();
    const line = buildLine([...outbound, ...outbound.toReversed()]);
    const projection = { distAlongM: 16_950, distFromRouteM: 800 };

    const { change, span } = (await planDetourTo(PLACE_POINT, line, { projection }))!;

    expect(measureLengthM(change.points.slice(0, span.startIndex + 1))).toBeCloseTo(16_950, 0);
  });

  it('finds no detour when the path never touches the track', async () => {
    const findPath = async () => [buildPoint(3050, 200), PLACE_POINT];

    const actual = await findDetourTo(PLACE_POINT, buildLine(), { findPath });

    expect(actual).toEqual({ status: 'noPath' });
  });

  it('finds no detour when no path gets nearer to the place than the track', async () => {
    const findPath = createShortPathFinder(10);

    const actual = await findDetourTo(PLACE_POINT, buildLine(), { findPath });

    expect(actual).toEqual({ status: 'noPath' });
  });

  it('needs no detour for a place beside the track', async () => {
    expect(await findDetourTo(buildPoint(3050, 20), buildLine())).toEqual({ status: 'onRoute' });
  });

  it.each([
    { pathEndEastM: 751, expected: null },
    { pathEndEastM: 749, expected: expect.closeTo(51, 0) },
  ])('measures what remains of a path of $pathEndEastM m', async ({ pathEndEastM, expected }) => {
    const findPath = createShortPathFinder(pathEndEastM);

    const actual = await planDetourTo(PLACE_POINT, buildLine(), { findPath });

    expect(actual?.remainingDistanceM).toEqual(expected);
  });

  it('adds no straight line from the end of the path to the place', async () => {
    const findPath = createShortPathFinder(600);

    const actual = await planDetourTo(PLACE_POINT, buildLine(), { findPath });

    expect(actual?.extraDistanceM).toBeCloseTo(1200, 0);
  });

  it('measures the extra ascent', async () => {
    const path = [buildPoint(3050), buildPoint(3050, 800, 160), buildPoint(3050)];
    const findPath = async (points: readonly Coordinate[]) => path.slice(0, points.length);

    const actual = await planDetourTo(PLACE_POINT, buildLine(), { findPath });

    expect(actual?.extraAscentM).toBe(60);
  });

  it('has no extra ascent when the path has no elevation', async () => {
    const findPath = async (points: readonly Coordinate[]) =>
      points.map(({ lat, lon }) => ({ lat, lon, ele: null }));

    const actual = await planDetourTo(PLACE_POINT, buildLine(), { findPath });

    expect(actual?.extraAscentM).toBeNull();
  });

  it('adds a via point at the place', async () => {
    const actual = await planDetourTo(PLACE_POINT, buildLine());

    expect(actual?.change.viaPoints[1]).toMatchObject({
      lat: PLACE_POINT.lat,
      lon: PLACE_POINT.lon,
      placeId: buildPlace().placeId,
    });
  });
});

describe('canRemoveSpur', () => {
  const span = { startIndex: 10, endIndex: 30 };

  it('allows a spur that only its own stop uses', () => {
    expect(canRemoveSpur(buildLine(), span, [buildStop({ detourSpan: span })])).toBe(true);
  });

  it("refuses a spur from which another stop's spur branches", () => {
    const branchingStop = buildStop({ detourSpan: { startIndex: 15, endIndex: 20 } });

    expect(canRemoveSpur(buildLine(), span, [branchingStop])).toBe(false);
  });

  it('refuses a spur on which the route starts', () => {
    expect(canRemoveSpur(buildLine(), { startIndex: 0, endIndex: 30 }, [])).toBe(false);
  });
});

describe('for any track', () => {
  const lineArbitrary = fc
    .tuple(trackArbitrary, fc.constantFrom('imported', 'routed'))
    .map(([points, kind]): RouteLine => ({ points, viaPoints: buildEndViaPoints(points, kind) }));
  const placeArbitrary = fc
    .tuple(fc.integer({ min: -500, max: 8000 }), fc.integer({ min: -900, max: 900 }))
    .map(([northM, eastM]) => buildPoint(northM, eastM));

  /** Locates a spur by the junction object with which it starts and ends. */
  function findSpurSpan({ points }: RouteLine, { spurPoints }: DetourPlan): Span {
    const junction = spurPoints[0]!;
    return { startIndex: points.indexOf(junction), endIndex: points.lastIndexOf(junction) };
  }

  it('leaves every point outside the detour identical', async () => {
    const property = fc.asyncProperty(lineArbitrary, placeArbitrary, async (line, place) => {
      const plan = await planDetourTo(place, line);
      fc.pre(plan !== null);
      const { change, span } = plan;

      const actualPoints = change.points.filter(
        (_, index) => index < span.startIndex || index > span.endIndex,
      );

      expect(actualPoints).toEqual(line.points);
      expectRetainedPoints(line.points, change);
    });
    await fc.assert(property, PARAMETERS);
  });

  it('restores the line exactly when several detours are removed in any order', async () => {
    const detoursArbitrary = fc.array(fc.record({ place: placeArbitrary, rank: fc.nat() }), {
      minLength: 1,
      maxLength: 5,
    });
    const property = fc.asyncProperty(
      lineArbitrary,
      detoursArbitrary,
      async (expected, detours) => {
        let line = expected;
        const plans: { plan: DetourPlan; rank: number }[] = [];
        for (const { place, rank } of detours) {
          const plan = await planDetourTo(place, line);
          if (!plan) continue;
          plans.push({ plan, rank });
          line = plan.change;
        }

        plans.sort((first, second) => first.rank - second.rank);
        while (plans.length > 0) {
          const spans = plans.map(({ plan }) => findSpurSpan(line, plan));
          const stops = spans.map((detourSpan) => buildStop({ detourSpan }));
          const removedIndex = spans.findIndex((span) => canRemoveSpur(line, span, stops));
          const change = removeSpur(line, spans[removedIndex]!);
          expectRetainedPoints(line.points, change);
          plans.splice(removedIndex, 1);
          line = change;
        }

        expect(line).toMatchObject(expected);
      },
    );
    await fc.assert(property, PARAMETERS);
  });
});
