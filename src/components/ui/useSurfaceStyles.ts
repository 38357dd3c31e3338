import type { ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

interface SurfaceStyles {
  /** A bordered surface, as of a card. */
  outlined: ViewStyle;
  /** The same with a shadow, for anything over a map or video. */
  floating: ViewStyle;
}

export function useSurfaceStyles(): SurfaceStyles {
  const { colors } = useTheme();
  const outlined = { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 };
  return { outlined, floating: { ...outlined, boxShadow: `0 4px 14px ${colors.shadow}` } };
}
