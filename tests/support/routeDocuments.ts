import { type ParseOptions, parseRouteFile } from '@core/formats/parseRouteFile';

export const TWO_TRACK_POINTS = '<trkpt lat="46" lon="7"/><trkpt lat="46.1" lon="7.1"/>';
export const GPX_TRACK = `<trk><trkseg>${TWO_TRACK_POINTS}</trkseg></trk>`;

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function parseText(text: string, options?: ParseOptions) {
  return parseRouteFile(encodeText(text), 'download', options);
}

export function wrapTrackPoints(trackPoints: string): string {
  return `<gpx><trk><trkseg>${trackPoints}</trkseg></trk></gpx>`;
}

export function buildLinePlacemark(coordinates = '7,46 7.1,46.1'): string {
  return `<Placemark><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`;
}
