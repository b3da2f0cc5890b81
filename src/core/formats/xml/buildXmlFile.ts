import XmlBuilder from 'fast-xml-builder';

import type { TimeSlicer } from '@core/async/timeSlicer';
import type { RoutePoint } from '@core/models';

import { concatenateBytes } from '../bytes';
import { removeUnprintable } from '../plainText';

const XML_DECLARATION = { '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' } };

export interface PointList {
  /** The points go inside the last element of this name, which the document leaves empty. */
  elementName: string;
  points: readonly RoutePoint[];
  formatPoint: (point: RoutePoint) => string;
}

/**
 * Encodes `document` as UTF-8 XML. The builder escapes all text. The points hold only numbers, and
 * are formatted apart from it, in ranges, because one call to the builder cannot yield.
 */
export async function buildXmlFile(
  document: object,
  { elementName, points, formatPoint }: PointList,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const builder = new XmlBuilder({ ignoreAttributes: false, format: true });
  const xml = removeUnprintable(builder.build({ ...XML_DECLARATION, ...document }));
  const pointsIndex = xml.lastIndexOf(`</${elementName}>`);

  const encoder = new TextEncoder();
  const chunks = [encoder.encode(`${xml.slice(0, pointsIndex)}\n`)];
  await slicer.forEachRange(points.length, (startIndex, endIndex) => {
    const lines = points.slice(startIndex, endIndex).map(formatPoint);
    chunks.push(encoder.encode(`${lines.join('\n')}\n`));
  });
  chunks.push(encoder.encode(xml.slice(pointsIndex)));
  return concatenateBytes(chunks);
}
