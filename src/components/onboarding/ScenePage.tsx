import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { radius, spacing } from '../../theme';
import { Text } from '../ui';
import { RoadScene } from './RoadScene';

const FADE_HEIGHT = 110;
const MIN_LARGE_TITLE_WIDTH = 360;

interface ScenePageProps {
  headline: string;
  /** The highlighted end of the headline. */
  headlineAccent: string;
  detail?: string;
  children: ReactNode;
}

/** Buttons scroll with the page, so that each permission is seen before it is requested. */
export function ScenePage({
  headline,
  headlineAccent,
  detail,
  children,
}: ScenePageProps): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const { width } = useWindowDimensions();
  const variant = isLandscape || width < MIN_LARGE_TITLE_WIDTH ? 'figure' : 'largeTitle';
  const contentInsets = {
    paddingTop: isLandscape ? insets.top + spacing.md : 0,
    paddingRight: insets.right + spacing.lg,
    paddingBottom: insets.bottom + spacing.sm,
  };
  // The dusk scene blends into the dark background only. On the light one it is a card.
  const hero = scheme === 'dark' ? <FadingScene /> : <SceneCard />;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isLandscape && (
        <View style={styles.sideScene} aria-hidden>
          <RoadScene />
        </View>
      )}
      <ScrollView bounces={false} style={styles.page} contentContainerStyle={styles.scrollContent}>
        {!isLandscape && hero}
        <View style={[styles.content, contentInsets]}>
          <View style={styles.text}>
            <Text variant={variant} role="heading">
              {headline}
              {isLandscape ? ' ' : '\n'}
              <Text variant={variant} color="primaryText">
                {headlineAccent}
              </Text>
            </Text>
            {detail !== undefined && <Text color="textSubtle">{detail}</Text>}
          </View>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

function SceneCard(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.sceneCard, { marginTop: insets.top + spacing.sm }]} aria-hidden>
      <RoadScene />
    </View>
  );
}

function FadingScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.fadingScene} aria-hidden>
      <RoadScene />
      <Svg width="100%" height={FADE_HEIGHT} style={styles.fade}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={0.7} />
            <Stop offset="0.95" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={FADE_HEIGHT} fill="url(#fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  sideScene: { width: '32%', marginRight: spacing.sm },
  page: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  sceneCard: {
    flexGrow: 1,
    minHeight: 100,
    margin: spacing.lg,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  fadingScene: { flexGrow: 1, minHeight: 170, marginBottom: -spacing.lg },
  fade: { position: 'absolute', bottom: -1 },
  content: { gap: spacing.lg, paddingLeft: spacing.lg },
  text: { gap: spacing.sm },
});
