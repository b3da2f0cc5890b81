/** A file that the user picked, or opened with Wayside from another app. */
export interface IncomingFile {
  name: string;
  /** Null when the file's provider does not report a size. */
  sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Opens the system picker. Resolves to null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /** Opens the file:// or content:// URI that another app sent. */
  openFile(uri: string): Promise<IncomingFile>;
  /** Writes a file to the app's export directory and resolves to its URI. */
  writeExport(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Deletes exports, copies of incoming files and cached responses. */
  deleteAllFiles(): Promise<void>;
}

export interface SharingService {
  isAvailable(): Promise<boolean>;
  /** Opens the system share sheet. Sharing and cancelling resolve alike. */
  shareFile(uri: string, options: { mimeType: string; dialogTitle: string }): Promise<void>;
}
