import { strings } from '../../i18n';
import type { CarListContent, CarMessage, CarRow } from '../../types/carDisplay';
import { NEARBY_RADIUS_M } from '../../types/place';
import type { ProviderErrorCode } from '../../types/providerError';
import type { Services } from '../../types/services';
import { joinQuantity } from '../../utils/formatter';
import { getDistanceM } from '../../utils/geo';
import { getQueryLabel } from '../../utils/getQueryLabel';
import { getPlaceIcon } from '../../utils/placeIcons';
import { getCarFormatter, type SearchScreen } from './carSession';
import { describeRefusalReason } from './describeRefusal';
import {
  createLoadingContent,
  createMessageContent,
  createRowContent,
  OUTSIDE_REGIONS,
  WAITING_FOR_LOCATION,
} from './listContent';

const text = strings.plan.results;

export function describeRecents({ search }: Services, emptyMessage: CarMessage): CarListContent {
  const rows = search.store.getState().recentSearches.map((recent): CarRow => ({
    label: getQueryLabel(recent),
    detail: null,
    icon: recent.kind === 'category' ? getPlaceIcon(recent.query) : 'time',
    action: { type: 'showResults', query: recent },
  }));
  return createRowContent(rows, emptyMessage);
}

function describeFailure(cause: ProviderErrorCode | 'unexpected'): CarListContent {
  if (cause === 'outsideRegions') return createMessageContent(OUTSIDE_REGIONS);
  const { title, detail } = text.failures[cause];
  return createMessageContent(
    {
      icon: 'alert-circle',
      title,
      detail: cause === 'rateLimited' ? strings.car.searchBusyDetail : detail,
    },
    { type: 'retrySearch' },
  );
}

export function describeSearch(
  services: Services,
  { query, center, result }: SearchScreen,
): CarListContent {
  if (query.query === '') {
    return describeRecents(services, { icon: 'search', ...strings.car.searchPrompt });
  }
  if (services.permissions.store.getState().location !== 'granted') {
    return createMessageContent(describeRefusalReason(services, 'locationDenied'));
  }
  if (!center) return createMessageContent(WAITING_FOR_LOCATION);
  if (!result) return createLoadingContent(text.searching);
  if (result.status === 'failed') return describeFailure(result.cause);

  const formatter = getCarFormatter(services);
  const formatDistance = (distanceM: number): string =>
    joinQuantity(formatter.formatDistance(distanceM));
  const rows = result.places.map((place): CarRow => ({
    label: place.name,
    detail: [formatDistance(getDistanceM(center, place)), place.address]
      .filter(Boolean)
      .join(' · '),
    icon: getPlaceIcon(place.category),
    action: { type: 'choosePlace', place },
  }));
  const emptyDetail =
    query.kind === 'category'
      ? strings.car.noneNearbyDetail(formatDistance(NEARBY_RADIUS_M))
      : text.emptyTextDetail;
  return createRowContent(rows, { icon: 'search', title: text.emptyTitle, detail: emptyDetail });
}
