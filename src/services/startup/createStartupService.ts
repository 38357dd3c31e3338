import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { Services } from '../../types/services';
import type { StartupService, StartupStatus } from '../../types/startup';
import { migrateDatabase, NewerDatabaseError } from '../database/migrateDatabase';

type Dependencies = Pick<Adapters, 'database' | 'locale' | 'replaceDatabase' | 'reportError'> &
  Pick<
    Services,
    | 'guidance'
    | 'permissions'
    | 'recording'
    | 'regions'
    | 'routes'
    | 'search'
    | 'settings'
    | 'storage'
  >;

export function createStartupService(dependencies: Dependencies): StartupService {
  const { database, locale, replaceDatabase, reportError } = dependencies;
  const { guidance, permissions, recording, regions, routes, search, settings, storage } =
    dependencies;
  const store = createStore<{ status: StartupStatus }>(() => ({ status: 'starting' }));
  let pendingStart: Promise<void> | null = null;

  async function loadStoredData(): Promise<void> {
    migrateDatabase(database);
    await recording.recoverFootage();

    const supports4K = recording.store.getState().capabilities.rear?.['4K'] !== undefined;
    await Promise.all([
      settings.loadSettings({
        resolution: supports4K ? '4K' : '1080p',
        units: locale.speedUnits,
        // AsyncStorage resets itself when its file is damaged, which looks like a first launch.
        isLimitConfirmed: storage.store.getState().usedBytes === 0,
      }),
      permissions.refreshPermissions(),
      regions.loadRegions(),
    ]);
    routes.loadRoutes();
    search.loadRecentSearches();
    await guidance.loadResumeOffer();
  }

  async function runStartup(): Promise<void> {
    store.setState({ status: 'starting' });
    try {
      await loadStoredData();
      store.setState({ status: 'ready' });
    } catch (error) {
      reportError(error);
      const isNewer = error instanceof NewerDatabaseError;
      store.setState({ status: isNewer ? 'databaseNewer' : 'databaseUnreadable' });
    }
  }

  return {
    store,
    startApp() {
      pendingStart ??= runStartup().finally(() => {
        pendingStart = null;
      });
      return pendingStart;
    },
    replaceDatabase: () => replaceDatabase().catch(reportError),
  };
}
