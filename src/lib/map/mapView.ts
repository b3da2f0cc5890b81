import type {
  CircleLayerSpecification,
  FillExtrusionLayerSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import type { Ref } from 'react';
import type { ImageRequireSource } from 'react-native';

import type { Camera } from '@core/map/camera';
import type { Coordinate } from '@core/models';

/** A style-spec layer without `source`, which is the MapSource that lists it. */
export type MapLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillExtrusionLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export interface MapSource {
  id: string;
  /** Serialized GeoJSON. The native library would serialize an object on every render. */
  data: string;
  /** Bottom to top. */
  layers: readonly MapLayer[];
  /** Read once, when the map loads. */
  options?: Pick<
    GeoJSONSourceSpecification,
    'cluster' | 'clusterRadius' | 'clusterMaxZoom' | 'clusterProperties'
  >;
  /** Makes the features pressable, up to this many dp outside what they draw. */
  hitSlop?: number;
}

export interface MapViewPress {
  coordinate: Coordinate;
  /** The pressed features of the topmost pressable source. Empty on the basemap. */
  features: Feature[];
}

export interface MapViewHandle {
  /** May be called only after `onLoad`. */
  easeTo(camera: Camera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  /** Must not change: Android reorders layers on a style change. Remount the view instead. */
  mapStyle: string | StyleSpecification;
  /** Must not change. */
  initialCamera: Camera;
  /** Signed distance field images by name. Must not change. */
  images: Readonly<Record<string, ImageRequireSource>>;
  /** Bottom to top. Data and layer properties may change; the ids and their order may not. */
  sources: readonly MapSource[];
  /** The style has loaded. Its tiles may still be loading. */
  onLoad(): void;
  onLoadError(): void;
  onCameraChange(camera: Camera, isUserGesture: boolean): void;
  onPress(press: MapViewPress): void;
}
