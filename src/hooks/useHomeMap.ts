import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { strings } from '../i18n';
import type { LatLon } from '../types/geo';
import type { Place } from '../types/place';
import { getCenterOfBounds, getDistanceM } from '../utils/geo';
import { type PlaceSearchModel, usePlaceSearch } from './usePlaceSearch';

/** How far the map must be moved from the searched area before "Search this area" shows. */
const NEW_AREA_DISTANCE_M = 300;
const NO_PLACES: Place[] = [];

export interface HomeMapModel {
  search: PlaceSearchModel;
  places: Place[];
  selectedPlaceId: string | null;
  /** False once the user has moved the map away from their position. */
  isFollowingPosition: boolean;
  canSearchThisArea: boolean;
  selectPlace(placeId: string): void;
  moveCenter(center: LatLon): void;
  recenterMap(): void;
  dropDestination(position: LatLon): void;
}

export function useHomeMap(): HomeMapModel {
  const { drive, haptics, location, regions, routePreview } = useServices();
  const router = useRouter();
  const { search: searchParameter } = useLocalSearchParams<{ search?: string }>();
  const [movedCenter, setMovedCenter] = useState<LatLon | null>(null);
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);

  function getCenter(): LatLon | null {
    const [region] = regions.store.getState().regions;
    const center = movedCenter ?? location.store.getState().fix;
    return center ?? (region ? getCenterOfBounds(region.bounds) : null);
  }
  const search = usePlaceSearch(getCenter);

  // Drive's "Where to?" opens the Map with `?search=1`.
  const openLinkedSearch = useEffectEvent(() => {
    search.openSearch();
    router.setParams({ search: undefined });
  });
  useEffect(() => {
    if (searchParameter) openLinkedSearch();
  }, [searchParameter]);

  const resetMap = useEffectEvent(() => {
    search.closeSearch();
    setMovedCenter(null);
  });
  useEffect(
    () =>
      drive.store.subscribe(
        (session, previous) => session.startCount !== previous.startCount && resetMap(),
      ),
    [drive],
  );

  const searchedCenter = search.request?.center;
  const isNewArea =
    movedCenter !== null &&
    (!searchedCenter || getDistanceM(movedCenter, searchedCenter) > NEW_AREA_DISTANCE_M);

  return {
    search,
    places: search.result?.status === 'found' ? search.result.places : NO_PLACES,
    selectedPlaceId,
    isFollowingPosition: movedCenter === null,
    canSearchThisArea: search.request !== null && isNewArea,
    selectPlace: setSelectedPlaceId,
    moveCenter: setMovedCenter,
    recenterMap: () => setMovedCenter(null),
    dropDestination({ lat, lon }) {
      const coordinates = `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
      haptics.playFeedback('selection');
      routePreview.openPreview({
        id: coordinates,
        name: strings.plan.droppedPin,
        category: null,
        address: coordinates,
        lat,
        lon,
      });
    },
  };
}
