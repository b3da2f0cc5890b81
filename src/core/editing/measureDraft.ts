import {
  getPoint,
  getPointAtDistance,
  measureClimb,
  measureDistanceM,
  projectOntoSpan,
} from '@core/geometry';
import { ELEVATION_NOISE_M } from '@core/geometry/elevation';
import type { Coordinate, MeasuredPoint } from '@core/models';

import type { Draft, ResolvedDraft } from './draft';
import type { LegPosition } from './draftChanges';
import { getPointAlongSlices, isResolved, type MeasuredSlice, measureSlices } from './leg';

const ELEVATION_SAMPLE_COUNT = 120;

export interface DraftSummary {
  lengthM: number;
  /** Null when no leg has an elevation. */
  ascentM: number | null;
  /** Points for the elevation profile, both ends included. */
  samples: MeasuredPoint[];
}

/** A point of a draft's line, with its position in its leg. */
export type LegPoint = Coordinate & LegPosition;

/** Sums the measurements that each leg already has. Returns null for a draft without a leg. */
export function summarizeDraft(draft: ResolvedDraft): DraftSummary | null {
  if (draft.legs.length === 0) return null;
  const measured = measureSlices(draft.legs.flatMap((leg) => leg.slices));

  const ascentM = sumAscentM(measured.measuredSlices);
  const samples = Array.from({ length: ELEVATION_SAMPLE_COUNT }, (_, index) => {
    const distAlongM = measured.lengthM * (index / (ELEVATION_SAMPLE_COUNT - 1));
    return { ...getPointAlongSlices(measured, distAlongM), distAlongM };
  });
  return { lengthM: measured.lengthM, ascentM, samples: bridgeMissingElevations(samples) };
}

/**
 * The noise filter leaves a few metres of each slice uncounted. They carry over to the next slice,
 * so that a gentle climb in many short legs still counts.
 */
function sumAscentM(measuredSlices: readonly MeasuredSlice[]): number | null {
  let ascentM: number | null = null;
  let uncountedM = 0;
  for (const { slice, interval } of measuredSlices) {
    const { polyline } = slice.source;
    const startElevationM = getPointAtDistance(polyline, interval.startM).ele;
    const endElevationM = getPointAtDistance(polyline, interval.endM).ele;
    if (startElevationM === null || endElevationM === null) continue;

    const climb = measureClimb(polyline, interval);
    ascentM = (ascentM ?? 0) + climb.ascentM;
    uncountedM += endElevationM - startElevationM - (climb.ascentM - climb.descentM);
    if (Math.abs(uncountedM) >= ELEVATION_NOISE_M) {
      ascentM += Math.max(uncountedM, 0);
      uncountedM = 0;
    }
  }
  return ascentM;
}

/** Drops inner samples without elevation, so that the profile interpolates across them. */
function bridgeMissingElevations(samples: MeasuredPoint[]): MeasuredPoint[] {
  const knownSamples = samples.filter(({ ele }) => ele !== null);
  if (knownSamples.length === 0) return samples;
  return [
    { ...getPoint(samples, 0), ele: getPoint(knownSamples, 0).ele },
    ...samples.slice(1, -1).filter(({ ele }) => ele !== null),
    { ...getPoint(samples, samples.length - 1), ele: knownSamples.at(-1)?.ele ?? null },
  ];
}

export function getLegMidpoints(draft: Draft): LegPoint[] {
  return draft.legs.flatMap((leg, legIndex) => {
    if (!isResolved(leg)) return [];
    const measured = measureSlices(leg.slices);
    const distAlongM = measured.lengthM / 2;
    const { lat, lon } = getPointAlongSlices(measured, distAlongM);
    return distAlongM > 0 ? [{ lat, lon, legIndex, distAlongM }] : [];
  });
}

/** Projects `coordinate` onto the resolved legs. Returns null when there is none. */
export function findNearestLegPoint(draft: Draft, coordinate: Coordinate): LegPoint | null {
  const candidates = draft.legs.flatMap((leg, legIndex) => {
    if (!isResolved(leg)) return [];
    return measureSlices(leg.slices).measuredSlices.map((measuredSlice) => {
      const point = { ...projectOntoSlice(measuredSlice, coordinate), legIndex };
      return { point, distanceM: measureDistanceM(point, coordinate) };
    });
  });
  candidates.sort((first, second) => first.distanceM - second.distanceM);
  return candidates[0]?.point ?? null;
}

function projectOntoSlice({ slice, interval, offsetM }: MeasuredSlice, coordinate: Coordinate) {
  const projection = projectOntoSpan(slice.source, coordinate, {
    startIndex: Math.floor(slice.startPosition),
    endIndex: Math.ceil(slice.endPosition),
  });
  const sourceDistanceM = Math.min(Math.max(projection.distAlongM, interval.startM), interval.endM);
  const { lat, lon } = getPointAtDistance(slice.source.polyline, sourceDistanceM);
  return { lat, lon, distAlongM: offsetM + (sourceDistanceM - interval.startM) };
}
