import { Directory, File, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '../types/files';

const EXPORT_DIRECTORY = 'exports';
/** Twice the free space at which recording stops. */
const MIN_FREE_BYTES_AFTER_COPY = 2 * 1024 ** 3;

/**
 * Replaces the previous export. It is not deleted sooner, because on Android the receiving app can
 * still be reading it after the share sheet has closed.
 */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export const fileExporter: FileExporter = {
  async shareFile({ path, fileName, mimeType }) {
    const original = new File(Paths.document, path);
    const copy = prepareExportFile(fileName);
    // The share sheet takes the name from the file. A readable name must never stop a recording.
    const hasRoomForCopy = Paths.availableDiskSpace - original.size >= MIN_FREE_BYTES_AFTER_COPY;
    if (hasRoomForCopy) await original.copy(copy);
    await shareAsync(hasRoomForCopy ? copy.uri : original.uri, { mimeType });
  },
  async shareText({ content, fileName, mimeType }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async saveVideoToPhotos(path) {
    await Asset.create(new File(Paths.document, path).uri);
  },
};
