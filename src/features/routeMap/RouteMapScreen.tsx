import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeasuredPolyline } from '@core/geometry';
import type { Route } from '@core/models';
import { MapCanvas, type MapCanvasHandle } from '@features/map/MapCanvas';
import { PlaceSheet } from '@features/place/PlaceSheet';
import { SearchOptionsSheet } from '@features/search/SearchOptionsSheet';
import { useOpenRouteStore } from '@state/stores';

import { DetourLabel } from './DetourLabel';
import { MapTopBar } from './MapTopBar';
import { RoutePanel } from './RoutePanel';
import { useRouteMap } from './useRouteMap';
import { useSettledHeight } from './useSettledHeight';

export function RouteMapScreen() {
  const route = useOpenRouteStore((state) => state.route);
  const polyline = useOpenRouteStore((state) => state.polyline);
  return route && polyline && <RouteMap route={route} polyline={polyline} />;
}

function RouteMap({ route, polyline }: { route: Route; polyline: MeasuredPolyline }) {
  const mapRef = useRef<MapCanvasHandle>(null);
  const map = useRouteMap(mapRef, route, polyline);
  const topBar = useSettledHeight();
  const panel = useSettledHeight();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  return (
    <View style={styles.screen}>
      <MapCanvas
        ref={mapRef}
        overlays={map.overlays}
        initialBounds={route.bounds}
        routeBounds={route.bounds}
        insets={{ top: map.hasSelection ? 0 : topBar.height, bottom: panel.height }}
        hasControls={!map.hasSelection}
        onPress={map.handlePress}
      >
        {map.detour && <DetourLabel detour={map.detour} />}
      </MapCanvas>
      {!map.hasSelection && (
        <View style={styles.topBar} onLayout={topBar.onLayout}>
          <MapTopBar placeCount={map.placeCount} />
        </View>
      )}
      <View style={styles.panel} onLayout={panel.onLayout}>
        {map.hasSelection ? (
          <PlaceSheet onDetourPreviewChange={map.setDetour} />
        ) : (
          <RoutePanel
            polyline={polyline}
            gapSelection={map.gapSelection}
            onOpenOptions={() => setAreOptionsOpen(true)}
          />
        )}
      </View>
      <SearchOptionsSheet visible={areOptionsOpen} onClose={() => setAreOptionsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topBar: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  panel: { position: 'absolute', bottom: 0, left: 0, right: 0, maxHeight: '76%' },
});
