import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { AndroidSupport } from '../../modules/dash-recorder/androidSupport';
import type { ExternalFile, FilePicker } from '../types/files';

function openExternalFile(uri: string, name?: string): ExternalFile {
  const file = new File(uri);
  if (!file.exists) throw new Error(`uri must name a readable file, received ${uri}`);
  return { uri, name: name ?? file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

/** iOS copies a file from another app into the inbox, which it never empties, unlike the cache. */
async function openInboxFile(uri: string): Promise<ExternalFile> {
  const file = new File(uri);
  await file.move(Paths.cache, { overwrite: true });
  return openExternalFile(file.uri);
}

export const filePicker: FilePicker = {
  async pickFile() {
    // Phones grey out GPX files under a MIME filter. Android reads the content URI in place, so
    // that a huge file is refused without being copied first; on iOS the copy is an instant clone.
    const result = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    return openExternalFile(uri, name);
  },
  async openFile(uri) {
    if (Platform.OS === 'ios' && uri.includes('/Documents/Inbox/')) return openInboxFile(uri);
    // The other app's provider may refuse the query and still serve the content.
    const displayName = await AndroidSupport?.getDisplayName(uri).catch(() => null);
    return openExternalFile(uri, displayName ?? undefined);
  },
};
