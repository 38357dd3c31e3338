import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { WELCOME_PERMISSIONS } from '../../hooks/useOnboarding';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';
import { PermissionList } from './PermissionList';
import { RoadScene } from './RoadScene';

const FADE_HEIGHT = 110;

interface WelcomeStepProps {
  isRequesting: boolean;
  onContinue: () => void;
}

/** The button scrolls with the page, so that each permission is seen before it is requested. */
export function WelcomeStep({ isRequesting, onContinue }: WelcomeStepProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const text = strings.onboarding;
  const contentInsets = {
    paddingTop: isLandscape ? insets.top + spacing.xl : 0,
    paddingRight: insets.right + spacing.lg,
    paddingBottom: insets.bottom + spacing.sm,
  };
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style="light" />
      {isLandscape && (
        <View style={styles.sideScene} aria-hidden>
          <RoadScene />
        </View>
      )}
      <ScrollView bounces={false} style={styles.page} contentContainerStyle={styles.scrollContent}>
        {!isLandscape && <Hero />}
        <View style={[styles.content, contentInsets]}>
          <View style={styles.text}>
            <Text variant="largeTitle" role="heading">
              {text.headline}
              {'\n'}
              <Text variant="largeTitle" color="primaryText">
                {text.headlineAccent}
              </Text>
            </Text>
            <Text color="textSubtle">{text.promise}</Text>
          </View>
          <PermissionList names={WELCOME_PERMISSIONS} />
          <Button label={text.continue} isBusy={isRequesting} onPress={onContinue} />
        </View>
      </ScrollView>
    </View>
  );
}

function Hero(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.hero} aria-hidden>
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
  sideScene: { width: '42%', marginRight: spacing.sm },
  page: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 220, marginBottom: -spacing.lg },
  fade: { position: 'absolute', bottom: -1 },
  content: { gap: spacing.lg + spacing.xs, paddingLeft: spacing.lg },
  text: { gap: spacing.sm },
});
