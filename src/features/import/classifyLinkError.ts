import { RouteFileError, type RouteFileErrorCause } from '@core/formats/routeFileError';
import { UnsupportedLinkError } from '@core/formats/routeLink';
import { ApiError } from '@core/models';

export type LinkProblem =
  /** The link itself is at fault. `message` and `advice` are keys of `import.link`. */
  | {
      kind: 'link';
      message: 'unsupported' | 'downloadFailed';
      advice: 'useHttps' | 'downloadInstead' | 'checkAddress';
    }
  /** The link leads to a route file that is refused. */
  | { kind: 'file'; cause: RouteFileErrorCause }
  /** The request to Wayside's server failed. */
  | { kind: 'request'; error: unknown };

export function classifyLinkError(error: unknown): LinkProblem {
  if (error instanceof RouteFileError) return { kind: 'file', cause: error.cause };
  if (error instanceof UnsupportedLinkError) {
    const advice = error.cause === 'url' ? 'useHttps' : 'downloadInstead';
    return { kind: 'link', message: 'unsupported', advice };
  }

  const failure = error instanceof ApiError ? error.failure : null;
  switch (failure?.kind === 'response' ? failure.code : null) {
    case 'linkNotAllowed':
      return { kind: 'link', message: 'unsupported', advice: 'downloadInstead' };
    case 'linkFailed':
      return { kind: 'link', message: 'downloadFailed', advice: 'checkAddress' };
    case 'fileTooLarge':
      return { kind: 'file', cause: 'sizeLimit' };
    default:
      return { kind: 'request', error };
  }
}
