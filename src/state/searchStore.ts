import { createStore, type StoreApi } from 'zustand/vanilla';

import { ignoreAbortError, throwIfAborted } from '@core/async/abort';
import { createTimeSlicer } from '@core/async/timeSlicer';
import type { MeasuredPolyline } from '@core/geometry';
import { isCategoryLocked } from '@core/limits/checks';
import { CATEGORIES, type Category, type ProjectedPlace } from '@core/models';
import { getSearchedCorridorM } from '@core/search/coverage';
import {
  countSamples,
  projectPlaces,
  searchCorridor,
  type SearchProgress,
} from '@core/search/searchCorridor';
import { filterPlaces, type SearchOptions } from '@core/search/selection';

import type { AccountStore } from './accountStore';
import { throwIfOffline } from './networkStore';
import type { OpenRouteStore } from './openRouteState';
import type { StoreContext } from './storeContext';

const DEFAULT_CATEGORIES: readonly Category[] = ['water', 'grocery', 'food'];

// Each update redraws the markers and the list, so the results of many samples share one.
export const PROGRESS_INTERVAL_MS = 200;

export type SearchOutcome =
  { kind: 'found'; placeCount: number } | { kind: 'empty' } | { kind: 'failed'; error: unknown };

export interface SearchState extends SearchOptions {
  /**
   * The places to show: those of the selected categories inside the corridor, from the cache or,
   * for the categories being searched, from the results so far.
   */
  places: readonly ProjectedPlace[];
  /** Null unless a search is running. */
  progress: SearchProgress | null;
  /** How the last search ended. Null after Cancel, and once an option or the line changes. */
  outcome: SearchOutcome | null;
  /** Ignores locked categories. */
  setCategories(categories: readonly Category[]): void;
  toggleCategory(category: Category): void;
  setCorridorM(corridorM: number): void;
  /** Never rejects. Replaces a running search. Needs an open route and a selected category. */
  startSearch(): Promise<void>;
  cancelSearch(): void;
  dismissOutcome(): void;
}

export type SearchStore = StoreApi<SearchState>;

interface RunningSearch extends SearchOptions {
  controller: AbortController;
  places: ProjectedPlace[];
  progress: SearchProgress;
}

