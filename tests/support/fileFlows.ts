import { fireEvent, screen } from '@testing-library/react-native';

import { API_FAILURES, pressButton } from './flows';
import type { TestServices } from './testServices';

/** Each way in which a request fails, with the start of the message that the user sees. */
export const REQUEST_FAILURE_CASES = [
  ['a timeout', API_FAILURES.timeout, /^Wayside took too long to answer/],
  ['a network error', API_FAILURES.network, /^Couldn't reach Wayside/],
  ['a 4xx response', API_FAILURES.clientError, /^Wayside is having trouble/],
  ['a 5xx response', API_FAILURES.serverError, /^Wayside is having trouble/],
] as const;

/** From the empty Routes list, submits `text` as a link. Ends on its preview or its error. */
export async function submitLink(text: string): Promise<void> {
  await pressButton('Paste link');
  fireEvent.changeText(screen.getByLabelText('Route link'), text);
  await pressButton('Continue');
}

/** Returns the text of the file that was last passed to the share sheet. */
export function readSharedText({ sharing, files }: TestServices): string {
  const [uri] = sharing.shareFile.mock.lastCall!;
  return new TextDecoder().decode(files.bytesByUri.get(uri));
}
