/** Limits on users' text, in code points. */
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

/** Returns the first `maxLength` code points of `text`, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}
