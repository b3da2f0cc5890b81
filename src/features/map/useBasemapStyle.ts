import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useCallback, useMemo, useState } from 'react';

import { useServices } from '@state/services';
import { useNetworkStore } from '@state/stores';
import { useTheme } from '@ui/theme';

import { buildBlankStyle } from './blankStyle';

// Offline, the style can only come from MapLibre's cache, which answers at once.
const STYLE_TIMEOUTS_MS = { online: 8000, offline: 1500 };

export interface BasemapStyle {
  mapStyle: string | StyleSpecification;
  /** Changes with `mapStyle`. */
  key: string;
  /** How long the style may take to load. Null for the blank style, which cannot fail. */
  timeoutMs: number | null;
  /** The basemap failed although the phone is online, so another attempt may succeed. */
  canRetry: boolean;
  reportFailure(): void;
  retryLoading(): void;
}

/** MapLibre Native draws no overlay until a style loads, so a blank one replaces a failed one. */
export function useBasemapStyle(): BasemapStyle {
  const { config } = useServices();
  const { scheme } = useTheme();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const [hasFailed, setHasFailed] = useState(false);
  const [wasOnline, setWasOnline] = useState(isOnline);
  const blankStyle = useMemo(() => buildBlankStyle(scheme), [scheme]);

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setHasFailed(false);
  }

  return {
    mapStyle: hasFailed ? blankStyle : config.mapStyleUrls[scheme],
    key: `${scheme}-${hasFailed ? 'blank' : 'basemap'}`,
    timeoutMs: hasFailed ? null : STYLE_TIMEOUTS_MS[isOnline ? 'online' : 'offline'],
    canRetry: hasFailed && isOnline,
    reportFailure: useCallback(() => setHasFailed(true), []),
    retryLoading: () => setHasFailed(false),
  };
}
