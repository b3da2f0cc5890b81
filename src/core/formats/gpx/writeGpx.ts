import type { TimeSlicer } from '@core/async/timeSlicer';
import { measurePolyline } from '@core/geometry';
import type { GpxReceiver, RoutePoint, Units } from '@core/models';

import { formatDecimal } from '../decimal';
import type { ExportRoute, ExportStop } from '../exportRoute';
import { writeDescription } from '../plainText';
import { CATEGORY_CODES, GPX_PRESETS, type GpxPreset } from '../receivers';
import { normalizeLongitude } from '../routeContent';
import { buildXmlFile } from '../xml/buildXmlFile';
import { moveStopOntoRoute } from './moveStopOntoRoute';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const OSMAND_NAMESPACE = 'https://osmand.net/docs/technical/osmand-file-formats/osmand-gpx';
const STOPS_PER_RANGE = 128;

export interface GpxOptions {
  receiver?: GpxReceiver;
  /** The units of the distance in a short name. */
  units?: Units;
}

export async function writeGpx(
  route: ExportRoute,
  slicer: TimeSlicer,
  { receiver = 'any', units = 'km' }: GpxOptions,
): Promise<Uint8Array> {
  const preset = GPX_PRESETS[receiver];
  const stops = preset.movesStopsOntoRoute ? await moveStops(route, units, slicer) : route.stops;
  const gpx = {
    '@_version': '1.1',
    '@_creator': 'Wayside',
    '@_xmlns': GPX_NAMESPACE,
    '@_xmlns:osmand': preset.addsOsmandIcon ? OSMAND_NAMESPACE : undefined,
    wpt: stops.map((stop) => buildWaypoint(stop, preset)),
    trk: { name: route.name, trkseg: '' },
  };
  const pointList = { elementName: 'trkseg', points: route.points, formatPoint: formatTrackPoint };
  return buildXmlFile({ gpx }, pointList, slicer);
}

async function moveStops({ points, stops }: ExportRoute, units: Units, slicer: TimeSlicer) {
  const polyline = await measurePolyline(points, slicer);
  return slicer.mapItems(
    stops,
    (stop) => moveStopOntoRoute(stop, polyline, units),
    STOPS_PER_RANGE,
  );
}

// The schema fixes the order of the child elements.
function buildWaypoint(stop: ExportStop, preset: GpxPreset) {
  const codes = { ...CATEGORY_CODES[stop.category], category: stop.category };
  return {
    '@_lat': formatDecimal(stop.lat),
    '@_lon': formatDecimal(normalizeLongitude(stop.lon)),
    name: stop.name,
    desc: stop.note ? writeDescription(stop.note) : undefined,
    sym: codes[preset.sym],
    type: codes[preset.type],
    extensions: preset.addsOsmandIcon ? { 'osmand:icon': codes.osmandIcon } : undefined,
  };
}

function formatTrackPoint({ lat, lon, ele }: RoutePoint): string {
  const startTag = `<trkpt lat="${formatDecimal(lat)}" lon="${formatDecimal(normalizeLongitude(lon))}"`;
  return ele === null ? `${startTag}/>` : `${startTag}><ele>${formatDecimal(ele)}</ele></trkpt>`;
}
