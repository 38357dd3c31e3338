import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '../../src/components/ui';
import { useServices } from '../../src/contexts/ServicesContext';
import { useTheme } from '../../src/contexts/ThemeContext';
import { useFormatter } from '../../src/hooks/useFormatter';

const SMALL_PHONE_WIDTH = 340;

/** The status bar, camera cut-out and home bar that the phone draws over every app. */
export function SystemBars(): ReactElement {
  const { clock } = useServices();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { width, height } = useWindowDimensions();
  const [timeMs, setTimeMs] = useState(() => clock.getWallTimeMs());
  const isSmallPhone = width <= SMALL_PHONE_WIDTH;

  useEffect(() => {
    const intervalId = setInterval(() => setTimeMs(clock.getWallTimeMs()), 500);
    return () => clearInterval(intervalId);
  }, [clock]);

  return (
    <View style={styles.layer} aria-hidden>
      {width < height && (
        <View style={[styles.statusBar, isSmallPhone && styles.smallStatusBar]}>
          <Text
            variant={isSmallPhone ? 'captionStrong' : 'bodyStrong'}
            isCentered
            style={styles.side}
          >
            {formatter.formatTime(timeMs).replace(/\s[AP]M/i, '')}
          </Text>
          <View style={isSmallPhone ? styles.side : styles.cutout} />
          <View style={[styles.side, styles.icons]}>
            <Icon name="cellular" size={16} />
            <Icon name="battery-full" size={20} />
          </View>
        </View>
      )}
      {!isSmallPhone && <View style={[styles.homeBar, { backgroundColor: colors.text }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  statusBar: { flexDirection: 'row', alignItems: 'center', height: 56 },
  smallStatusBar: { height: 20 },
  side: { flex: 1 },
  cutout: { width: 120, height: 34, borderRadius: 17, backgroundColor: '#000000' },
  icons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  homeBar: {
    position: 'absolute',
    bottom: 7,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
  },
});
