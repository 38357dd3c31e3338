import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ComponentType, type ReactElement, Suspense, use } from 'react';

import type { MapViewProps } from '../../types/mapView';
import { MapboxMap } from './MapboxMap';

async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  // On Android this call creates a native map, which needs the token to be set.
  setTelemetryEnabled(false);
}

/** The view mounts no map before Mapbox is configured, and throws if configuring fails. */
export function createMapboxMapView(accessToken: string): ComponentType<MapViewProps> {
  let configuration: Promise<void> | undefined;

  function configureOnce(): Promise<void> {
    configuration ??= configureMapbox(accessToken);
    return configuration;
  }

  function ConfiguredMap(props: MapViewProps): ReactElement {
    use(configureOnce());
    return <MapboxMap {...props} />;
  }

  return function MapboxMapView(props: MapViewProps): ReactElement {
    return (
      <Suspense>
        <ConfiguredMap {...props} />
      </Suspense>
    );
  };
}
