/** fast-xml-parser takes under 20 ms for a slice of this length on Hermes. */
export const SLICE_LENGTH = 16_384;

/**
 * Splits `text` into slices of at least SLICE_LENGTH. Each later slice starts at a match of
 * `boundaryPattern` that is outside every comment and CDATA section.
 */
export function* splitXml(text: string, boundaryPattern: RegExp): Generator<string> {
  const pattern = new RegExp(boundaryPattern, 'g');

  function findBoundary(minIndex: number): number {
    pattern.lastIndex = minIndex;
    return pattern.exec(text)?.index ?? text.length;
  }

  let startIndex = 0;
  let sectionIndex = text.indexOf('<!');
  while (startIndex < text.length) {
    let endIndex = findBoundary(startIndex + SLICE_LENGTH);
    while (sectionIndex >= 0 && sectionIndex < endIndex) {
      const sectionEndIndex = findSectionEnd(text, sectionIndex);
      if (sectionEndIndex > endIndex) endIndex = findBoundary(sectionEndIndex);
      sectionIndex = text.indexOf('<!', sectionEndIndex);
    }
    yield text.slice(startIndex, endIndex);
    startIndex = endIndex;
  }
}

/** Returns the index after the comment, CDATA section or declaration at `startIndex`. */
function findSectionEnd(text: string, startIndex: number): number {
  let terminator = '>';
  if (text.startsWith('<!--', startIndex)) terminator = '-->';
  if (text.startsWith('<![', startIndex)) terminator = ']]>';
  const terminatorIndex = text.indexOf(terminator, startIndex);
  return terminatorIndex < 0 ? text.length : terminatorIndex + terminator.length;
}
