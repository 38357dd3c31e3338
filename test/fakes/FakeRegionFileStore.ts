import type { SqlJsStatic } from 'sql.js';

import { openSqlJsDatabase } from '../../scripts/regionBuilder/openSqlJsDatabase';
import type { ExternalFile } from '../../src/types/files';
import type { RegionDatabase, RegionFile, RegionFileStore } from '../../src/types/region';

export interface BundledRegionBytes {
  id: string;
  bytes: Uint8Array;
}

/** Region files in memory, opened with real SQLite. */
export class FakeRegionFileStore implements RegionFileStore {
  /** Makes adding and deleting reject, as a full or read-only disk does. */
  isWriteFailing = false;
  private readonly entries = new Map<string, { file: RegionFile; bytes: Uint8Array }>();
  private importCount = 0;

  constructor(
    private readonly sqlJs: SqlJsStatic,
    bundledFiles: BundledRegionBytes[] = [],
  ) {
    for (const { id, bytes } of bundledFiles) this.storeFile(id, bytes, true);
  }

  async listRegionFiles(): Promise<RegionFile[]> {
    return [...this.entries.values()].map(({ file }) => file);
  }

  openRegionFile(id: string): RegionDatabase {
    const entry = this.entries.get(id);
    if (!entry) throw new Error(`no region file has id ${id}`);
    return openSqlJsDatabase(this.sqlJs, entry.bytes);
  }

  async addRegionFile(file: ExternalFile): Promise<RegionFile> {
    const bytes = await file.readBytes();
    this.checkWritable();
    this.importCount += 1;
    return this.storeFile(`imported-${this.importCount}`, bytes, false);
  }

  async deleteRegionFile(id: string): Promise<void> {
    this.checkWritable();
    this.entries.delete(id);
  }

  private storeFile(id: string, bytes: Uint8Array, isBundled: boolean): RegionFile {
    const file = { id, sizeBytes: bytes.length, isBundled };
    this.entries.set(id, { file, bytes });
    return file;
  }

  private checkWritable(): void {
    if (this.isWriteFailing) throw new Error('region directory is not writable');
  }
}
