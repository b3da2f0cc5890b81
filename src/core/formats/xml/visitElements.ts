import { XMLParser } from 'fast-xml-parser';

import type { ReportProgress } from '../progress';
import { RouteFileError } from '../routeFileError';
import { splitXml } from './splitXml';
import type { XmlElement } from './xmlElement';

const TEXT_KEY = '#text';
const CDATA_KEY = '#cdata';
const ATTRIBUTES_KEY = ':@';

// The wrapper encloses the document, and the marker follows each slice. Where the parser places
// the marker shows which elements the slice leaves open.
const WRAPPER_NAME = 'wayside-document';
const END_MARKER_NAME = 'wayside-slice-end';

/** A node of fast-xml-parser's ordered output. Its first key is its name. */
type OrderedNode = Record<string, OrderedNode[]> & {
  [TEXT_KEY]?: string;
  [ATTRIBUTES_KEY]?: XmlElement['attributes'];
};

export interface XmlDialect {
  /** The element whose inner XML stays unparsed in `rawText`. */
  unparsedName?: string;
  /** The element whose children are HTML. Their tags become part of its `rawText`. */
  descriptionName: string;
}

/**
 * Calls `onElementEnd` for each element in the order of the end tags. The document is parsed in
 * slices, so memory stays small and the caller can yield. Rejects when the tags do not balance.
 */
export async function visitElements(
  text: string,
  dialect: XmlDialect,
  onElementEnd: (element: XmlElement) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  const parser = createParser(dialect);
  const wrapper = createElement(WRAPPER_NAME, null, undefined);

  /** Returns the elements that are open at the end marker, or null if `nodes` do not hold it. */
  function visitNodes(
    nodes: OrderedNode[],
    parent: XmlElement,
    reopenedElements: XmlElement[],
    isHtml: boolean,
  ): XmlElement[] | null {
    for (const node of nodes) {
      const nodeText = readRawText(node);
      if (nodeText !== undefined) {
        parent.rawText += nodeText;
        continue;
      }
      const name = Object.keys(node)[0] ?? '';
      if (name === END_MARKER_NAME) return [];

      const element = reopenedElements.shift() ?? createElement(name, parent, node[ATTRIBUTES_KEY]);
      const hasHtml = isHtml || name === dialect.descriptionName;
      const openDescendants = visitNodes(node[name] ?? [], element, reopenedElements, hasHtml);
      if (openDescendants) return [element, ...openDescendants];

      if (isHtml) {
        parent.rawText += `<${name}>${element.rawText}</${name}>`;
      } else {
        parent.lastChildren ??= new Map();
        parent.lastChildren.set(name, element);
        onElementEnd(element);
      }
    }
    return null;
  }

  /** Returns the elements that are open after `slice`, outermost first. */
  function visitSlice(slice: string, openElements: XmlElement[]): XmlElement[] {
    // The parser copies text one character at a time, which is slow for a long coordinate list.
    if (!slice.includes('<')) {
      (openElements.at(-1) ?? wrapper).rawText += slice;
      return openElements;
    }
    const startTags = openElements.map(({ name }) => `<${name}>`).join('');
    const nodes = parseFragment(parser, `${startTags}${slice}<${END_MARKER_NAME}/>`);
    const nextOpenElements = visitNodes(nodes, wrapper, [...openElements], false);
    if (!nextOpenElements) throw new RouteFileError('malformed', 'An end tag has no start tag');
    return nextOpenElements;
  }

  let openElements: XmlElement[] = [];
  let visitedLength = 0;
  for (const slice of splitXml(text, dialect.unparsedName)) {
    await reportProgress(visitedLength / text.length);
    openElements = visitSlice(slice, openElements);
    visitedLength += slice.length;
  }
  if (openElements.length > 0) throw new RouteFileError('malformed', 'A start tag has no end tag');
}

function createParser({ unparsedName }: XmlDialect): XMLParser {
  return new XMLParser({
    preserveOrder: true,
    removeNSPrefix: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    ignorePiTags: true,
    cdataPropName: CDATA_KEY,
    stopNodes: unparsedName ? [`..${unparsedName}`] : [],
    // Text stays as written: "007" is not a number, and entities in a DOCTYPE are never expanded.
    parseTagValue: false,
    trimValues: false,
    processEntities: false,
    jPath: false,
  });
}

function parseFragment(parser: XMLParser, fragment: string): OrderedNode[] {
  try {
    const nodes: OrderedNode[] = parser.parse(`<${WRAPPER_NAME}>${fragment}`);
    return nodes[0]?.[WRAPPER_NAME] ?? [];
  } catch (error) {
    throw new RouteFileError('malformed', `XML is not well-formed: ${error}`);
  }
}

function createElement(
  name: string,
  parent: XmlElement | null,
  attributes: XmlElement['attributes'],
): XmlElement {
  return { name, parent, attributes, rawText: '', lastChildren: null };
}

/** Returns undefined for an element. CDATA is escaped, so that decoding leaves it literal. */
function readRawText(node: OrderedNode): string | undefined {
  return node[TEXT_KEY] ?? node[CDATA_KEY]?.[0]?.[TEXT_KEY]?.replaceAll('&', '&amp;');
}
