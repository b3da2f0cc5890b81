import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService, IncomingFile } from '@lib/files';

const EXPORT_DIRECTORY_NAME = 'exports';

// iOS puts a copy of each "Open with" file in Documents/Inbox.
const INBOX_DIRECTORY_NAME = 'Inbox';

function toIncomingFile(file: File, name: string): IncomingFile {
  // `size` is 0 or null when a content provider does not report it.
  return { name, sizeBytes: file.size || null, readBytes: () => file.bytes() };
}

function deleteContents(directory: Directory): void {
  if (!directory.exists) return;
  for (const entry of directory.list()) entry.delete();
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
    return toIncomingFile(file, file.name);
  },

  async writeExport(fileName, bytes) {
    const file = new File(Paths.document, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  async deleteAllFiles() {
    deleteContents(new Directory(Paths.document, EXPORT_DIRECTORY_NAME));
    deleteContents(new Directory(Paths.document, INBOX_DIRECTORY_NAME));
    deleteContents(new Directory(Paths.cache, 'DocumentPicker'));
    deleteContents(new Directory(Paths.cache, 'http-cache'));
  },
};
