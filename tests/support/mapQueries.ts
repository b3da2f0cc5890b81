import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { Feature, FeatureCollection, LineString, Point } from 'geojson';

import type { Camera } from '@core/map/camera';
import type { Coordinate } from '@core/models';

const TEST_MAP_SIZE = { width: 390, height: 700 };

type MarkerSourceId = 'places' | 'pins' | 'route-points' | 'location';
type LineSourceId = 'route' | 'gap' | 'detour' | 'drag-guide' | 'connector';
type Properties = Record<string, unknown>;

/** Returns an element of the topmost screen's map, also while a sheet covers it. */
function getMapElement(testId: string) {
  const options = { includeHiddenElements: true };
  return within(screen.getAllByTestId('map-canvas', options).at(-1)!).getByTestId(testId, options);
}

/** Fires a native event, and runs the promises that its handler starts. */
async function fireMapEvent(testId: string, eventName: string, nativeEvent: object = {}) {
  const event = { nativeEvent, stopPropagation() {} };
  await act(async () => fireEvent(getMapElement(testId), eventName, event));
}

/** Gives the map a size, which mounts the native view. Its style is then still loading. */
export async function layOutMap(): Promise<void> {
  const layout = { x: 0, y: 0, ...TEST_MAP_SIZE };
  await fireMapEvent('map-canvas', 'layout', { layout });
  await fireMapEvent('map-view', 'layout', { layout });
}

/** Call it once after a screen with a map opens, before any other function of this module. */
export async function loadMap(): Promise<void> {
  await layOutMap();
  await fireMapEvent('map', 'didFinishLoadingStyle');
}

export const failMapStyle = () => fireMapEvent('map', 'didFailLoadingMap');

/** Returns the style's URL, or its JSON. */
export const getMapStyle = (): string => getMapElement('map').props.mapStyle;

const getSourceData = (sourceId: string): string =>
  getMapElement(`map-source-${sourceId}`).props.data;

export function getSourceFeatures(sourceId: MarkerSourceId | LineSourceId | 'corridor'): Feature[] {
  const { features }: FeatureCollection = JSON.parse(getSourceData(sourceId));
  // A point without a part is the placeholder of an empty source.
  return features.filter(
    ({ geometry, properties }) => geometry.type !== 'Point' || properties?.part,
  );
}

/** Returns the coordinate and properties of each marker feature that has all `properties`. */
export function getMarkers(
  sourceId: MarkerSourceId,
  properties: Properties = {},
): (Coordinate & Properties)[] {
  return (getSourceFeatures(sourceId) as Feature<Point, Properties>[])
    .filter((feature) =>
      Object.entries(properties).every(([name, value]) => feature.properties[name] === value),
    )
    .map((feature) => {
      const [lon, lat] = feature.geometry.coordinates;
      return { ...feature.properties, lat: lat!, lon: lon! };
    });
}

export const getStopMarkers = () => getMarkers('pins', { kind: 'stop', part: 'body' });

export function getLinePoints(sourceId: LineSourceId): Coordinate[] {
  return (getSourceFeatures(sourceId) as Feature<LineString>[])
    .flatMap((feature) => feature.geometry.coordinates)
    .map(([lon, lat]) => ({ lat: lat!, lon: lon! }));
}

export const pressMap = ({ lat, lon }: Coordinate) =>
  fireMapEvent('map', 'press', { lngLat: [lon, lat] });

export const pressRouteLine = ({ lat, lon }: Coordinate) =>
  fireMapEvent('map-source-route', 'press', {
    lngLat: [lon, lat],
    features: getSourceFeatures('route'),
  });

/** Presses the first marker that has all `properties`, such as `{ viaIndex: 1 }`. */
export async function pressMarker(sourceId: MarkerSourceId, properties: Properties): Promise<void> {
  const [marker] = getMarkers(sourceId, properties);
  if (!marker) throw new Error(`source ${sourceId} has no marker ${JSON.stringify(properties)}`);
  const coordinates = [marker.lon, marker.lat];
  await fireMapEvent(`map-source-${sourceId}`, 'press', {
    lngLat: coordinates,
    features: [{ type: 'Feature', properties: marker, geometry: { type: 'Point', coordinates } }],
  });
}

/** Moves the camera as the user's gesture would. */
export const moveMapCamera = ({ center, zoom }: Camera) =>
  fireMapEvent('map', 'regionIsChanging', {
    center: [center.lon, center.lat],
    zoom,
    userInteraction: true,
  });
