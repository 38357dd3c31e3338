/** The app's document directory. Every path is relative to it, since iOS moves it on updates. */
export interface FileStore {
  /** An absolute URI for a player or an image. Never stored. */
  resolveUri(path: string): string;
  /** Does nothing when the directory exists. */
  createDirectory(path: string): void;
  /** File names without their directory. Empty when the directory does not exist. */
  listFileNames(directoryPath: string): string[];
  /** Null when the file does not exist or its size cannot be read. */
  getSizeBytes(path: string): number | null;
  /** Does nothing when the file does not exist. Throws when it cannot be deleted. */
  deleteFile(path: string): void;
  getFreeBytes(): number;
}

/** A file from outside the app. Its size is known before any content is read. */
export interface ExternalFile {
  uri: string;
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Accepts any file type. Resolves null when the user cancels. */
  pickFile(): Promise<ExternalFile | null>;
  /** Opens a file that another app handed over. Rejects when it is not accessible. */
  openFile(uri: string): Promise<ExternalFile>;
}

/** Each promise settles when the file is no longer needed. */
export interface FileExporter {
  shareFile(request: { path: string; fileName: string; mimeType: string }): Promise<void>;
  shareText(request: { content: string; fileName: string; mimeType: string }): Promise<void>;
  saveVideoToPhotos(path: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
