/** fast-xml-parser takes under 20 ms for a slice of this length on Hermes. */
export const SLICE_LENGTH = 16_384;

// A slice starts at a tag, or inside a list of numbers, which can be most of a KML file.
const BOUNDARY_PATTERN = /<|[-\d\s.,]{256}/;

/**
 * Splits `text` into slices of at least SLICE_LENGTH. No tag, comment, CDATA section or element
 * with the local name `unsplitName` is divided.
 */
export function* splitXml(text: string, unsplitName: string | undefined): Generator<string> {
  const findBoundary = createBoundaryFinder(text, unsplitName);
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

/** Returns a function from ascending indexes to the first boundary at or after each. */
function createBoundaryFinder(text: string, unsplitName: string | undefined) {
  const unsplitTagPattern = new RegExp(`<(/)?(?:[\\w.-]+:)?${unsplitName}(?:[\\s/][^<>]*)?>`);

  function findMatch(pattern: RegExp, minIndex: number): RegExpExecArray | null {
    const globalPattern = new RegExp(pattern, 'g');
    globalPattern.lastIndex = minIndex;
    return globalPattern.exec(text);
  }

  let nextUnsplitTag =
    unsplitName && text.includes(unsplitName) ? findMatch(unsplitTagPattern, 0) : null;

  return (minIndex: number): number => {
    const index = findMatch(BOUNDARY_PATTERN, minIndex)?.index ?? text.length;
    if (nextUnsplitTag && nextUnsplitTag.index < index) {
      nextUnsplitTag = findMatch(unsplitTagPattern, index);
    }
    // When the next such tag is an end tag, `index` is inside the element.
    return nextUnsplitTag?.[1] ? nextUnsplitTag.index + nextUnsplitTag[0].length : index;
  };
}

/** Returns the index after the comment, CDATA section or declaration at `startIndex`. */
function findSectionEnd(text: string, startIndex: number): number {
  let terminator = '>';
  if (text.startsWith('<!--', startIndex)) terminator = '-->';
  if (text.startsWith('<![', startIndex)) terminator = ']]>';
  const terminatorIndex = text.indexOf(terminator, startIndex);
  return terminatorIndex < 0 ? text.length : terminatorIndex + terminator.length;
}
