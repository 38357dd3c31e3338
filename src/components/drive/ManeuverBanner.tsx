import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useManeuverBanner } from '../../hooks/useManeuverBanner';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import type { BannerSymbol } from '../../utils/describeGuidance';
import { describeManeuver } from '../../utils/describeManeuver';
import { joinQuantity } from '../../utils/formatter';
import { Icon, QuantityText, Spinner, Text } from '../ui';
import { ManeuverIcon } from './ManeuverIcon';

function SymbolIcon({ symbol, size }: { symbol: BannerSymbol; size: number }): ReactElement {
  switch (symbol.kind) {
    case 'maneuver':
      return <ManeuverIcon maneuver={symbol.maneuver} size={size} />;
    case 'pointer':
      return (
        <View style={{ transform: [{ rotate: `${symbol.angleDeg}deg` }] }}>
          <Icon name="arrow-up-circle" size={size} color="onPrimary" />
        </View>
      );
    case 'arrived':
      return <Icon name="flag" size={size * 0.75} color="onPrimary" />;
    case 'waiting':
      return <Spinner size="large" color="onPrimary" />;
  }
}

export function ManeuverBanner({ isCompact }: { isCompact: boolean }): ReactElement {
  const { colors } = useTheme();
  const { symbol, headline, detail, warning, followingManeuver } = useManeuverBanner();
  useAnnouncement(warning);
  const symbolSize = isCompact ? 48 : 64;
  const action = symbol.kind === 'maneuver' ? describeManeuver(symbol.maneuver) : null;
  const headlineText = typeof headline === 'string' ? headline : joinQuantity(headline);
  return (
    <View
      testID="maneuver-banner"
      style={[
        styles.banner,
        { backgroundColor: colors.maneuverBanner, boxShadow: `0 6px 18px ${colors.shadow}` },
      ]}
    >
      <View
        accessible
        aria-label={[...new Set([headlineText, action ?? detail, detail])].join(', ')}
        style={[styles.main, isCompact && styles.compactMain]}
      >
        <View style={[styles.symbol, { width: symbolSize, height: symbolSize }]}>
          <SymbolIcon symbol={symbol} size={symbolSize} />
        </View>
        <View style={styles.text}>
          {typeof headline === 'string' ? (
            <Text variant="title" color="onPrimary">
              {headline}
            </Text>
          ) : (
            <QuantityText
              quantity={headline}
              variant={isCompact ? 'figure' : 'turnDistance'}
              unitVariant="headline"
              color="onPrimary"
              unitColor="onPrimary"
            />
          )}
          <Text variant="headline" color="onPrimary" numberOfLines={isCompact ? 1 : 2}>
            {detail}
          </Text>
        </View>
      </View>
      {warning && (
        <View role="alert" style={[styles.footer, { backgroundColor: colors.warningOnVideo }]}>
          <Icon name="warning" size={16} color="onWarning" />
          <Text variant="labelStrong" color="onWarning">
            {warning}
          </Text>
        </View>
      )}
      {!warning && followingManeuver && (
        <View style={[styles.footer, { backgroundColor: colors.maneuverBannerFooter }]}>
          <Text variant="label" color="onPrimary">
            {strings.drive.then}
          </Text>
          <ManeuverIcon maneuver={followingManeuver} size={22} />
          <Text variant="label" color="onPrimary" numberOfLines={1} style={styles.text}>
            {describeManeuver(followingManeuver)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.sheet, overflow: 'hidden' },
  main: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  compactMain: { paddingVertical: spacing.sm },
  symbol: { alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + 2,
    paddingVertical: 7,
  },
});
