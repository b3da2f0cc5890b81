import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import sniffEncoding from 'html-encoding-sniffer';

import { RouteFileError } from '../routeFileError';
import { removeComments } from './xmlElement';

const MAX_PROLOG_LENGTH = 65_536;
const START_TAG_PATTERN = /<((?:[\w.-]+:)?([a-z][\w.-]*))(?=[\s/>])[^<>]*?(\/?)(?:>|$)/i;
const WEB_PAGE_PATTERN = /<(?:!doctype\s+html|html|head|body)\b/i;

const FORMAT_BY_ROOT_NAME = new Map<string, XmlDocument['format']>([
  ['gpx', 'gpx'],
  ['kml', 'kml'],
  // Early KML writers omit the kml element.
  ['Document', 'kml'],
  ['Folder', 'kml'],
  ['Placemark', 'kml'],
]);

export interface XmlDocument {
  format: 'gpx' | 'kml';
  /** Ends with the root element's end tag. */
  text: string;
}

/** Identifies GPX or KML by its root element, and refuses a document that ends early. */
export function decodeXmlDocument(bytes: Uint8Array): XmlDocument {
  const text = legacyHookDecode(bytes, sniffEncoding(bytes, { xml: true }));
  const prolog = removeComments(text.slice(0, MAX_PROLOG_LENGTH));
  const [, tagName, localName = '', selfClosingSlash] = START_TAG_PATTERN.exec(prolog) ?? [];

  const format = FORMAT_BY_ROOT_NAME.get(localName);
  if (!format) {
    const cause = WEB_PAGE_PATTERN.test(prolog) ? 'webPage' : 'unknownFormat';
    throw new RouteFileError(cause, `Root element must be gpx or kml, got "${localName}"`);
  }
  if (selfClosingSlash) throw new RouteFileError('noPoints', `Root element ${tagName} is empty`);

  const endTagIndex = text.lastIndexOf(`</${tagName}`);
  const endIndex = text.indexOf('>', endTagIndex) + 1;
  // A start tag after the last end tag belongs to a concatenated document that is incomplete.
  if (endTagIndex < 0 || endIndex === 0 || text.includes(`<${tagName}`, endIndex)) {
    throw new RouteFileError('truncated', `Root element ${tagName} has no end tag`);
  }
  // Some servers append padding or a web page to a download.
  return { format, text: /\S/.test(text.slice(endIndex)) ? text.slice(0, endIndex) : text };
}
