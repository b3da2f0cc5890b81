import type { Waypoint } from '@core/models';

import { parseDecimal } from '../decimal';
import { readNameWithoutExtension } from '../fileName';
import { readName, readNote } from '../plainText';
import { type ReportProgress, scaleProgress } from '../progress';
import { PolylineBuilder, type RouteContent, selectPolyline } from '../routeContent';
import { RouteFileError } from '../routeFileError';
import { visitElements, type XmlDialect } from '../xml/visitElements';
import { getChildText, type XmlElement } from '../xml/xmlElement';
import { readTuples } from './readTuples';

const KML_DIALECT: XmlDialect = { descriptionName: 'description' };

const XML_PROGRESS_SHARE = 0.5;

export async function readKml(text: string, reportProgress: ReportProgress): Promise<RouteContent> {
  const trackPolyline = new PolylineBuilder();
  const geometries: XmlElement[] = [];
  let title: string | null = null;
  let firstLine: XmlElement | undefined;
  let hasNetworkLink = false;

  function handleElementEnd(element: XmlElement): void {
    switch (element.name) {
      case 'coord':
        addTrackPoint(trackPolyline, element.rawText.trim());
        break;
      case 'Track':
        firstLine ??= element;
        trackPolyline.endSection();
        break;
      case 'LineString':
        firstLine ??= element;
        geometries.push(element);
        break;
      case 'Point':
        geometries.push(element);
        break;
      case 'NetworkLink':
        hasNetworkLink = true;
        break;
      // Of nested documents, the outermost one ends last.
      case 'Document':
        title = readNameWithoutExtension(getChildText(element, 'name')) ?? title;
    }
  }

  const reportXmlProgress = scaleProgress(reportProgress, 0, XML_PROGRESS_SHARE);
  await visitElements(text, KML_DIALECT, handleElementEnd, reportXmlProgress);
  if (hasNetworkLink && !firstLine) {
    throw new RouteFileError('networkLinkOnly', 'KML has a NetworkLink and no line');
  }

  const reportGeometryProgress = scaleProgress(reportProgress, XML_PROGRESS_SHARE, 1);
  const { linePolyline, waypoints } = await readGeometries(geometries, reportGeometryProgress);
  return {
    name: title ?? readName(getPlacemarkText(firstLine, 'name')),
    activity: null,
    polyline: selectPolyline(linePolyline, trackPolyline),
    waypoints,
  };
}

/** Adds a gx:coord value, "lon lat altitude". An empty one marks a time without a position. */
function addTrackPoint(polyline: PolylineBuilder, coordText: string): void {
  if (coordText === '') return;
  const separator = /\s/.test(coordText) ? /,?\s+/ : ',';
  const [lon, lat, ele] = coordText.split(separator);
  polyline.addPoint(parseDecimal(lat), parseDecimal(lon), parseDecimal(ele));
}

async function readGeometries(geometries: readonly XmlElement[], reportProgress: ReportProgress) {
  const linePolyline = new PolylineBuilder();
  const waypoints: Waypoint[] = [];
  for (const [index, geometry] of geometries.entries()) {
    const reportTupleProgress: ReportProgress = (fraction) =>
      reportProgress((index + fraction) / geometries.length);

    if (geometry.name === 'LineString') await addLine(linePolyline, geometry, reportTupleProgress);
    else await addWaypoint(waypoints, geometry, reportTupleProgress);
  }
  return { linePolyline, waypoints };
}

async function addLine(
  polyline: PolylineBuilder,
  line: XmlElement,
  reportProgress: ReportProgress,
): Promise<void> {
  // A height above the ground or the sea floor is not an elevation.
  const isRelative = getChildText(line, 'altitudeMode').includes('relativeTo');
  const addPoint = (lat: number, lon: number, ele: number) =>
    polyline.addPoint(lat, lon, isRelative ? NaN : ele);
  const isComplete = await readTuples(getChildText(line, 'coordinates'), addPoint, reportProgress);
  if (!isComplete) {
    throw new RouteFileError(
      'invalidCoordinates',
      'LineString must hold lon,lat[,altitude] tuples',
    );
  }
  polyline.endSection();
}

async function addWaypoint(
  waypoints: Waypoint[],
  point: XmlElement,
  reportProgress: ReportProgress,
): Promise<void> {
  const name = readName(getPlacemarkText(point, 'name'));
  const note = readNote(getPlacemarkText(point, 'description'));
  const addPosition = (lat: number, lon: number) => waypoints.push({ name, note, lat, lon });
  const isComplete = await readTuples(
    getChildText(point, 'coordinates'),
    addPosition,
    reportProgress,
  );
  // An unreadable Point counts as skipped, and the rest of the file still opens.
  if (!isComplete) addPosition(NaN, NaN);
}

/** Returns the text of the child `name` of the Placemark that encloses `geometry`. */
function getPlacemarkText(geometry: XmlElement | undefined, name: string): string {
  let ancestor = geometry?.parent;
  while (ancestor && ancestor.name !== 'Placemark') ancestor = ancestor.parent;
  return ancestor ? getChildText(ancestor, name) : '';
}
