import { findPassIndex, findStopAtPass } from '@core/editing/stopPass';
import type { ProjectedPlace, Stop } from '@core/models';
import { useOpenRouteStore, useSearchStore } from '@state/stores';

interface SelectedPass {
  /** Absent for a stop whose pass is not among the search results. */
  pass?: { place: ProjectedPlace; projectionIndex: number };
  stop?: Stop;
}

/** Pairs a selected place with the stop of its chosen pass, and a selected stop with its place. */
export function useSelectedPass(): SelectedPass {
  const selection = useOpenRouteStore((state) => state.selection);
  const stops = useOpenRouteStore((state) => state.stops);
  const places = useSearchStore((state) => state.places);

  if (selection?.kind === 'place') {
    const { place, projectionIndex } = selection;
    return { pass: selection, stop: findStopAtPass(stops, place, projectionIndex) };
  }
  const stop = stops.find(({ id }) => id === selection?.stopId);
  if (!stop) return {};
  const place = places.find(({ placeId }) => placeId === stop.placeId);
  if (!place) return { stop };
  const projectionIndex = findPassIndex(place, stop);
  return projectionIndex === null ? { stop } : { stop, pass: { place, projectionIndex } };
}
