import { Gunzip, Inflate } from 'fflate';

import { concatenateBytes, createDataView, hasSignature } from './bytes';
import type { ReportProgress } from './progress';
import { assertFileSize, RouteFileError } from './routeFileError';

const GZIP_SIGNATURE = '\x1F\x8B';
const ZIP_SIGNATURE = 'PK\x03\x04';
const STORED_METHOD = 0;

// The fixed size of each ZIP record, and the offsets of its fields (PKWARE APPNOTE, section 4.3).
const END_RECORD = { signature: 'PK\x05\x06', size: 22, entryCount: 10, directoryOffset: 16 };
const DIRECTORY_HEADER = {
  size: 46,
  method: 10,
  compressedSize: 20,
  uncompressedSize: 24,
  nameSize: 28,
  extraSize: 30,
  commentSize: 32,
  localHeaderOffset: 42,
};
const LOCAL_HEADER = { size: 30, nameSize: 26, extraSize: 28 };
const MAX_COMMENT_SIZE_BYTES = 0xffff;

// DEFLATE expands at most 1,032 times, so one chunk never gives much more than 1 MB.
const COMPRESSED_CHUNK_SIZE_BYTES = 1024;

interface ZipEntry {
  name: string;
  directoryHeaderOffset: number;
}

export function isArchive(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, GZIP_SIGNATURE);
}

/** Extracts the route file from a KMZ, a ZIP or a gzip file, whatever size the archive declares. */
export async function extractRouteFile(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  if (hasSignature(bytes, GZIP_SIGNATURE)) return decompressBytes(bytes, Gunzip, reportProgress);

  const { directoryHeaderOffset } = selectRouteEntry(listZipEntries(bytes));
  const header = readRecord(bytes, directoryHeaderOffset, DIRECTORY_HEADER.size);
  assertFileSize(header.getUint32(DIRECTORY_HEADER.uncompressedSize, true), 'unzippedSizeLimit');

  const localHeaderOffset = header.getUint32(DIRECTORY_HEADER.localHeaderOffset, true);
  const localHeader = readRecord(bytes, localHeaderOffset, LOCAL_HEADER.size);
  const dataOffset =
    localHeaderOffset +
    LOCAL_HEADER.size +
    localHeader.getUint16(LOCAL_HEADER.nameSize, true) +
    localHeader.getUint16(LOCAL_HEADER.extraSize, true);
  const data = bytes.subarray(
    dataOffset,
    dataOffset + header.getUint32(DIRECTORY_HEADER.compressedSize, true),
  );
  const isStored = header.getUint16(DIRECTORY_HEADER.method, true) === STORED_METHOD;
  return isStored ? data : decompressBytes(data, Inflate, reportProgress);
}

// fflate reads the central directory only in unzipSync, which can neither yield nor stop at a limit.
function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const endRecord = findEndRecord(bytes);
  const entryCount = endRecord.getUint16(END_RECORD.entryCount, true);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = endRecord.getUint32(END_RECORD.directoryOffset, true);
  while (entries.length < entryCount) {
    const header = readRecord(bytes, offset, DIRECTORY_HEADER.size);
    const nameOffset = offset + DIRECTORY_HEADER.size;
    const nameEnd = nameOffset + header.getUint16(DIRECTORY_HEADER.nameSize, true);
    const name = decoder.decode(bytes.subarray(nameOffset, nameEnd));
    entries.push({ name, directoryHeaderOffset: offset });
    offset =
      nameEnd +
      header.getUint16(DIRECTORY_HEADER.extraSize, true) +
      header.getUint16(DIRECTORY_HEADER.commentSize, true);
  }
  return entries;
}

function findEndRecord(bytes: Uint8Array): DataView {
  const maxOffset = bytes.length - END_RECORD.size;
  const minOffset = Math.max(0, maxOffset - MAX_COMMENT_SIZE_BYTES);
  for (let offset = maxOffset; offset >= minOffset; offset--) {
    if (hasSignature(bytes, END_RECORD.signature, offset)) {
      return readRecord(bytes, offset, END_RECORD.size);
    }
  }
  throw new RouteFileError('truncated', 'ZIP archive has no end of central directory record');
}

function readRecord(bytes: Uint8Array, offset: number, sizeBytes: number): DataView {
  if (offset + sizeBytes > bytes.length) {
    throw new RouteFileError('malformed', `ZIP record at offset ${offset} is outside the archive`);
  }
  return createDataView(bytes.subarray(offset, offset + sizeBytes));
}

/** Selects the first KML entry, as in a KMZ. Otherwise selects the only GPX or FIT entry. */
function selectRouteEntry(entries: readonly ZipEntry[]): ZipEntry {
  // macOS adds a metadata entry named "._NAME" for each file.
  const files = entries.filter(({ name }) => !/(?:^|\/)\._/.test(name));
  const kmlEntry = files.find(({ name }) => /\.kml$/i.test(name));
  if (kmlEntry) return kmlEntry;

  const [entry, otherEntry] = files.filter(({ name }) => /\.(?:gpx|fit)$/i.test(name));
  if (!entry) throw new RouteFileError('unknownFormat', 'ZIP archive has no KML, GPX or FIT entry');
  if (otherEntry) throw new RouteFileError('multipleFiles', 'ZIP archive has several route files');
  return entry;
}

async function decompressBytes(
  data: Uint8Array,
  Decompressor: typeof Inflate | typeof Gunzip,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const decompressor = new Decompressor((chunk) => {
    chunks.push(chunk);
    sizeBytes += chunk.length;
  });

  for (let offset = 0; offset < data.length; offset += COMPRESSED_CHUNK_SIZE_BYTES) {
    await reportProgress(offset / data.length);
    const endOffset = offset + COMPRESSED_CHUNK_SIZE_BYTES;
    try {
      decompressor.push(data.subarray(offset, endOffset), endOffset >= data.length);
    } catch (error) {
      throw new RouteFileError('malformed', `Compressed data at offset ${offset}: ${error}`);
    }
    assertFileSize(sizeBytes, 'unzippedSizeLimit');
  }
  return concatenateBytes(chunks);
}
