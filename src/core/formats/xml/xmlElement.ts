import { decodeHTMLStrict } from 'entities/decode';

export interface XmlElement {
  /** The local name, without a namespace prefix. */
  name: string;
  parent: XmlElement | null;
  attributes: Partial<Record<string, string>> | undefined;
  /** The text content, with its character references not yet decoded. */
  rawText: string;
  /** The last child element of each name. Keeping no others bounds the memory for a long track. */
  lastChildren: Map<string, XmlElement> | null;
}

/** Returns the decoded text of the child element `name`, or an empty string without one. */
export function getChildText(element: XmlElement, name: string): string {
  // HTML's names are a superset of XML's, and some writers use them: "&eacute;".
  return decodeHTMLStrict(element.lastChildren?.get(name)?.rawText ?? '');
}

export function removeComments(markup: string): string {
  // This runs for every track point, and the search is much faster than the replacement.
  return markup.includes('<!--') ? markup.replace(/<!--[^]*?(?:-->|$)/g, '') : markup;
}
