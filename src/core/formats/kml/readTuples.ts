import { measureDistanceM } from '@core/geometry';

import { parseDecimal } from '../decimal';
import type { ReportProgress } from '../progress';

const TUPLES_PER_PROGRESS_REPORT = 1024;
const LAYOUT_SAMPLE_LENGTH = 512;

// Each pattern matches one tuple, and captures its longitude, latitude and optional altitude.
const TUPLE_PATTERNS = {
  /** "7.62,46.41,1200 7.63,46.42", also with spaces around the commas. */
  standard: /\s*([^\s,]+)\s*,\s*([^\s,]+)(?:\s*,\s*([^\s,]+)|,)?(?!\S|\s+,)/,
  /** "7.62,46.41,1200,7.63,46.42,1210" */
  commaSeparatedTriples: /\s*([^\s,]+)\s*,\s*([^\s,]+)\s*,\s*([^\s,]+)\s*,?/,
  /** "7.62,46.41, 7.63,46.42" */
  commaSeparatedPairs: /\s*([^\s,]+)\s*,\s*([^\s,]+)\s*,?/,
  /** "7,62,46,41,1200 7,63,46,42,1210" */
  decimalComma: /\s*(-?\d+,\d+), ?(-?\d+,\d+)(?:, ?(-?\d+(?:,\d+)?))?(?!\S)/,
};

/**
 * Calls `onTuple` for each position in a coordinates element, with NaN for an absent `ele`.
 * Resolves to false when it stops at text that is not a tuple.
 */
export async function readTuples(
  text: string,
  onTuple: (lat: number, lon: number, ele: number) => void,
  reportProgress: ReportProgress,
): Promise<boolean> {
  const pattern = new RegExp(detectTuplePattern(text), 'y');
  let readLength = 0;
  let tupleCount = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    if (tupleCount++ % TUPLES_PER_PROGRESS_REPORT === 0) {
      await reportProgress(readLength / text.length);
    }
    onTuple(parseDecimal(match[2]), parseDecimal(match[1]), parseDecimal(match[3]));
    readLength = pattern.lastIndex;
  }
  return !/\S/.test(text.slice(readLength));
}

/** Infers the layout of the whole list from its first run of comma-separated values. */
function detectTuplePattern(text: string): RegExp {
  const sample = text.slice(0, LAYOUT_SAMPLE_LENGTH).trim();
  const [firstRun = ''] = sample.replace(/\s*,\s*/g, ',').split(/\s/, 1);
  const values = firstRun.split(',').map(Number);
  if (values.length <= 3) return TUPLE_PATTERNS.standard;
  if (values.length <= 6 && !sample.includes('.')) return TUPLE_PATTERNS.decimalComma;

  // The right tuple length puts the second position next to the first.
  const readPosition = (index: number) => ({
    lon: values[index] ?? NaN,
    lat: values[index + 1] ?? NaN,
  });
  const measureStepM = (length: number) => measureDistanceM(readPosition(0), readPosition(length));
  const hasTwoPairs = values.length === 4 && !firstRun.endsWith(',');
  return hasTwoPairs || measureStepM(2) < measureStepM(3)
    ? TUPLE_PATTERNS.commaSeparatedPairs
    : TUPLE_PATTERNS.commaSeparatedTriples;
}
