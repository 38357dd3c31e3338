import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../types/files';

export const fileStore: FileStore = {
  resolveUri: (path) => new File(Paths.document, path).uri,
  createDirectory(path) {
    new Directory(Paths.document, path).create({ idempotent: true, intermediates: true });
  },
  listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },
  getSizeBytes(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.size : null;
  },
  deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  // Despite its type, it is null on iOS when the read fails. That must not stop a recording.
  getFreeBytes: () => Paths.availableDiskSpace ?? Infinity,
};
