import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { StoredRegion } from '../../hooks/useRegions';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { joinQuantity } from '../../utils/formatter';
import { EmptyState, SectionHeader, Text } from '../ui';
import { RegionCard } from './RegionCard';

interface RegionListProps {
  regions: StoredRegion[];
  currentRegionId: string | null;
  onRemove: (region: StoredRegion) => void;
}

export function RegionList({ regions, currentRegionId, onRemove }: RegionListProps): ReactElement {
  const formatter = useFormatter();
  const isLandscape = useIsLandscape();
  if (regions.length === 0) {
    return <EmptyState icon="map" isCompact={isLandscape} {...strings.regions.empty} />;
  }

  const totalBytes = regions.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const totalSize = joinQuantity(formatter.formatSize(totalBytes));
  return (
    <View style={styles.list}>
      <Text color="textSubtle" style={styles.introduction}>
        {strings.regions.introduction}
      </Text>
      <SectionHeader title={strings.regions.onThisPhone(totalSize)} />
      {regions.map((region) => (
        <RegionCard
          key={region.id}
          region={region}
          isCurrent={region.id === currentRegionId}
          onRemove={() => onRemove(region)}
        />
      ))}
      <Text variant="caption" color="textSubtle">
        {strings.regions.credit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  introduction: { paddingBottom: spacing.md },
});
