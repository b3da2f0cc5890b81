import { ACTIVITIES, type Activity, type Waypoint } from '@core/models';

import { parseDecimal } from '../decimal';
import { readNameWithoutExtension } from '../fileName';
import { readName, readNote } from '../plainText';
import type { ReportProgress } from '../progress';
import { PolylineBuilder, type RouteContent, selectPolyline } from '../routeContent';
import { visitElements, type XmlDialect } from '../xml/visitElements';
import { getChildText, removeComments, type XmlElement } from '../xml/xmlElement';

// Times and sensor values are most of a recording, so the content of trkpt is only searched for ele.
const GPX_DIALECT: XmlDialect = { unparsedName: 'trkpt', descriptionName: 'desc' };
const ELEVATION_PATTERN = /<(?:[\w.-]+:)?ele(?:\s[^<>]*)?>\s*(?:<!\[CDATA\[)?([^<\]]*)/;

// The type of a track is free text: "cycling", "mountain_biking", "Ride", "trail_running".
const ACTIVITY_PATTERNS: Record<Activity, RegExp> = {
  hike: /hik|trekking$|mountaineer|run/i,
  bike: /^(?!motor).*(?:bik|cycl|ride|mtb|gravel)/i,
  walk: /walk/i,
  travel: /driv|motor/i,
};

export async function readGpx(text: string, reportProgress: ReportProgress): Promise<RouteContent> {
  const trackPolyline = new PolylineBuilder();
  const routePolyline = new PolylineBuilder();
  const tracks: XmlElement[] = [];
  const routes: XmlElement[] = [];
  const waypoints: Waypoint[] = [];
  let shapingPoints: XmlElement[] = [];
  let title: string | null = null;

  function handleElementEnd(element: XmlElement): void {
    switch (element.name) {
      case 'trkpt':
        addPoint(
          trackPolyline,
          element,
          ELEVATION_PATTERN.exec(removeComments(element.rawText))?.[1],
        );
        break;
      case 'trkseg':
        trackPolyline.endSection();
        break;
      case 'trk':
        trackPolyline.endSection();
        tracks.push(element);
        break;
      // Garmin stores the path from one rtept to the next as rpt elements inside the first.
      case 'rpt':
        shapingPoints.push(element);
        break;
      case 'rtept':
        addPoint(routePolyline, element, getChildText(element, 'ele'));
        for (const shapingPoint of shapingPoints) addPoint(routePolyline, shapingPoint);
        shapingPoints = [];
        break;
      case 'rte':
        routePolyline.endSection();
        routes.push(element);
        break;
      case 'wpt':
        waypoints.push(readWaypoint(element));
        break;
      // GPX 1.0 has no metadata element.
      case 'metadata':
      case 'gpx':
        title ??= readNameWithoutExtension(getChildText(element, 'name'));
    }
  }

  await visitElements(text, GPX_DIALECT, handleElementEnd, reportProgress);

  const polyline = selectPolyline(trackPolyline, routePolyline);
  const [firstLine, secondLine] = polyline === trackPolyline ? tracks : routes;
  const lineName = firstLine ? readName(getChildText(firstLine, 'name')) : null;
  const type = firstLine ? getChildText(firstLine, 'type') : '';
  return {
    // One of several tracks is named for its part of the route: "Day 1".
    name: secondLine ? (title ?? lineName) : (lineName ?? title),
    activity: ACTIVITIES.find((activity) => ACTIVITY_PATTERNS[activity].test(type)) ?? null,
    polyline,
    waypoints,
  };
}

function addPoint(polyline: PolylineBuilder, { attributes }: XmlElement, eleText?: string): void {
  polyline.addPoint(
    parseDecimal(attributes?.lat),
    parseDecimal(attributes?.lon),
    parseDecimal(eleText),
  );
}

function readWaypoint(element: XmlElement): Waypoint {
  return {
    name: readName(getChildText(element, 'name')),
    note: readNote(getChildText(element, 'desc')) ?? readNote(getChildText(element, 'cmt')),
    lat: parseDecimal(element.attributes?.lat),
    lon: parseDecimal(element.attributes?.lon),
  };
}
