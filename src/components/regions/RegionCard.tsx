import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { StoredRegion } from '../../hooks/useRegions';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { type Formatter, joinQuantity } from '../../utils/formatter';
import { Badge, Card, IconButton, IconTile, Text } from '../ui';

interface RegionCardProps {
  region: StoredRegion;
  isCurrent: boolean;
  onRemove: () => void;
}

function describeRegion(region: StoredRegion, formatter: Formatter): string {
  if ('defect' in region) {
    return strings.regions.unusable[region.isBundled ? 'bundled' : region.defect];
  }
  // parseISO reads a date as local midnight, so that no time zone shifts the day.
  const dataDate = region.dataDate
    ? strings.regions.dataDate(formatter.formatDate(parseISO(region.dataDate).getTime()))
    : strings.regions.unknownDataDate;
  return `${joinQuantity(formatter.formatSize(region.sizeBytes))} · ${dataDate}`;
}

export function RegionCard({ region, isCurrent, onRemove }: RegionCardProps): ReactElement {
  const formatter = useFormatter();
  const isUsable = 'name' in region;
  const title = isUsable ? region.name : strings.regions.unusable.title;
  return (
    <Card style={styles.card}>
      <IconTile
        icon={isUsable ? 'map' : 'warning'}
        tone={isUsable ? 'primary' : 'warning'}
        size={48}
      />
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="textSubtle">
          {describeRegion(region, formatter)}
        </Text>
        {(isCurrent || region.isBundled) && (
          <View style={styles.badges}>
            {isCurrent && (
              <Badge tone="success" icon="navigate" label={strings.regions.currentRegion} />
            )}
            {region.isBundled && <Badge label={strings.regions.bundled} />}
          </View>
        )}
      </View>
      {!region.isBundled && (
        <View style={styles.remove}>
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="danger"
            label={strings.regions.removal.label(title)}
            onPress={onRemove}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
  remove: { marginHorizontal: -spacing.sm },
});
