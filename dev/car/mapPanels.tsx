import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ManeuverIcon } from '../../src/components/drive/ManeuverIcon';
import { Banner, Button, Icon, QuantityText, Text, Touchable } from '../../src/components/ui';
import { useServices } from '../../src/contexts/ServicesContext';
import { useTheme } from '../../src/contexts/ThemeContext';
import { useFormatter } from '../../src/hooks/useFormatter';
import { strings } from '../../src/i18n';
import { getTint, radius, spacing } from '../../src/theme';
import type {
  CarAlert,
  CarEstimate,
  CarGuidanceCard,
  CarTripPreview,
} from '../../src/types/carDisplay';
import type { RoundedDistance } from '../../src/types/geo';
import { joinQuantity, type Quantity } from '../../src/utils/formatter';
import { type ActionProps, BackButton, Panel } from './headUnitParts';

function convertDistance({ value, unit }: RoundedDistance): Quantity {
  return { value: String(value), unit: strings.common.units[unit] };
}

export function TripSelector({
  preview,
  performAction,
}: { preview: CarTripPreview } & ActionProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: getTint(colors.primary) };
  return (
    <Panel style={styles.selector}>
      <View style={styles.row}>
        <BackButton performAction={performAction} />
        <Text variant="title" role="heading" numberOfLines={1}>
          {preview.destination.name}
        </Text>
      </View>
      {preview.alternatives.map(({ title, detail, estimate }, index) => (
        <Touchable
          key={index}
          role="radio"
          label={`${title}, ${detail}`}
          aria-checked={index === preview.selectedIndex}
          onPress={() => performAction({ type: 'selectAlternative', index })}
          style={[styles.alternative, index === preview.selectedIndex && selectedStyle]}
        >
          <View style={styles.figures}>
            <Text variant="headline">
              {joinQuantity(formatter.formatTravelTime(estimate.durationS))}
            </Text>
            <Text variant="detail" color="textSubtle">
              {joinQuantity(convertDistance(estimate.distance))}
            </Text>
          </View>
          <Text variant="detail" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail" color="textSubtle" numberOfLines={1}>
            {detail}
          </Text>
        </Touchable>
      ))}
      <Button
        label={strings.drive.start}
        icon="navigate"
        onPress={() => performAction({ type: 'startSelectedAlternative', shouldRecord: true })}
        style={styles.start}
      />
    </Panel>
  );
}

export function GuidanceCard({ card }: { card: CarGuidanceCard }): ReactElement {
  const { colors } = useTheme();
  const isManeuver = card.kind === 'maneuver';
  return (
    <Panel style={{ backgroundColor: colors.maneuverBanner }}>
      <View style={styles.card}>
        <View style={styles.symbolRow}>
          {isManeuver ? (
            <ManeuverIcon maneuver={card.step.maneuver} size={52} />
          ) : (
            <Icon name={card.icon} size={32} color="onPrimary" />
          )}
          {isManeuver ? (
            <QuantityText
              quantity={convertDistance(card.distance)}
              variant="turnDistance"
              unitVariant="headline"
              color="onPrimary"
              unitColor="onPrimary"
            />
          ) : (
            <Text variant="title" color="onPrimary">
              {card.title}
            </Text>
          )}
        </View>
        <Text variant={isManeuver ? 'title' : 'headline'} color="onPrimary" numberOfLines={2}>
          {isManeuver ? card.step.instruction : card.detail}
        </Text>
      </View>
      {isManeuver && card.followingStep && (
        <View
          style={[
            styles.symbolRow,
            styles.following,
            { backgroundColor: colors.maneuverBannerFooter },
          ]}
        >
          <ManeuverIcon maneuver={card.followingStep.maneuver} size={24} />
          <Text variant="label" color="onPrimary">
            {card.followingStep.instruction}
          </Text>
        </View>
      )}
    </Panel>
  );
}

export function EstimateBar({ estimate }: { estimate: CarEstimate }): ReactElement {
  const formatter = useFormatter();
  const arrivalMs = useServices().clock.getWallTimeMs() + estimate.durationS * 1000;
  const figures = [
    { value: formatter.formatTime(arrivalMs), unit: 'arrival' },
    { value: String(estimate.durationS / 60), unit: strings.common.units.minutes },
    convertDistance(estimate.distance),
  ];
  return (
    <Panel style={styles.estimate}>
      {figures.map(({ value, unit }) => (
        <View key={unit}>
          <Text variant="title" isCentered isTabular>
            {value}
          </Text>
          <Text variant="caption" color="textSubtle" isCentered>
            {unit}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

export function NavigationAlert({
  alert,
  performAction,
}: { alert: CarAlert } & ActionProps): ReactElement {
  const { clock } = useServices();
  const { id, durationMs, ...message } = alert;
  useEffect(
    () => clock.startTimer(() => performAction({ type: 'dismissAlert', id }), durationMs),
    [clock, durationMs, id, performAction],
  );
  return (
    <Banner {...message} onDismiss={() => performAction({ type: 'dismissAlert', id })} isFloating />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.xs },
  selector: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    paddingTop: spacing.xs,
  },
  alternative: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
  figures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  start: { marginTop: 'auto' },
  card: { gap: spacing.xs, padding: spacing.lg },
  symbolRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  following: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  estimate: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: spacing.sm },
});
