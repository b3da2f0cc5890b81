import { createStore, type StoreApi } from 'zustand/vanilla';

import { throwIfAborted } from '@core/async/abort';
import { createTimeSlicer } from '@core/async/timeSlicer';
import {
  type ParsedRouteFile,
  type ParseOptions,
  parseRouteFile,
} from '@core/formats/parseRouteFile';
import { assertFileSize } from '@core/formats/routeFileError';
import { extractLinkUrl, getLinkFileName, parseLinkContent } from '@core/formats/routeLink';
import { type MeasuredPolyline, measurePolyline } from '@core/geometry';
import type { RouteSource } from '@core/models';
import type { ApiClient } from '@lib/api';
import type { FileService, IncomingFile } from '@lib/files';

// Progress changes in steps, so that a large file causes few renders.
const PROGRESS_STEP_COUNT = 50;

export type FileSummary = Pick<IncomingFile, 'name' | 'sizeBytes'>;

interface ImportAttempt {
  origin: 'file' | 'link';
  /** Null until the file's name is known. */
  file: FileSummary | null;
  progress: number;
}

interface ImportFailure extends ImportAttempt {
  error: unknown;
}

/** A route that has been read and is not saved yet. */
export interface ImportPreview extends Omit<ParsedRouteFile, 'points' | 'format'> {
  source: RouteSource;
  polyline: MeasuredPolyline;
}

/** Each import cancels the one before it, never rejects, and resolves to true with a new preview. */
export interface ImportState {
  /** The import in progress. */
  attempt: ImportAttempt | null;
  failure: ImportFailure | null;
  preview: ImportPreview | null;
  importPickedFile(): Promise<boolean>;
  importOpenedFile(uri: string): Promise<boolean>;
  importLink(text: string): Promise<boolean>;
  /** Also clears `failure`. */
  cancelImport(): void;
  /** Also cancels an import in progress, and keeps `failure`. */
  clearPreview(): void;
}

export type ImportStore = StoreApi<ImportState>;

interface ReadOptions extends Required<ParseOptions> {
  onFile(file: FileSummary): void;
}

/** Resolves to null when the user chooses no file. */
type ReadRoute = (options: ReadOptions) => Promise<ParsedRouteFile | null>;

export function createImportStore({
  api,
  files,
}: {
  api: ApiClient;
  files: FileService;
}): ImportStore {
  let controller = new AbortController();

  return createStore<ImportState>((set, get) => {
    async function runImport(
      origin: ImportAttempt['origin'],
      readRoute: ReadRoute,
    ): Promise<boolean> {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      let attempt: ImportAttempt = { origin, file: null, progress: 0 };
      set({ attempt, failure: null, preview: null });

      function updateAttempt(changes: Partial<ImportAttempt>): void {
        throwIfAborted(signal);
        attempt = { ...attempt, ...changes };
        set({ attempt });
      }

      function onProgress(fraction: number): void {
        const progress = Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
        if (progress > attempt.progress) updateAttempt({ progress });
      }

      try {
        const route = await readRoute({
          signal,
          onProgress,
          onFile: (file) => updateAttempt({ file }),
        });
        const preview = route && (await buildPreview(route, origin, signal));
        throwIfAborted(signal);
        set({ attempt: null, preview });
        return preview !== null;
      } catch (error) {
        if (!signal.aborted) set({ attempt: null, failure: { ...attempt, error } });
        return false;
      }
    }

    return {
      attempt: null,
      failure: null,
      preview: null,

      async importPickedFile() {
        // The system picker rejects a second call while it is open.
        if (get().attempt?.origin === 'file') return false;
        return runImport('file', async (options) => {
          const file = await files.pickFile();
          return file && readFile(file, options);
        });
      },

      importOpenedFile: (uri) =>
        runImport('file', async (options) => readFile(await files.openFile(uri), options)),

      importLink: (text) => runImport('link', (options) => readLink(api, text, options)),

      cancelImport() {
        controller.abort();
        set({ attempt: null, failure: null });
      },

      clearPreview() {
        controller.abort();
        set({ attempt: null, preview: null });
      },
    };
  });
}

async function readFile(file: IncomingFile, options: ReadOptions): Promise<ParsedRouteFile> {
  const { name, sizeBytes } = file;
  options.onFile({ name, sizeBytes });
  if (sizeBytes !== null) assertFileSize(sizeBytes);
  const bytes = await file.readBytes();
  options.onFile({ name, sizeBytes: bytes.length });
  return parseRouteFile(bytes, name, options);
}

async function readLink(
  api: ApiClient,
  text: string,
  options: ReadOptions,
): Promise<ParsedRouteFile> {
  const url = extractLinkUrl(text);
  const name = getLinkFileName(url);
  options.onFile({ name, sizeBytes: null });
  const download = await api.fetchLink(url, options.signal);
  options.onFile({ name, sizeBytes: download.bytes.length });
  return parseLinkContent(download, name, options);
}

async function buildPreview(
  { points, format, ...details }: ParsedRouteFile,
  origin: ImportAttempt['origin'],
  signal: AbortSignal,
): Promise<ImportPreview> {
  const slicer = createTimeSlicer(signal);
  // Google Earth and several planners write 0 for every point of a line without elevation.
  const hasElevation = points.some(({ ele }) => ele !== null && ele !== 0);
  const routePoints = hasElevation
    ? points
    : await slicer.mapItems(points, ({ lat, lon }) => ({ lat, lon, ele: null }));
  const polyline = await measurePolyline(routePoints, slicer);
  return { ...details, source: origin === 'link' ? origin : format, polyline };
}
