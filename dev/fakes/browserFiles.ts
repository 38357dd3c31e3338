import type { ExternalFile, FilePicker, KeyValueStore } from '../../src/types/files';

function toExternalFile(blob: Blob, name: string): ExternalFile {
  return {
    uri: name,
    name,
    sizeBytes: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? toExternalFile(file, file.name) : null);
      };
      input.click();
    }),
  async openFile(uri) {
    const response = await fetch(uri);
    return toExternalFile(await response.blob(), uri.slice(uri.lastIndexOf('/') + 1));
  },
};

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** The preview's share sheet. */
export function downloadFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
}
