import { useIsFocused } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import type { HomeMapModel } from '../../hooks/useHomeMap';
import type { MapCamera, MapPadding, MapPin } from '../../types/map';
import { getBounds } from '../../utils/geo';
import { AppMap } from '../map/AppMap';

const POSITION_ZOOM = 14.6;
/** Only the nearest results are framed, so that one distant match does not zoom the map far out. */
const FRAMED_PLACE_COUNT = 6;
const RESULT_MARGIN = 56;
const WORLD_CAMERA: MapCamera = { kind: 'center', center: { lat: 30, lon: 0 }, zoom: 1 };

interface HomeMapProps {
  model: HomeMapModel;
  /** The part of the map that the status bar and the search sheet cover. */
  coveredArea: Pick<MapPadding, 'top' | 'bottom' | 'left'>;
}

export function HomeMap({ model, coveredArea: { top, bottom, left } }: HomeMapProps): ReactElement {
  const { location, regions } = useServices();
  const { places, selectedPlaceId, isFollowingPosition, search } = model;
  // Beneath another screen this map stays mounted, and must not animate with every fix.
  const isFocused = useIsFocused();
  const fix = useStore(location.store, (state) => (isFocused ? state.fix : null));
  const firstRegion = useStore(regions.store, (state) => state.regions.at(0));
  const followedFix = isFollowingPosition && !search.request ? fix : null;
  const isFramingRegion = isFocused && isFollowingPosition && fix === null;

  // Null leaves the map where it is.
  const requestedCamera = useMemo((): MapCamera | null => {
    const padding = {
      top: top + RESULT_MARGIN,
      right: RESULT_MARGIN,
      bottom: bottom + RESULT_MARGIN,
      left: left + RESULT_MARGIN,
    };
    if (places.length > 0) {
      return { kind: 'bounds', bounds: getBounds(places.slice(0, FRAMED_PLACE_COUNT)), padding };
    }
    if (followedFix) return { kind: 'center', center: followedFix, zoom: POSITION_ZOOM, padding };
    if (isFramingRegion && firstRegion)
      return { kind: 'bounds', bounds: firstRegion.bounds, padding };
    return null;
  }, [places, followedFix, isFramingRegion, firstRegion, top, bottom, left]);

  const [camera, setCamera] = useState(requestedCamera ?? WORLD_CAMERA);
  if (requestedCamera && requestedCamera !== camera) setCamera(requestedCamera);

  const pins = useMemo(
    () =>
      places.map((place): MapPin => ({
        ...place,
        kind: 'place',
        isSelected: place.id === selectedPlaceId,
      })),
    [places, selectedPlaceId],
  );

  return (
    <AppMap
      camera={camera}
      pins={pins}
      position={fix}
      attributionInset={{ bottom, left }}
      onPinPress={model.selectPlace}
      onLongPress={model.dropDestination}
      onUserMove={model.moveCenter}
    />
  );
}
