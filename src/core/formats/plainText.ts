import { decodeHTMLStrict } from 'entities/decode';
import { escapeText } from 'entities/escape';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, truncateText } from '@core/models';

import { removeComments } from './xml/xmlElement';

// Control characters except tab and line breaks, and the two noncharacters that XML 1.0 forbids.
const UNPRINTABLE_PATTERN = /[\0-\x08\x0B\x0C\x0E-\x1F\x7F-\x9F\uFFFE\uFFFF]/g;

// Only a known tag marks a description as HTML, so that "<see map>" stays text.
const KNOWN_TAG_PATTERN =
  /<\/?(?:a|b|body|br|center|div|em|font|h[1-6]|hr|html|i|iframe|img|li|p|pre|script|small|span|strong|style|table|td|tr|u|ul)(?:[\s/][^<>]*)?>/i;
const HIDDEN_CONTENT_PATTERN = /<(head|script|style)\b[^]*?(?:<\/\1>|$)/gi;
const LINE_BREAK_TAG_PATTERN = /<\/?(?:br|div|h[1-6]|hr|li|p|tr)\b[^<>]*>/gi;
const CELL_TAG_PATTERN = /<\/?t[dh]\b[^<>]*>/gi;
const TAG_PATTERN = /<[/!?]?[a-z][^<>]*>/gi;

// Text that an HTML parser would take for the start of a tag or of a character reference.
const MARKUP_PATTERN = /<[a-z/!?]|&#?\w+;/i;

export function removeUnprintable(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, '');
}

/** Returns `text` as one line within MAX_NAME_LENGTH, or null when it is blank. */
export function readName(text: string): string | null {
  const line = removeUnprintable(text).replace(/\s+/g, ' ').trim();
  return truncateText(line, MAX_NAME_LENGTH).trimEnd() || null;
}

/** Returns the visible text of a plain or HTML description, or null when it has none. */
export function readNote(description: string): string | null {
  const text = KNOWN_TAG_PATTERN.test(description) ? removeTags(description) : description;
  const note = removeUnprintable(decodeHTMLStrict(text)).trim();
  return truncateText(note, MAX_NOTE_LENGTH).trimEnd() || null;
}

/** The inverse of `readNote`. Escapes `note` only if a receiver could read part of it as HTML. */
export function writeDescription(note: string): string {
  const text = removeUnprintable(note);
  return MARKUP_PATTERN.test(text) ? escapeText(text) : text;
}

function removeTags(html: string): string {
  return removeComments(html)
    .replace(HIDDEN_CONTENT_PATTERN, '')
    .replace(CELL_TAG_PATTERN, ' ')
    .split(LINE_BREAK_TAG_PATTERN)
    .map((line) =>
      line
        .replace(TAG_PATTERN, '')
        .replace(/(?:\s|&nbsp;)+/g, ' ')
        .trim(),
    )
    .filter((line) => line !== '')
    .join('\n');
}

/** Cuts `text` between code points so that its UTF-8 encoding fits in `maxSizeBytes`. */
export function truncateUtf8(text: string, maxSizeBytes: number): string {
  const encoder = new TextEncoder();
  let prefix = '';
  let sizeBytes = 0;
  for (const character of text) {
    sizeBytes += encoder.encode(character).length;
    if (sizeBytes > maxSizeBytes) break;
    prefix += character;
  }
  return prefix.trimEnd();
}
