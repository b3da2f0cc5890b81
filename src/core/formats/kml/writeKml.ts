import type { TimeSlicer } from '@core/async/timeSlicer';
import type { RoutePoint } from '@core/models';

import { formatDecimal } from '../decimal';
import type { ExportRoute, ExportStop } from '../exportRoute';
import { writeDescription } from '../plainText';
import { normalizeLongitude } from '../routeContent';
import { buildXmlFile } from '../xml/buildXmlFile';

const KML_NAMESPACE = 'http://www.opengis.net/kml/2.2';

// The app's route colour, in KML's aabbggrr order.
const LINE_STYLE = { color: 'ff2962ec', width: 4 };

export function writeKml(
  { name, points, stops }: ExportRoute,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const linePlacemark = {
    name,
    Style: { LineStyle: LINE_STYLE },
    LineString: { tessellate: 1, coordinates: '' },
  };
  const kml = {
    '@_xmlns': KML_NAMESPACE,
    Document: { name, Placemark: [...stops.map(buildStopPlacemark), linePlacemark] },
  };
  return buildXmlFile(
    { kml },
    { elementName: 'coordinates', points, formatPoint: formatTuple },
    slicer,
  );
}

// The schema fixes the order of the child elements.
function buildStopPlacemark({ name, note, category, lat, lon }: ExportStop) {
  return {
    name,
    description: note ? writeDescription(note) : undefined,
    ExtendedData: { Data: { '@_name': 'category', value: category } },
    Point: { coordinates: formatTuple({ lat, lon, ele: null }) },
  };
}

function formatTuple({ lat, lon, ele }: RoutePoint): string {
  const position = `${formatDecimal(normalizeLongitude(lon))},${formatDecimal(lat)}`;
  return ele === null ? position : `${position},${formatDecimal(ele)}`;
}
