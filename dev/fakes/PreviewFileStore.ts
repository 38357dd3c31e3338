import { clear, createStore, del, entries, set } from 'idb-keyval';

import { type FakeFile, FakeFileStore } from '../../test/fakes/FakeFileStore';

const fileTable = createStore('wayreel-files', 'files');

interface StoredFile {
  file: FakeFile;
  content?: Blob;
}

/** Adds real content to the fake's files, and keeps both in IndexedDB across reloads. */
export class PreviewFileStore extends FakeFileStore {
  private readonly contents = new Map<string, { blob: Blob; url: string }>();

  static async load(): Promise<PreviewFileStore> {
    const store = new PreviewFileStore();
    for (const [path, { file, content }] of await entries<string, StoredFile>(fileTable)) {
      store.writeFile(path, file);
      if (content) store.holdContent(path, content);
    }
    return store;
  }

  override resolveUri(path: string): string {
    return this.contents.get(path)?.url ?? 'data:,';
  }

  override deleteFile(path: string): void {
    super.deleteFile(path);
    this.releaseContent(path);
    void del(path, fileTable);
  }

  deleteAllFiles(): Promise<void> {
    return clear(fileTable);
  }

  getContent(path: string): Blob | undefined {
    return this.contents.get(path)?.blob;
  }

  /** Attaches `content` to an existing file and stores the file. */
  async saveContent(path: string, content: Blob): Promise<void> {
    const file = this.getFile(path);
    if (!file) return;
    this.holdContent(path, content);
    await set(path, { file, content }, fileTable);
  }

  private holdContent(path: string, blob: Blob): void {
    this.releaseContent(path);
    this.contents.set(path, { blob, url: URL.createObjectURL(blob) });
  }

  private releaseContent(path: string): void {
    URL.revokeObjectURL(this.contents.get(path)?.url ?? '');
    this.contents.delete(path);
  }
}
