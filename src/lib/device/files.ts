import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { DEFAULT_ROUTE_NAME } from '@core/formats/fileName';
import type { FileService, IncomingFile } from '@lib/files';

const exportDirectory = new Directory(Paths.document, 'exports');
const httpCacheDirectory = new Directory(Paths.cache, 'http-cache');

// The picker copies each file to the first directory, and "Open with" on iOS to the second.
const incomingDirectories = [
  new Directory(Paths.cache, 'DocumentPicker'),
  new Directory(Paths.document, 'Inbox'),
];

// A content URI ends in a file name, in "primary:Ride.gpx", or in an id such as "msf:1234".
const FILE_NAME_PATTERN = /[^:]+\.[a-z]+$/i;

async function deleteContents(directory: Directory): Promise<void> {
  if (!directory.exists) return;
  for (const entry of directory.list()) entry.delete();
}

function toIncomingFile(file: File, name: string): IncomingFile {
  return {
    name,
    // `size` is 0 or null when a content provider does not report it.
    sizeBytes: file.size || null,
    async readBytes() {
      const bytes = await file.bytes();
      // A copy would outlive its route, and iOS would add "-1" to the next file of that name.
      await Promise.allSettled(incomingDirectories.map(deleteContents));
      return bytes;
    },
  };
}

export const deviceFiles: FileService = {
  async pickFile() {
    // A MIME filter greys out local GPX files on Android, so the parser checks the content instead.
    const result = await getDocumentAsync({ type: '*/*' });
    const asset = result.assets?.[0];
    return asset ? toIncomingFile(new File(asset.uri), asset.name) : null;
  },

  async openFile(uri) {
    const file = new File(uri);
    return toIncomingFile(file, FILE_NAME_PATTERN.exec(file.name)?.[0] ?? DEFAULT_ROUTE_NAME);
  },

  async writeExport(fileName, bytes) {
    // File's own joining leaves "[" and "]" unescaped, which java.net.URI rejects on Android.
    const file = new File(`${exportDirectory.uri}/${encodeURIComponent(fileName)}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  async deleteAllFiles() {
    const directories = [exportDirectory, httpCacheDirectory, ...incomingDirectories];
    await Promise.all(directories.map(deleteContents));
  },
};
