import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, SharingService } from '@lib/files';

/** Keeps exports in memory. Sharing one downloads it. */
export function createBrowserFiles(): { files: FileService; sharing: SharingService } {
  const fileNameByUrl = new Map<string, string>();

  const files: FileService = {
    async pickFile() {
      const result = await getDocumentAsync({ type: '*/*', base64: false });
      const file = result.assets?.[0]?.file;
      if (!file) return null;
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      return { name: file.name, sizeBytes: file.size, readBytes };
    },

    openFile: (uri) => Promise.reject(new Error(`A browser cannot open the uri ${uri}`)),

    async writeExport(fileName, bytes) {
      const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      fileNameByUrl.set(url, fileName);
      return url;
    },

    async deleteAllFiles() {
      for (const url of fileNameByUrl.keys()) URL.revokeObjectURL(url);
      fileNameByUrl.clear();
    },
  };

  const sharing: SharingService = {
    isAvailable: async () => localStorage.getItem('sharingUnavailable') === null,

    async shareFile(url) {
      const link = document.createElement('a');
      link.href = url;
      link.download = fileNameByUrl.get(url) ?? '';
      link.click();
    },
  };

  return { files, sharing };
}
