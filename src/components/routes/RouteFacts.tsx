import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import type { RouteDetail } from '../../types/route';
import { StatRow, Text } from '../ui';
import { ElevationProfile } from './ElevationProfile';

export function RouteFacts({ route }: { route: RouteDetail }): ReactElement {
  const { clock } = useServices();
  const formatter = useFormatter();
  const labels = strings.routes.detail;
  const importDay = formatter.formatDay(route.importedAt, clock.getWallTimeMs());
  const climb =
    route.climbM === null
      ? { value: strings.common.noValue, unit: '' }
      : formatter.formatElevation(route.climbM);
  return (
    <>
      <View>
        <Text variant="title" role="heading" numberOfLines={2} style={styles.name}>
          {route.name}
        </Text>
        <Text variant="detail" color="textSubtle">
          {labels.origin(route.source.toUpperCase(), importDay)}
        </Text>
      </View>
      <StatRow
        stats={[
          { label: labels.distance, quantity: formatter.formatDistance(route.distanceM) },
          { label: labels.climb, quantity: climb },
          {
            label: labels.points,
            quantity: { value: formatter.formatCount(route.pointCount), unit: '' },
          },
        ]}
      />
      <ElevationProfile samples={route.elevationProfile} distanceM={route.distanceM} />
      {route.skippedPointCount > 0 && (
        <Text variant="caption" color="textSubtle">
          {labels.skippedPoints(
            route.skippedPointCount,
            formatter.formatCount(route.skippedPointCount),
          )}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps a right-to-left name above its origin.
  name: { textAlign: 'left' },
});
