import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import type { RouteListItem } from '../../types/route';
import { joinQuantity } from '../../utils/formatter';
import { Badge, Card, Text, Touchable } from '../ui';
import { RouteOutline } from './RouteOutline';

interface RouteCardProps {
  route: RouteListItem;
  onPress: () => void;
}

export function RouteCard({ route, onPress }: RouteCardProps): ReactElement {
  const formatter = useFormatter();
  const summary = strings.routes.summary(
    joinQuantity(formatter.formatDistance(route.distanceM)),
    formatter.formatCount(route.pointCount),
  );
  return (
    <Touchable label={`${route.name}, ${summary}`} onPress={onPress}>
      <Card padding="none">
        <RouteOutline segments={route.outline} />
        <View style={styles.caption}>
          <View style={styles.text}>
            <Text variant="headline" numberOfLines={2} style={styles.name}>
              {route.name}
            </Text>
            <Text variant="detail" color="textSubtle">
              {summary}
            </Text>
          </View>
          <Badge label={route.source.toUpperCase()} tone="primary" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  // Keeps a right-to-left name above its summary.
  name: { textAlign: 'left' },
});
