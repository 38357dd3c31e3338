import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionGateway, PermissionName, PermissionStatus } from '../types/permissions';

type PermissionCall = () => Promise<PermissionResponse>;

const IS_PHOTOS_WRITE_ONLY = true;

/**
 * An approximate position is off by kilometres, which is no use for directions or on a clip. Android
 * offers precise location on the next request; iOS only in its settings.
 */
function requirePreciseLocation(response: Location.LocationPermissionResponse): PermissionResponse {
  if (!response.granted) return response;
  if (response.android?.accuracy === 'coarse') return { ...response, granted: false };
  if (response.ios?.accuracy === 'reduced')
    return { ...response, granted: false, canAskAgain: false };
  return response;
}

const PERMISSION_CALLS: Record<PermissionName, { get: PermissionCall; request: PermissionCall }> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  location: {
    get: () => Location.getForegroundPermissionsAsync().then(requirePreciseLocation),
    request: () => Location.requestForegroundPermissionsAsync().then(requirePreciseLocation),
  },
  backgroundLocation: {
    get: Location.getBackgroundPermissionsAsync,
    request: Location.requestBackgroundPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  },
  photos: {
    get: () => MediaLibrary.getPermissionsAsync(IS_PHOTOS_WRITE_ONLY, []),
    request: () => MediaLibrary.requestPermissionsAsync(IS_PHOTOS_WRITE_ONLY, []),
  },
};

function convertResponse({ granted, canAskAgain, status }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export const permissionGateway: PermissionGateway = {
  getPermission: async (name) => convertResponse(await PERMISSION_CALLS[name].get()),
  requestPermission: async (name) => convertResponse(await PERMISSION_CALLS[name].request()),
  openSystemSettings: () => Linking.openSettings(),
};
