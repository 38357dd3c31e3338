// Expo compiles only this file. The hook lets it import the TypeScript in plugins/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { ROUTE_FILE_INFO_PLIST, ROUTE_FILE_INTENT_FILTERS } from './plugins/routeFileTypes';
import { UNUSED_ANDROID_PERMISSIONS } from './plugins/unusedAndroidPermissions';
import { withoutBackup } from './plugins/withoutBackup';
import { withoutUnusedCapabilities } from './plugins/withoutUnusedCapabilities';
import { system } from './src/i18n/en/system';

const APP_ID = process.env.WAYREEL_APP_ID || 'com.wayreel.app';
const PRIMARY_COLOR = '#5558E8';
const { permissionReasons } = system;

const config: ExpoConfig = {
  name: 'Wayreel',
  slug: 'wayreel',
  scheme: 'wayreel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // `audio` is for spoken directions while the app is not visible.
      UIBackgroundModes: ['location', 'audio'],
      ...ROUTE_FILE_INFO_PLIST,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          // The reason code for checking that there is room to write a file.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: ROUTE_FILE_INTENT_FILTERS,
  },
  plugins: [
    'expo-router',
    '@rnmapbox/maps',
    ['./plugins/withCarDisplay.ts', { hasCarPlay: process.env.WAYREEL_CARPLAY === '1' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F6F7FC',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#090B16' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionReasons.camera,
        microphonePermission: permissionReasons.microphone,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionReasons.location,
        locationAlwaysAndWhenInUsePermission: permissionReasons.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: permissionReasons.motion,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: permissionReasons.photos,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-sensors', { motionPermission: permissionReasons.motion }],
  ],
};

export default withoutUnusedCapabilities(withoutBackup(config));
