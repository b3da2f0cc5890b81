import pMap from 'p-map';

import { runWithChildController, throwIfAborted } from '@core/async/abort';
import { createTaskQueue } from '@core/async/taskQueue';
import { createTimeSlicer, type TimeSlicer } from '@core/async/timeSlicer';
import {
  getPointAtDistance,
  type MeasuredPolyline,
  projectCoordinate,
  type SegmentIndex,
} from '@core/geometry';
import type { Category, Coordinate, Place, ProjectedPlace } from '@core/models';

import { retryRequest } from './retry';
import type { SearchOptions } from './selection';

const SAMPLE_INTERVAL_M = 2000;

// Android queues a sixth request to the same host, while that request's timeout already runs.
const MAX_CONCURRENT_REQUEST_COUNT = 5;

/** The number of projections after which long work may yield. */
export const PROJECTION_RANGE_LENGTH = 32;

export interface SearchProgress {
  completedCount: number;
  sampleCount: number;
}

export interface CorridorSearch extends SearchOptions {
  index: SegmentIndex;
  findPlaces(
    request: { center: Coordinate; radiusM: number; categories: readonly Category[] },
    signal: AbortSignal,
  ): Promise<Place[]>;
  signal?: AbortSignal;
  /** Called after each sample, with the places that no earlier sample returned. */
  onProgress?(progress: SearchProgress, newPlaces: readonly ProjectedPlace[]): void;
}

export function countSamples(lengthM: number): number {
  return Math.ceil(lengthM / SAMPLE_INTERVAL_M) + 1;
}

/** Interpolates a coordinate every SAMPLE_INTERVAL_M. Both ends are included. */
export function samplePolyline(polyline: MeasuredPolyline): Coordinate[] {
  return Array.from({ length: countSamples(polyline.lengthM) }, (_, sampleIndex) => {
    const { lat, lon } = getPointAtDistance(polyline, sampleIndex * SAMPLE_INTERVAL_M);
    return { lat, lon };
  });
}

/** Projects `places` and drops those outside the corridor of their category. */
export async function projectPlaces(
  index: SegmentIndex,
  places: readonly Place[],
  getCorridorM: (category: Category) => number,
  slicer: TimeSlicer = createTimeSlicer(),
): Promise<ProjectedPlace[]> {
  const projectPlace = (place: Place) => ({
    ...place,
    projections: projectCoordinate(index, place, getCorridorM(place.category)),
  });
  const projectedPlaces = await slicer.mapItems(places, projectPlace, PROJECTION_RANGE_LENGTH);
  return projectedPlaces.filter((place) => place.projections.length > 0);
}

/**
 * Resolves to every place within `corridorM` of the polyline. When one sample fails, the other
 * requests are aborted and the search rejects, so a result is always complete.
 */
export function searchCorridor(search: CorridorSearch): Promise<ProjectedPlace[]> {
  return runWithChildController(search.signal, async (controller) => {
    try {
      return await searchSamples(search, controller.signal);
    } catch (error) {
      controller.abort();
      throw error;
    }
  });
}

async function searchSamples(search: CorridorSearch, signal: AbortSignal) {
  const { index, categories, corridorM } = search;
  // radiusM exceeds corridorM by half of SAMPLE_INTERVAL_M, so adjacent circles cover the corridor.
  const radiusM = corridorM + SAMPLE_INTERVAL_M / 2;
  const samples = samplePolyline(index.polyline);
  const slicer = createTimeSlicer(signal);
  const seenPlaceIds = new Set<string>();
  let completedCount = 0;

  async function projectResponse(places: readonly Place[]): Promise<ProjectedPlace[]> {
    const unseenPlaces: Place[] = [];
    for (const place of places) {
      if (!seenPlaceIds.has(place.placeId)) unseenPlaces.push(place);
      seenPlaceIds.add(place.placeId);
    }
    const newPlaces = await projectPlaces(index, unseenPlaces, () => corridorM, slicer);
    throwIfAborted(signal);
    completedCount++;
    search.onProgress?.({ completedCount, sampleCount: samples.length }, newPlaces);
    return newPlaces;
  }

  // A response is projected outside the request pool, so that the next request starts at once.
  const enqueueProjection = createTaskQueue();
  const results: Promise<ProjectedPlace[]>[] = [];

  async function requestSample(center: Coordinate): Promise<void> {
    throwIfAborted(signal);
    const sendRequest = () => search.findPlaces({ center, radiusM, categories }, signal);
    const places = await retryRequest(sendRequest, signal);
    results.push(enqueueProjection(() => projectResponse(places)));
  }

  await pMap(samples, requestSample, { concurrency: MAX_CONCURRENT_REQUEST_COUNT });
  return (await Promise.all(results)).flat();
}
