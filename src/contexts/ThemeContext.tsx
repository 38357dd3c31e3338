import { createContext, useContext } from 'react';

import { type Colors, colorsByScheme, type ColorScheme } from '../theme';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
  light: { scheme: 'light', colors: colorsByScheme.light },
};

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme(): Theme {
  return THEMES[useContext(ColorSchemeContext)];
}
