import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import {
  type AddLayerObject,
  type FilterSpecification,
  type GeoJSONSource,
  Map as MapLibreMap,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '@core/map/camera';
import type { MapLayer, MapSource, MapViewProps } from '@lib/map/mapView';

// Without the filter, Chromium's software compositor blanks the top of a canvas below a sheet.
const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, filter: 'blur(0)' } as const;

/** The map's container. Browser tests reach the map through it. */
export interface MapElement extends HTMLDivElement {
  map?: MapLibreMap;
}

/** Draws style-spec sources and layers with MapLibre GL JS, for the browser preview. */
export function BrowserMapView({
  ref,
  mapStyle,
  initialCamera,
  images,
  sources,
  onLoad,
  onLoadError,
  onCameraChange,
  onPress,
}: MapViewProps) {
  const containerRef = useRef<MapElement>(null);
  const drawnSourcesRef = useRef<readonly MapSource[]>([]);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const reportLoad = useEffectEvent(onLoad);
  const reportLoadError = useEffectEvent(onLoadError);
  const reportCamera = useEffectEvent(onCameraChange);
  const reportPress = useEffectEvent((event: MapMouseEvent) =>
    onPress({
      coordinate: { lat: event.lngLat.lat, lon: event.lngLat.lng },
      features: queryPressedFeatures(event, sources),
    }),
  );

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = new MapLibreMap({
      container,
      style: mapStyle as string | StyleSpecification,
      ...initialCamera,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      // Each frame of a label fade is slow in a browser without a GPU, as in the browser tests.
      fadeDuration: 0,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    container.map = map;

    const errorSubscription = map.on('error', () => reportLoadError());
    const imagesPromise = loadImages(images);
    map.once('style.load', async () => {
      // Later errors are failed tiles, which leave the rest of the map working.
      errorSubscription.unsubscribe();
      map.on('error', ({ error }) => {
        if (!('url' in error)) console.error(error);
      });
      const loadedImages = await imagesPromise;
      if (container.map !== map) return;
      for (const { name, image } of loadedImages) map.addImage(name, image, { sdf: true });
      drawnSourcesRef.current = [];
      setLoadedMap(map);
      reportLoad();
    });
    map.on('move', ({ originalEvent }) => {
      const { lat, lng } = map.getCenter();
      const isUserGesture = originalEvent !== undefined || map.scrollZoom.isZooming();
      reportCamera({ center: { lat, lon: lng }, zoom: map.getZoom() }, isUserGesture);
    });
    map.on('click', (event) => reportPress(event));

    return () => {
      delete container.map;
      map.remove();
    };
  }, [mapStyle, initialCamera, images]);

  useEffect(() => {
    if (!loadedMap) return;
    sources.forEach((source, index) =>
      drawSource(loadedMap, source, drawnSourcesRef.current[index]),
    );
    drawnSourcesRef.current = sources;
  }, [loadedMap, sources]);

  useImperativeHandle(ref, () => ({
    easeTo(camera, durationMs) {
      loadedMap?.easeTo({ ...camera, duration: durationMs });
    },
  }));

  return <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE} />;
}

function loadImages(images: MapViewProps['images']) {
  return Promise.all(
    Object.entries(images).map(async ([name, source]) => {
      const image = new Image();
      image.src = Asset.fromModule(source).uri;
      await image.decode();
      return { name, image };
    }),
  );
}

function drawSource(map: MapLibreMap, source: MapSource, drawnSource: MapSource | undefined) {
  const { id, data, layers, options } = source;
  if (!drawnSource) {
    map.addSource(id, { type: 'geojson', data: JSON.parse(data), ...options });
    for (const layer of layers) map.addLayer({ ...layer, source: id } as AddLayerObject);
    return;
  }
  if (data !== drawnSource.data) map.getSource<GeoJSONSource>(id)?.setData(JSON.parse(data));
  if (layers !== drawnSource.layers) for (const layer of layers) updateLayer(map, layer);
}

function updateLayer(map: MapLibreMap, { id, filter, paint = {}, layout = {} }: MapLayer) {
  map.setFilter(id, filter as FilterSpecification | undefined);
  for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
  for (const [name, value] of Object.entries(layout)) map.setLayoutProperty(id, name, value);
}

function queryPressedFeatures({ target, point }: MapMouseEvent, sources: readonly MapSource[]) {
  for (const { layers, hitSlop } of sources.toReversed()) {
    if (hitSlop === undefined) continue;
    const features = target.queryRenderedFeatures(
      [
        [point.x - hitSlop, point.y - hitSlop],
        [point.x + hitSlop, point.y + hitSlop],
      ],
      { layers: layers.map((layer) => layer.id) },
    );
    if (features.length > 0) return features;
  }
  return [];
}
