import { throwIfAborted } from '@core/async/abort';
import { type BuildOptions, buildRouteFile, MIME_TYPES } from '@core/formats/buildRouteFile';
import type { ExportRoute } from '@core/formats/exportRoute';

import type { Services } from './services';

export interface ExportResult {
  status: 'shared' | 'sharingUnavailable';
  fileName: string;
}

/** Writes the route to the app's export directory, and opens the share sheet if there is one. */
export async function exportRoute(
  { clock, files, sharing }: Pick<Services, 'clock' | 'files' | 'sharing'>,
  route: ExportRoute,
  options: BuildOptions,
): Promise<ExportResult> {
  const { fileName, bytes } = await buildRouteFile(route, {
    createdAt: clock.getNow(),
    ...options,
  });
  const uri = await files.writeExport(fileName, bytes);
  const canShare = await sharing.isAvailable();
  throwIfAborted(options.signal);
  if (!canShare) return { status: 'sharingUnavailable', fileName };

  await sharing.shareFile(uri, { mimeType: MIME_TYPES[options.format], dialogTitle: route.name });
  return { status: 'shared', fileName };
}
