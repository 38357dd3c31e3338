import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { Settings, SettingsService, SettingsState } from '../../types/settings';
import { DEFAULT_SETTINGS, parseSettings, serializeSettings } from './settingsFormat';

export const SETTINGS_KEY = 'wayreel.settings';

type Dependencies = Pick<Adapters, 'keyValueStore' | 'reportError'>;

export function createSettingsService({
  keyValueStore,
  reportError,
}: Dependencies): SettingsService {
  // The limit is unconfirmed until the stored settings have been read.
  const store = createStore<SettingsState>(() => ({
    ...DEFAULT_SETTINGS,
    isLimitConfirmed: false,
    hasSaveFailed: false,
  }));

  async function readSettings(defaults: Settings): Promise<Settings> {
    try {
      const storedValue = await keyValueStore.getItem(SETTINGS_KEY);
      return storedValue === null ? defaults : parseSettings(storedValue, defaults);
    } catch (error) {
      reportError(error);
      return { ...defaults, isLimitConfirmed: false };
    }
  }

  return {
    store,
    async loadSettings(deviceDefaults) {
      store.setState(await readSettings({ ...DEFAULT_SETTINGS, ...deviceDefaults }));
    },
    async updateSettings(changes) {
      const isLimitChosen = changes.storageLimitGB !== undefined;
      store.setState(isLimitChosen ? { ...changes, isLimitConfirmed: true } : changes);
      const { hasSaveFailed: _hasSaveFailed, ...settings } = store.getState();
      try {
        await keyValueStore.setItem(SETTINGS_KEY, serializeSettings(settings));
        store.setState({ hasSaveFailed: false });
      } catch (error) {
        reportError(error);
        store.setState({ hasSaveFailed: true });
      }
    },
  };
}
