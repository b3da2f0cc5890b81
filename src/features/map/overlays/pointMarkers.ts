import type { CircleLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { buildPointFeature, serializeFeatures } from '@core/map/geojson';
import type { Coordinate } from '@core/models';
import type { MapLayer } from '@lib/map/mapView';
import type { Theme } from '@ui/theme';

import type { EditingOverlay, PressTarget } from '../mapOverlays';
import { buildImageLayer, filterByPart, getIconSize } from './layerParts';
import { getImageId, type MarkerImageName } from './markerImages';

const DRAGGED_OPACITY = 0.35;

export function serializeRouteEnds(route: readonly Coordinate[]): string {
  const [start, finish] = [route[0], route.at(-1)];
  if (!start || !finish) return serializeFeatures([]);
  return serializeFeatures([
    buildPointFeature(start, { part: 'start', opacity: 1 }),
    buildPointFeature(finish, { part: 'finish', opacity: 1 }),
  ]);
}

export function serializeEditingPoints(editing: EditingOverlay): string {
  const { viaPoints, insertHandles, selectedIndex, isDragging } = editing;
  const viaFeatures = viaPoints.flatMap((viaPoint, viaIndex) => {
    const target: PressTarget = { kind: 'viaPoint', viaIndex };
    const isSelected = viaIndex === selectedIndex;
    const marker = buildPointFeature(viaPoint, {
      ...target,
      part: getViaPointPart(viaIndex, viaPoints.length),
      opacity: isSelected && isDragging ? DRAGGED_OPACITY : 1,
    });
    if (!isSelected || isDragging) return [marker];
    return [marker, buildPointFeature(viaPoint, { ...target, part: 'halo' })];
  });
  const handleFeatures = insertHandles.map((handle) => {
    const target: PressTarget = { kind: 'insertHandle', legIndex: handle.legIndex };
    return buildPointFeature(handle, { ...target, part: 'insertHandle', opacity: 1 });
  });
  return serializeFeatures(viaFeatures.concat(handleFeatures));
}

function getViaPointPart(viaIndex: number, viaCount: number): string {
  if (viaIndex === 0) return 'start';
  return viaIndex === viaCount - 1 ? 'finish' : 'viaPoint';
}

/** The start, the finish, via points and insert handles. */
export function buildRoutePointLayers({ colors }: Theme): MapLayer[] {
  const { surface, primary, outline, textPrimary, textSecondary } = colors;
  return [
    buildHaloLayer('halo', primary),
    buildDiscLayer('insertHandle', { size: 17, fill: surface, border: outline, borderWidth: 1 }),
    buildGlyphLayer('insertHandle', { name: 'plus', size: 17, color: textSecondary }),
    buildDiscLayer('viaPoint', { size: 22, fill: surface, border: primary, borderWidth: 4 }),
    buildDiscLayer('start', { size: 16, fill: surface, border: textPrimary, borderWidth: 4 }),
    // Labels avoid images but not circle layers, so these images repeat the two discs' centres.
    buildGlyphLayer('viaPoint', { name: 'circle', size: 13, color: surface }),
    buildGlyphLayer('start', { name: 'circle', size: 8, color: surface }),
    buildDiscLayer('finish', { size: 26, fill: textPrimary, border: surface, borderWidth: 2 }),
    buildGlyphLayer('finish', { name: 'flag', size: 15, color: surface }),
  ];
}

export function serializeLocation(location: Coordinate | null): string {
  return serializeFeatures(
    location ? [buildPointFeature(location, { part: 'location', opacity: 1 })] : [],
  );
}

export function buildLocationLayers({ colors, categoryColors }: Theme): MapLayer[] {
  const blue = categoryColors.water;
  return [
    buildHaloLayer('location', blue),
    buildDiscLayer('location', { size: 18, fill: blue, border: colors.surface, borderWidth: 3 }),
  ];
}

function buildCircleLayer(
  id: string,
  part: string,
  paint: CircleLayerSpecification['paint'],
): MapLayer {
  return { id, type: 'circle', filter: filterByPart(part), paint };
}

function buildHaloLayer(part: string, color: string): MapLayer {
  return buildCircleLayer(`${part}-glow`, part, {
    'circle-radius': 21,
    'circle-color': color,
    'circle-opacity': 0.2,
  });
}

/** `size` is the diameter, border included. */
function buildDiscLayer(
  part: string,
  disc: { size: number; fill: string; border: string; borderWidth: number },
): MapLayer {
  return buildCircleLayer(`${part}-disc`, part, {
    'circle-radius': disc.size / 2 - disc.borderWidth,
    'circle-color': disc.fill,
    'circle-opacity': ['get', 'opacity'],
    'circle-stroke-color': disc.border,
    'circle-stroke-width': disc.borderWidth,
    'circle-stroke-opacity': ['get', 'opacity'],
  });
}

function buildGlyphLayer(
  part: string,
  glyph: { name: MarkerImageName; size: number; color: string },
): MapLayer {
  return buildImageLayer({
    id: `${part}-glyph`,
    filter: filterByPart(part),
    layout: { 'icon-image': getImageId(glyph.name), 'icon-size': getIconSize(glyph.size) },
    paint: { 'icon-color': glyph.color, 'icon-opacity': ['get', 'opacity'] },
  });
}
