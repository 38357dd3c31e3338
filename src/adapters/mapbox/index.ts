import { createMapboxMapView } from './createMapboxMapView';

const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

/** Null without a token, because mounting a Mapbox map without one crashes on Android. */
export const MapView = accessToken ? createMapboxMapView(accessToken) : null;
