import { type Feature as TileFeature, fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';

import { MAX_TILE_ZOOM } from '../../map-styles/buildStyle';
import type { BasemapFeature } from './readFeatures';

export const TILE_EXTENT = 4096;

export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** Returns the encoded tile, or null where there is no data. */
export type TileEncoder = (tile: TileId) => Uint8Array | null;

export function encodeLayers(layers: Record<string, { features: TileFeature[] }>): Uint8Array {
  return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}

export function createVectorTileEncoder(features: readonly BasemapFeature[]): TileEncoder {
  const layerNames = new Set(features.map((feature) => feature.properties.layer));
  const indexes = Array.from(layerNames, (layerName) => {
    const layerFeatures = features.filter((feature) => feature.properties.layer === layerName);
    const index = new GeoJSONVT(
      { type: 'FeatureCollection', features: layerFeatures },
      { maxZoom: MAX_TILE_ZOOM, extent: TILE_EXTENT },
    );
    return { layerName, index };
  });

  return ({ z, x, y }) => {
    const layers = indexes.flatMap(({ layerName, index }) => {
      const tileFeatures = index.getTile(z, x, y)?.features ?? [];
      const visibleFeatures = tileFeatures.filter(({ tags }) => Number(tags?.minZoom) <= z);
      return visibleFeatures.length > 0 ? [[layerName, { features: visibleFeatures }]] : [];
    });
    return layers.length > 0 ? encodeLayers(Object.fromEntries(layers)) : null;
  };
}
