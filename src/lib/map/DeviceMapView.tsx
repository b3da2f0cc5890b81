import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  type LngLat,
  Map as MapLibreMap,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useImperativeHandle, useMemo, useRef } from 'react';

import { type Camera as MapCamera, MAX_ZOOM, MIN_ZOOM } from '@core/map/camera';
import type { Coordinate } from '@core/models';

import type { MapSource, MapViewProps } from './mapView';

/** Draws style-spec sources and layers with MapLibre Native. */
export function DeviceMapView({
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
  const cameraRef = useRef<CameraRef>(null);
  const initialViewState = useMemo(() => convertCamera(initialCamera), [initialCamera]);
  const sdfImages = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(images).map(([name, source]) => [name, { source, sdf: true }]),
      ),
    [images],
  );

  useImperativeHandle(ref, () => ({
    easeTo(camera, durationMs) {
      cameraRef.current?.easeTo({ ...convertCamera(camera), duration: durationMs });
    },
  }));

  function reportCamera({ center, zoom }: ViewStateChangeEvent, isUserGesture: boolean) {
    onCameraChange({ center: convertLngLat(center), zoom }, isUserGesture);
  }

  return (
    <MapLibreMap
      testID="map"
      mapStyle={mapStyle}
      // A SurfaceView ignores the opacity and clipping of screen and tab transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      // Android keeps a drag from an enclosing scroll view only when this is set explicitly.
      dragPan
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => onLoad()}
      onDidFailLoadingMap={() => onLoadError()}
      onRegionIsChanging={({ nativeEvent }) =>
        reportCamera(nativeEvent, nativeEvent.userInteraction)
      }
      // In this event, iOS also sets `userInteraction` when one `easeTo` interrupts another.
      onRegionDidChange={({ nativeEvent }) => reportCamera(nativeEvent, false)}
      onPress={({ nativeEvent }) =>
        onPress({ coordinate: convertLngLat(nativeEvent.lngLat), features: [] })
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <Images images={sdfImages} />
      {sources.map((source) => (
        <DeviceSource key={source.id} source={source} onPress={onPress} />
      ))}
    </MapLibreMap>
  );
}

const MemoizedLayer = memo(Layer);

interface DeviceSourceProps extends Pick<MapViewProps, 'onPress'> {
  source: MapSource;
}

const DeviceSource = memo(function DeviceSource({ source, onPress }: DeviceSourceProps) {
  const { id, data, layers, options, hitSlop } = source;
  return (
    <GeoJSONSource
      testID={`map-source-${id}`}
      id={id}
      data={data}
      {...options}
      {...(hitSlop !== undefined && {
        hitbox: { top: hitSlop, right: hitSlop, bottom: hitSlop, left: hitSlop },
        onPress: (event) => {
          // The event would otherwise also reach the map's handler, as a press on the basemap.
          event.stopPropagation();
          const { lngLat, features } = event.nativeEvent;
          onPress({ coordinate: convertLngLat(lngLat), features });
        },
      })}
    >
      {layers.map((layer) => (
        <MemoizedLayer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

function convertLngLat([lon, lat]: LngLat): Coordinate {
  return { lat, lon };
}

function convertCamera({ center, zoom }: MapCamera): { center: LngLat; zoom: number } {
  return { center: [center.lon, center.lat], zoom };
}
