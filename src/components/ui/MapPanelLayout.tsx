import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { radius, spacing } from '../../theme';
import { BackButton } from './BackButton';
import { useSurfaceStyles } from './useSurfaceStyles';

/** How far the panel's rounded corners reach over the map. */
export const PANEL_OVERLAP = radius.sheet;

interface MapPanelLayoutProps {
  map: ReactNode;
  /** Floating buttons at the top right of the map. */
  mapActions?: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A map with a back button, and a panel below it or, in landscape, beside it. */
export function MapPanelLayout({
  map,
  mapActions,
  footer,
  children,
}: MapPanelLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { floating } = useSurfaceStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const panelInsets = {
    paddingTop: isLandscape ? insets.top : 0,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };
  return (
    <View
      style={[styles.screen, isLandscape && styles.row, { backgroundColor: colors.background }]}
    >
      <View style={styles.map}>
        {map}
        <View
          style={[styles.mapBar, { top: insets.top + spacing.sm, left: insets.left + spacing.lg }]}
        >
          <BackButton isFloating />
          <View style={styles.mapActions}>{mapActions}</View>
        </View>
      </View>
      <View style={[floating, isLandscape ? styles.sidePanel : styles.bottomPanel, panelInsets]}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: { flexDirection: 'row' },
  map: { flex: 1 },
  mapBar: {
    position: 'absolute',
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  mapActions: { flexDirection: 'row', gap: spacing.sm },
  bottomPanel: {
    maxHeight: '64%',
    marginTop: -PANEL_OVERLAP,
    marginHorizontal: -1,
    marginBottom: -1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  sidePanel: { width: '52%', marginVertical: -1 },
  content: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.lg + spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
