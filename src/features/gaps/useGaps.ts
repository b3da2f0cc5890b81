import { useMemo } from 'react';

import { type CategoryGaps, findGaps } from '@core/gaps/findGaps';
import { useOpenRouteStore, useSearchStore } from '@state/stores';

/** Returns one entry for each selected category, or none during a search or without results. */
export function useGaps(): CategoryGaps[] {
  const lengthM = useOpenRouteStore((state) => state.polyline?.lengthM ?? 0);
  const coverage = useOpenRouteStore((state) => state.coverage);
  const places = useSearchStore((state) => (state.progress ? null : state.places));
  const categories = useSearchStore((state) => state.categories);
  const corridorM = useSearchStore((state) => state.corridorM);

  return useMemo(
    () => (places?.length ? findGaps({ lengthM, places, coverage, categories, corridorM }) : []),
    [categories, corridorM, coverage, lengthM, places],
  );
}
