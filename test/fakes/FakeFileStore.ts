import type { FileStore } from '../../src/types/files';
import { BYTES_PER_GB } from '../../src/utils/units';

export interface FakeFile {
  sizeBytes: number;
  /** What `resolveUri` returns, such as a blob URL in the preview. */
  uri?: string;
  /** What a probe reads. A video file without it is unplayable. */
  video?: { durationS: number; shortSidePx: number; fps: number };
}

/** Holds the size and description of each file, not its content. */
export class FakeFileStore implements FileStore {
  /** Free space when the store is empty. */
  capacityBytes = 256 * BYTES_PER_GB;
  shouldFailDeletes = false;
  private readonly files = new Map<string, FakeFile>();
  private readonly directories = new Set<string>();
  private usedBytes = 0;

  resolveUri(path: string): string {
    return this.files.get(path)?.uri ?? `file:///documents/${path}`;
  }

  createDirectory(path: string): void {
    this.directories.add(path);
  }

  hasDirectory(path: string): boolean {
    return this.directories.has(path);
  }

  listFileNames(directoryPath: string): string[] {
    const prefix = `${directoryPath}/`;
    return [...this.files.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  }

  getSizeBytes(path: string): number | null {
    return this.files.get(path)?.sizeBytes ?? null;
  }

  deleteFile(path: string): void {
    if (this.shouldFailDeletes && this.files.has(path)) throw new Error(`Cannot unlink ${path}`);
    this.usedBytes -= this.getSizeBytes(path) ?? 0;
    this.files.delete(path);
  }

  getFreeBytes(): number {
    return this.capacityBytes - this.usedBytes;
  }

  setFreeBytes(freeBytes: number): void {
    this.capacityBytes = this.usedBytes + freeBytes;
  }

  getFile(path: string): FakeFile | undefined {
    return this.files.get(path);
  }

  writeFile(path: string, file: FakeFile): void {
    this.usedBytes += file.sizeBytes - (this.getSizeBytes(path) ?? 0);
    this.files.set(path, file);
  }
}
