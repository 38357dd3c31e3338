import type { ReadableStore } from './store';

export type StartupStatus = 'starting' | 'ready' | 'databaseUnreadable' | 'databaseNewer';

export interface StartupService {
  store: ReadableStore<{ status: StartupStatus }>;
  /** Migrates, recovers and loads the stored data. After a failure, a new call tries again. */
  startApp(): Promise<void>;
  /** Keeps the damaged database aside and restarts. Recovery then adopts the video files. */
  replaceDatabase(): Promise<void>;
}
