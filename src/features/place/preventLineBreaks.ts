/** Keeps a figure and its unit on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
