import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { ColorScheme } from '../theme';
import type { SettingsService } from '../types/settings';

export function useChosenColorScheme(settings: SettingsService): ColorScheme {
  const mode = useStore(settings.store, (state) => state.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return mode === 'system' ? systemScheme : mode;
}
