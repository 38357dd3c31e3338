import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../contexts/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { CarDisplay } from '../../types/carDisplay';
import type { MapCamera, MapContent, MapPadding, MapPin } from '../../types/map';
import { getBounds } from '../../utils/geo';
import {
  DRIVING_PITCH_DEG,
  getAlternativesCamera,
  getAlternativesLayers,
  getTargetPins,
  getZoomForSpeed,
} from '../map/routeContent';

const BROWSING_ZOOM = 14.5;
/** A car's screen is lower than a phone's, so it needs a wider view for the same road ahead. */
const DRIVING_ZOOM_OFFSET = -0.7;
const FRAME_MARGIN = 36;
/** Moves the marker down, as a share of the uncovered height. */
const MARKER_OFFSET_FRACTION = 0.4;

function addMargin({ top, right, bottom, left }: MapPadding): MapPadding {
  return {
    top: top + FRAME_MARGIN,
    right: right + FRAME_MARGIN,
    bottom: bottom + FRAME_MARGIN,
    left: left + FRAME_MARGIN,
  };
}

function usePreviewContent(insets: MapPadding): MapContent | null {
  const { destination, routes, selectedIndex } = useStore(useServices().routePreview.store);
  const formatter = useFormatter();
  return useMemo(
    () =>
      destination && {
        camera: getAlternativesCamera(destination, routes, addMargin(insets)),
        ...getAlternativesLayers(destination, routes, selectedIndex, formatter),
      },
    [destination, formatter, insets, routes, selectedIndex],
  );
}

function useResultsContent(carDisplay: CarDisplay, insets: MapPadding): MapContent | null {
  const places = useStore(
    carDisplay.store,
    useShallow((state) => state?.places ?? []),
  );
  return useMemo(() => {
    if (places.length === 0) return null;
    return {
      camera: { kind: 'bounds', bounds: getBounds(places), padding: addMargin(insets) },
      pins: places.map((place): MapPin => ({ ...place, kind: 'place' })),
    };
  }, [insets, places]);
}

function useDrivingContent(carDisplay: CarDisplay, insets: MapPadding, height: number): MapContent {
  const { guidance, location, regions } = useServices();
  const { lines, travelledFraction, position, target } = useStore(guidance.store);
  const fix = useStore(location.store, (state) => state.fix);
  const firstRegion = useStore(regions.store, (state) => state.regions.at(0));
  const zoomOffset = useStore(carDisplay.store, (state) => state?.zoomOffset ?? 0);
  const framedRegion = fix ? undefined : firstRegion;
  const drivingZoom = getZoomForSpeed(fix?.speedMps ?? 0) + DRIVING_ZOOM_OFFSET;
  const zoom = (target ? drivingZoom : BROWSING_ZOOM) + zoomOffset;

  const camera = useMemo((): MapCamera => {
    if (framedRegion) return { kind: 'bounds', bounds: framedRegion.bounds, padding: insets };
    if (!target) return { kind: 'follow', zoom, pitchDeg: 0, padding: insets };
    const top = insets.top + (height - insets.top - insets.bottom) * MARKER_OFFSET_FRACTION;
    return { kind: 'follow', zoom, pitchDeg: DRIVING_PITCH_DEG, padding: { ...insets, top } };
  }, [framedRegion, height, insets, target, zoom]);
  const pins = useMemo(() => getTargetPins(target), [target]);

  return {
    camera,
    lines,
    pins,
    travelledFraction,
    position: position ?? fix,
    positionMarker: 'arrow',
  };
}

/** One map shows search results, the alternatives or the drive, so that it is never recreated. */
export function useCarMapContent(
  carDisplay: CarDisplay,
  insets: MapPadding,
  height: number,
): MapContent {
  const resultsContent = useResultsContent(carDisplay, insets);
  const previewContent = usePreviewContent(insets);
  const drivingContent = useDrivingContent(carDisplay, insets, height);
  const overview = resultsContent ?? previewContent;
  return overview ? { ...overview, position: drivingContent.position } : drivingContent;
}
