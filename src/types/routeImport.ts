import type { ExternalFile } from './files';
import type { ReadableStore } from './store';

export type RouteRejection =
  | { cause: 'damaged'; lineNumber: number }
  | {
      cause:
        | 'tooLarge'
        | 'empty'
        | 'unknownFormat'
        | 'nestedTooDeeply'
        | 'declaresEntities'
        | 'tooFewPoints'
        | 'waypointsOnly'
        /** The file could not be opened, or the parser failed unexpectedly. */
        | 'unreadable'
        | 'saveFailed';
    };

export type RouteImportResult =
  | { outcome: 'imported' | 'duplicate'; routeId: string }
  | { outcome: 'rejected'; rejection: RouteRejection }
  | { outcome: 'cancelled' };

export interface RouteImportState {
  /** The running import. `fraction` rises from 0 to 1. */
  progress: { fileName: string; fraction: number } | null;
  /** Kept until it is dismissed or the next import starts. */
  result: RouteImportResult | null;
}

/** Imports run one at a time, in the order requested. No method rejects. */
export interface RouteImportService {
  store: ReadableStore<RouteImportState>;
  importFile(file: ExternalFile): Promise<RouteImportResult>;
  /** Opens the system file picker. */
  importPickedFile(): Promise<RouteImportResult>;
  /** Imports a file that another app handed over. */
  importUri(uri: string): Promise<RouteImportResult>;
  /** Stops the running import, which then stores nothing. */
  cancelImport(): void;
  dismissResult(): void;
}
