import type { ExternalFile } from './files';
import type { Bounds, LatLon } from './geo';
import type { ReadableStore } from './store';

export type SqlValue = string | number | null | Uint8Array;

/** A read-only connection to one region file. */
export interface RegionDatabase {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  close(): void;
}

export interface RegionFile {
  id: string;
  sizeBytes: number;
  /** Shipped with the app, as opposed to imported by the user. */
  isBundled: boolean;
}

export interface RegionFileStore {
  listRegionFiles(): Promise<RegionFile[]>;
  openRegionFile(id: string): RegionDatabase;
  /** Copies `file` into the app without validating it. */
  addRegionFile(file: ExternalFile): Promise<RegionFile>;
  deleteRegionFile(id: string): Promise<void>;
}

export interface RegionInfo extends RegionFile {
  name: string;
  /** ISO date of the map data, or null when the extract does not state it. */
  dataDate: string | null;
  bounds: Bounds;
}

export interface OpenRegion {
  info: RegionInfo;
  database: RegionDatabase;
}

export interface RegionLookup {
  /** The regions that cover `position`, preferred first. Each object is stable while it is open. */
  findRegions(position: LatLon): OpenRegion[];
}

/** Why a file cannot serve as a region. `older` and `newer` refer to its format version. */
export type RegionDefect = 'foreign' | 'damaged' | 'older' | 'newer';

export interface UnusableRegion extends RegionFile {
  defect: RegionDefect;
}

/** `extract` is an OpenStreetMap extract that was not built into a region. */
export type RegionRefusalCause = RegionDefect | 'extract' | 'duplicate' | 'noSpace' | 'copyFailed';

export type RegionImportResult =
  | { status: 'imported'; region: RegionInfo }
  | { status: 'refused'; cause: RegionRefusalCause }
  | { status: 'cancelled' };

export interface RegionState {
  /** Sorted by name. */
  regions: RegionInfo[];
  /** Stored files that cannot be opened, listed so that the user can remove them. */
  unusableRegions: UnusableRegion[];
  /** From opening the file picker until the result. */
  isImporting: boolean;
}

export interface RegionService extends RegionLookup {
  store: ReadableStore<RegionState>;
  /** Never rejects: an unreadable region must not keep the app from recording. */
  loadRegions(): Promise<void>;
  /** Imports the file that the user picks. Never rejects. A refused file leaves nothing behind. */
  importRegion(): Promise<RegionImportResult>;
  /** Rejects, and keeps the region, when it is bundled or its file cannot be deleted. */
  removeRegion(id: string): Promise<void>;
}
