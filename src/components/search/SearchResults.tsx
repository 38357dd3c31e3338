import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { PlaceSearchModel, SearchRequest } from '../../hooks/usePlaceSearch';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { NEARBY_RADIUS_M } from '../../types/place';
import type { ProviderErrorCode } from '../../types/providerError';
import { joinQuantity } from '../../utils/formatter';
import { getDistanceM } from '../../utils/geo';
import { getPlaceIcon } from '../../utils/placeIcons';
import { Button, Divider, EmptyState, ListRow, LoadingRow, SectionHeader, Text } from '../ui';

const text = strings.plan.results;

interface SearchFailureProps {
  cause: ProviderErrorCode | 'unexpected';
  onRetry: () => void;
}

function SearchFailure({ cause, onRetry }: SearchFailureProps): ReactElement {
  const router = useRouter();
  const message = text.failures[cause];
  if (cause === 'rateLimited') return <EmptyState icon="hourglass" {...message} isCompact />;
  if (cause === 'outsideRegions') {
    return (
      <EmptyState icon="map" {...message} isCompact>
        <Button
          label={strings.plan.addRegion}
          size="medium"
          onPress={() => router.navigate('/regions')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={cause === 'unreachable' ? 'cloud-offline' : 'alert-circle'}
      {...message}
      isCompact
    >
      <Button label={strings.common.retry} size="medium" onPress={onRetry} />
    </EmptyState>
  );
}

interface SearchResultsProps {
  search: PlaceSearchModel;
  request: SearchRequest;
  selectedPlaceId: string | null;
  /** Reports the top of each row within the scrolled content. */
  onRowLayout: (placeId: string, top: number) => void;
}

export function SearchResults({
  search,
  request,
  selectedPlaceId,
  onRowLayout,
}: SearchResultsProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { result } = search;
  const { center, query } = request;
  if (!center) return <EmptyState icon="locate" {...text.noPosition} isCompact />;
  if (!result) return <LoadingRow label={text.searching} />;
  if (result.status === 'failed')
    return <SearchFailure cause={result.cause} onRetry={search.repeatSearch} />;

  const { places } = result;
  const isNearby = query.kind === 'category';
  const radius = joinQuantity(formatter.formatDistance(NEARBY_RADIUS_M));
  if (places.length === 0) {
    const detail = isNearby ? text.emptyCategoryDetail(radius) : text.emptyTextDetail;
    return <EmptyState icon="search" title={text.emptyTitle} detail={detail} isCompact />;
  }
  return (
    <>
      <View style={styles.header}>
        <SectionHeader
          title={isNearby ? text.countNearby(places.length, radius) : text.count(places.length)}
        />
      </View>
      {places.map((place) => (
        <View
          key={place.id}
          testID={place.id === selectedPlaceId ? 'selected-result' : 'result'}
          onLayout={({ nativeEvent }) => onRowLayout(place.id, nativeEvent.layout.y)}
          style={[
            styles.row,
            place.id === selectedPlaceId && { backgroundColor: colors.surfaceRaised },
          ]}
        >
          <ListRow
            title={place.name}
            subtitle={place.address}
            icon={getPlaceIcon(place.category)}
            trailing={
              <Text variant="detail" color="textSubtle">
                {joinQuantity(formatter.formatDistance(getDistanceM(center, place)))}
              </Text>
            }
            onPress={() => search.choosePlace(place)}
          />
          <Divider />
        </View>
      ))}
      <Text variant="caption" color="textSubtle" style={styles.credit}>
        {strings.plan.dataCredit}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { marginHorizontal: -spacing.lg, paddingHorizontal: spacing.lg },
  credit: { paddingTop: spacing.md },
});
