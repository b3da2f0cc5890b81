import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { ColorScheme } from '@ui/tokens';

import { buildLabelLayers } from './labelLayers';
import { buildRoadLayers } from './roadLayers';
import { buildTerrainLayers } from './terrainLayers';

export const MAX_TILE_ZOOM = 14;
const MIN_CONTOUR_ZOOM = 9;
const MAX_ELEVATION_ZOOM = 12;
export const ELEVATION_TILE_SIZE = 256;

export interface StyleUrls {
  /** `{z}/{x}/{y}` template of vector tiles in the OpenMapTiles schema. */
  tilesUrl: string;
  /** `{fontstack}/{range}` template. */
  glyphsUrl: string;
  /** Template of Terrarium-encoded elevation tiles. Without it there is no hillshade. */
  elevationUrl?: string;
  /** Template of vector tiles with a `contour` layer. Without it there are no contours. */
  contoursUrl?: string;
}

export function buildStyle(scheme: ColorScheme, urls: StyleUrls): StyleSpecification {
  const sources = buildSources(urls);
  const layers = [
    ...buildTerrainLayers(scheme),
    ...buildRoadLayers(scheme),
    ...buildLabelLayers(scheme),
  ];
  return {
    version: 8,
    name: `Wayside ${scheme}`,
    glyphs: urls.glyphsUrl,
    // Overlays change with each search result, and a transition would redraw the map for 300 ms.
    transition: { duration: 0, delay: 0 },
    sources,
    layers: layers.filter((layer) => !('source' in layer) || layer.source in sources),
  };
}

function buildSources(urls: StyleUrls): StyleSpecification['sources'] {
  const { tilesUrl, elevationUrl, contoursUrl } = urls;
  const sources: StyleSpecification['sources'] = {
    openmaptiles: {
      type: 'vector',
      tiles: [tilesUrl],
      maxzoom: MAX_TILE_ZOOM,
      attribution: '© OpenMapTiles © OpenStreetMap contributors',
    },
  };
  if (elevationUrl) {
    sources.elevation = {
      type: 'raster-dem',
      tiles: [elevationUrl],
      encoding: 'terrarium',
      tileSize: ELEVATION_TILE_SIZE,
      maxzoom: MAX_ELEVATION_ZOOM,
    };
  }
  if (contoursUrl) {
    sources.contours = {
      type: 'vector',
      tiles: [contoursUrl],
      minzoom: MIN_CONTOUR_ZOOM,
      maxzoom: MAX_TILE_ZOOM,
    };
  }
  return sources;
}
