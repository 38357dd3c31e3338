import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { Services } from '../../types/services';
import type { StartupService, StartupStatus } from '../../types/startup';
import { migrateDatabase, NewerDatabaseError } from '../database/migrateDatabase';

type Dependencies = Pick<Adapters, 'database' | 'locale' | 'replaceDatabase' | 'reportError'> &
  Pick<
    Services,
    'guidance' | 'permissions' | 'recording' | 'regions' | 'routes' | 'search' | 'settings'
  >;

export function createStartupService(dependencies: Dependencies): StartupService {
  const { database, locale, replaceDatabase, reportError } = dependencies;
  const { guidance, permissions, recording, regions, routes, search, settings } = dependencies;
  const store = createStore<{ status: StartupStatus }>(() => ({ status: 'starting' }));

  async function loadStoredData(): Promise<void> {
    migrateDatabase(database);
    await recording.recoverFootage();

    const supports4K = recording.store.getState().capabilities.rear?.['4K'] !== undefined;
    await Promise.all([
      settings.loadSettings({ resolution: supports4K ? '4K' : '1080p', units: locale.speedUnits }),
      permissions.refreshPermissions(),
      regions.loadRegions(),
    ]);
    routes.loadRoutes();
    search.loadRecentSearches();
    await guidance.loadResumeOffer();
  }

  return {
    store,
    async startApp() {
      store.setState({ status: 'starting' });
      try {
        await loadStoredData();
        store.setState({ status: 'ready' });
      } catch (error) {
        reportError(error);
        const isNewer = error instanceof NewerDatabaseError;
        store.setState({ status: isNewer ? 'databaseNewer' : 'databaseUnreadable' });
      }
    },
    replaceDatabase: () => replaceDatabase().catch(reportError),
  };
}