export function createSearchStore(
  { api, network }: StoreContext,
  account: AccountStore,
  openRoute: OpenRouteStore,
): SearchStore {
  let runningSearch: RunningSearch | null = null;
  let progressTimer: ReturnType<typeof setTimeout> | undefined;
  let splitController = new AbortController();

  function selectUnlocked(isSelected: (category: Category) => boolean): Category[] {
    const { isPro } = account.getState().appState;
    return CATEGORIES.filter(
      (category) => isSelected(category) && !isCategoryLocked(category, isPro),
    );
  }

  /** A route opens with the options under which its cached results are complete. */
  function getInitialOptions(): SearchOptions {
    const { coverage } = openRoute.getState();
    const defaultCorridorM = account.getState().appState.corridorM;
    const getCorridorM = (category: Category) => getSearchedCorridorM(coverage, category);
    const categories = selectUnlocked((category) => getCorridorM(category) !== null);
    if (categories.length === 0) {
      return { categories: DEFAULT_CATEGORIES, corridorM: defaultCorridorM };
    }
    const corridorWidthsM = categories.map((category) => getCorridorM(category) ?? Infinity);
    return { categories, corridorM: Math.min(...corridorWidthsM) };
  }

  /** Sets `changes`, together with the places and the progress that follow from them. */
  function publishState(changes: Partial<SearchState> = {}): void {
    clearTimeout(progressTimer);
    progressTimer = undefined;
    const search = runningSearch;
    const cachedPlaces = openRoute.getState().places;
    const knownPlaces = search
      ? cachedPlaces
          .filter((place) => !search.categories.includes(place.category))
          .concat(search.places)
      : cachedPlaces;
    const places = filterPlaces(knownPlaces, { ...store.getState(), ...changes });
    store.setState({ ...changes, places, progress: search?.progress ?? null });

    splitController.abort();
    splitController = new AbortController();
    if (!search) splitPasses(splitController.signal).catch(ignoreAbortError);
  }

  /** One cached pass can be several in a corridor that is narrower than the searched one. */
  async function splitPasses(signal: AbortSignal): Promise<void> {
    const { places, categories, corridorM } = store.getState();
    const { coverage, getSegmentIndex } = openRoute.getState();
    const wasSearchedWider = (category: Category) =>
      (getSearchedCorridorM(coverage, category) ?? 0) > corridorM;
    if (!categories.some(wasSearchedWider)) return;

    const index = await getSegmentIndex();
    const slicer = createTimeSlicer(signal);
    const projectedPlaces = await projectPlaces(index, places, () => corridorM, slicer);
    throwIfAborted(signal);
    if (countPasses(projectedPlaces) > countPasses(places)) {
      store.setState({ places: projectedPlaces });
    }
  }

  function endSearch(changes: Partial<SearchState>): void {
    runningSearch?.controller.abort();
    runningSearch = null;
    publishState(changes);
  }

  async function runSearch(
    search: RunningSearch,
    basePolyline: MeasuredPolyline,
  ): Promise<SearchOutcome> {
    const { categories, corridorM, controller } = search;
    const { getSegmentIndex, saveSearchResult } = openRoute.getState();
    throwIfOffline(network);
    const places = await searchCorridor({
      index: await getSegmentIndex(),
      categories,
      corridorM,
      findPlaces: api.findPlaces,
      signal: controller.signal,
      onProgress(progress, newPlaces) {
        search.progress = progress;
        for (const place of newPlaces) search.places.push(place);
        progressTimer ??= setTimeout(() => publishState(), PROGRESS_INTERVAL_MS);
      },
    });
    throwIfAborted(controller.signal);
    await saveSearchResult({ basePolyline, categories, corridorM, places });
    return places.length > 0 ? { kind: 'found', placeCount: places.length } : { kind: 'empty' };
  }

  const store: SearchStore = createStore<SearchState>((set, get) => ({
    ...getInitialOptions(),
    places: [],
    progress: null,
    outcome: null,

    setCategories(selectedCategories) {
      const categories = selectUnlocked((category) => selectedCategories.includes(category));
      publishState({ categories, outcome: null });
    },

    toggleCategory(category) {
      const { categories, setCategories } = get();
      const otherCategories = categories.filter((selected) => selected !== category);
      setCategories(categories.includes(category) ? otherCategories : [...categories, category]);
    },

    setCorridorM: (corridorM) => publishState({ corridorM, outcome: null }),

    async startSearch() {
      const { categories, corridorM } = get();
      const { polyline } = openRoute.getState();
      if (!polyline || categories.length === 0) return;

      const search: RunningSearch = {
        categories,
        corridorM,
        controller: new AbortController(),
        places: [],
        progress: { completedCount: 0, sampleCount: countSamples(polyline.lengthM) },
      };
      runningSearch?.controller.abort();
      runningSearch = search;
      publishState({ outcome: null });

      const outcome = await runSearch(search, polyline).catch((error: unknown): SearchOutcome => ({
        kind: 'failed',
        error,
      }));
      if (runningSearch === search) endSearch({ outcome });
    },

    cancelSearch: () => endSearch({ outcome: null }),
    dismissOutcome: () => set({ outcome: null }),
  }));

  openRoute.subscribe((state, previousState) => {
    if (state.status !== previousState.status) endSearch({ ...getInitialOptions(), outcome: null });
    else if (state.polyline !== previousState.polyline) endSearch({ outcome: null });
    else if (state.places !== previousState.places && !runningSearch) publishState();
  });

  account.subscribe(({ appState }, { appState: previousAppState }) => {
    const { categories, setCategories, setCorridorM } = store.getState();
    if (previousAppState.isPro && !appState.isPro) setCategories(categories);
    if (appState.corridorM !== previousAppState.corridorM) {
      setCorridorM(getInitialOptions().corridorM);
    }
  });
  return store;
}

function countPasses(places: readonly ProjectedPlace[]): number {
  return places.reduce((passCount, place) => passCount + place.projections.length, 0);
}
