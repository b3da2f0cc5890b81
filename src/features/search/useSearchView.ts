import { getSearchedIntervals } from '@core/search/coverage';
import { useOpenRouteStore, useSearchStore } from '@state/stores';

export type SearchPhase = 'notSearched' | 'searching' | 'empty' | 'results';

/** Returns what the Map and Places tabs show for the selected categories and corridor width. */
export function useSearchView() {
  const places = useSearchStore((state) => state.places);
  const categories = useSearchStore((state) => state.categories);
  const corridorM = useSearchStore((state) => state.corridorM);
  const isSearching = useSearchStore((state) => state.progress !== null);
  const coverage = useOpenRouteStore((state) => state.coverage);

  function getPhase(): SearchPhase {
    if (isSearching) return 'searching';
    if (places.length > 0) return 'results';
    const isSelectionSearched =
      categories.length > 0 &&
      categories.every(
        (category) => getSearchedIntervals(coverage, category, corridorM).length > 0,
      );
    return isSelectionSearched ? 'empty' : 'notSearched';
  }

  return {
    phase: getPhase(),
    places,
    placeCount: places.length,
    hasSearched: isSearching || coverage.length > 0,
  };
}
