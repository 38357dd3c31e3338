import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import type { DirectionsRoute } from '../../types/directions';
import { describeRoute } from '../../utils/describeRoute';
import { joinQuantity } from '../../utils/formatter';
import { Badge, QuantityText, Text, Touchable } from '../ui';

const text = strings.plan.preview;

interface RouteOptionProps {
  route: DirectionsRoute;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteOption({ route, isSelected, onPress }: RouteOptionProps): ReactElement {
  const { clock } = useServices();
  const { colors } = useTheme();
  const { duration, arrival, via, tolls, delay } = describeRoute(
    route,
    useFormatter(),
    clock.getWallTimeMs(),
  );
  const hasTolls = route.tollSegments > 0;
  const label = [joinQuantity(duration), arrival, via, tolls, delay && text.delayLabel(delay)];
  return (
    <Touchable
      role="radio"
      label={label.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: colors.surfaceRaised,
          borderColor: isSelected ? colors.primary : 'transparent',
        },
      ]}
    >
      <View style={styles.header}>
        <QuantityText quantity={duration} />
        <View style={styles.badges}>
          <Badge
            label={tolls}
            tone={hasTolls ? 'warning' : 'success'}
            icon={hasTolls ? 'cash' : undefined}
          />
          {delay && <Badge label={text.delay(delay)} icon="time" />}
        </View>
      </View>
      <Text variant="detail">{arrival}</Text>
      {via && (
        <Text variant="detail" color="textSubtle" numberOfLines={1}>
          {via}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md - 2,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 2,
  },
  badges: { flexDirection: 'row', gap: 6 },
});
