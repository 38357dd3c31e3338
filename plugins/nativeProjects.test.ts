import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, describe, expect, it } from 'vitest';

import { findSyntaxErrors } from '../scripts/findSyntaxErrors';
import { PROJECT_DIRECTORY } from '../scripts/nativeSources';
import { prebuildProject } from '../scripts/prebuildProject';

// Prebuild takes seconds, so every test of the generated projects belongs in this file.
const project = prebuildProject({ WAYREEL_CARPLAY: '0' });
afterAll(project.deleteProject);

const readProjectFile = (file) => readFileSync(path.join(project.directory, file), 'utf8');
const readManifest = async (directory) =>
  (
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(directory, 'src/main/AndroidManifest.xml'),
    )
  ).manifest;

describe('the iOS project', () => {
  const infoPlist = plist.parse(readProjectFile('ios/Wayreel/Info.plist'));

  it('has a purpose string for exactly the permissions in use', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      // The development client's. Its build phase removes it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  it("has none of the libraries' default purpose strings", () => {
    expect(JSON.stringify(infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('runs in the background for location and spoken directions only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
  });

  it('needs no entitlement', () => {
    expect(plist.parse(readProjectFile('ios/Wayreel/Wayreel.entitlements'))).toEqual({});
  });

  it('has no scenes and no CarPlay code', () => {
    expect(infoPlist.UIApplicationSceneManifest).toBeUndefined();
    expect(readProjectFile('ios/Wayreel/AppDelegate.swift')).not.toMatch(/Autoplay|Scene/i);
  });

  it('supports all four orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  it("follows the system's light or dark style", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('opens GPX and TCX files', () => {
    const openedTypes = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
    const extensions = infoPlist.UTImportedTypeDeclarations.filter((type) =>
      openedTypes.includes(type.UTTypeIdentifier),
    ).flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']);
    expect(extensions).toEqual(['gpx', 'tcx']);
  });
});

describe('the iOS project with CarPlay', () => {
  const carPlayProject = prebuildProject({ WAYREEL_CARPLAY: '1' });
  afterAll(carPlayProject.deleteProject);

  const getPath = (file) => path.join(carPlayProject.directory, 'ios', file);
  const readIosFile = (file) => readFileSync(getPath(file), 'utf8');
  const appDelegate = readIosFile('Wayreel/AppDelegate.swift');
  const { UIApplicationSceneManifest } = plist.parse(readIosFile('Wayreel/Info.plist'));
  const getDelegateName = (role) =>
    UIApplicationSceneManifest.UISceneConfigurations[role][0].UISceneDelegateClassName;

  it('has the navigation entitlement only', () => {
    expect(plist.parse(readIosFile('Wayreel/Wayreel.entitlements'))).toEqual({
      'com.apple.developer.carplay-maps': true,
    });
  });

  it("gives the car's scene to a class of the library", () => {
    const name = getDelegateName('CPTemplateApplicationSceneSessionRoleApplication');
    const source = `node_modules/@iternio/react-native-auto-play/ios/scenes/${name}.swift`;
    expect(readProjectFile(source)).toContain(`@objc(${name})`);
  });

  it("gives the phone's scene to a delegate that passes the launch URL on to Expo", () => {
    const name = getDelegateName('UIWindowSceneSessionRoleApplication');
    expect(appDelegate).toContain(`@objc(${name})\nclass ${name}: ExpoAppSceneDelegate`);
    expect(appDelegate).toContain('openURLContexts: connectionOptions.urlContexts');
  });

  it("provides the car's root view", () => {
    expect(appDelegate).toContain('@objc func getRootViewForAutoplay(moduleName: String, initial');
  });

  it("keeps the splash screen off the car's root view", () => {
    expect(appDelegate).toMatch(/func customize\(.*\n.*moduleName != "AutoPlayRoot"/);
  });

  it('has an app delegate that parses', () => {
    expect(findSyntaxErrors('swift', [getPath('Wayreel/AppDelegate.swift')])).toEqual([]);
  });

  it('bundles the icon font', () => {
    expect(readIosFile('Wayreel.xcodeproj/project.pbxproj')).toContain('Ionicons.ttf in Resources');
  });
});

describe('the Android project', async () => {
  const manifest = await readManifest(path.join(project.directory, 'android/app'));
  const recorderManifest = await readManifest(
    path.join(PROJECT_DIRECTORY, 'modules/dash-recorder/android'),
  );
  const [application] = manifest.application;

  /** The app's manifest and those of its npm dependencies, as Gradle merges them. */
  async function listMergedPermissions() {
    const { dependencies } = JSON.parse(readProjectFile('package.json'));
    const libraryDirectories = Object.keys(dependencies)
      .map((name) => path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android'))
      .filter((directory) => existsSync(path.join(directory, 'src/main/AndroidManifest.xml')));
    const manifests = [
      manifest,
      recorderManifest,
      ...(await Promise.all(libraryDirectories.map(readManifest))),
    ];
    const entries = manifests
      .flatMap((source) => source['uses-permission'] ?? [])
      .map(({ $ }) => $);
    const isRemoved = (name) =>
      entries.some((entry) => entry['android:name'] === name && entry['tools:node'] === 'remove');
    const names = new Set(entries.map((entry) => entry['android:name']));
    return [...names].filter((name) => !isRemoved(name)).sort();
  }

  it('requests exactly the permissions in use', async () => {
    const platformPermissions = [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CAMERA',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      // expo-task-manager delivers locations through persisted jobs, which throw without it.
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      // For saving to Photos, up to Android 12.
      'WRITE_EXTERNAL_STORAGE',
    ];
    expect(await listMergedPermissions()).toEqual([
      ...platformPermissions.map((name) => `android.permission.${name}`),
      'androidx.car.app.ACCESS_SURFACE',
      'androidx.car.app.MAP_TEMPLATES',
      'androidx.car.app.NAVIGATION_TEMPLATES',
    ]);
  });

  it('has a private recording service with the three foreground types', () => {
    expect(recorderManifest.application[0].service[0].$).toEqual({
      'android:name': 'expo.modules.dashrecorder.RecordingService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'camera|microphone|location',
    });
  });

  it('requires the car API level of the trip preview', () => {
    expect(application['meta-data'].map(({ $ }) => $)).toContainEqual({
      'android:name': 'androidx.car.app.minCarApiLevel',
      'android:value': '7',
      'tools:replace': 'android:value',
    });
  });

  it("has the car display's icon font as a resource", () => {
    const fontPath = path.join(project.directory, 'android/app/src/main/res/font/ionicons.ttf');
    expect(existsSync(fontPath)).toBe(true);
  });

  it('turns backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])("excludes the app's files from %s", (section) => {
    const resource = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = readProjectFile(`android/app/src/main/res/${resource}.xml`);
    expect(rules.split(section)[1]).toContain('<exclude domain="file" path="." />');
  });

  it('locks no orientation', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  it('opens GPX and TCX files', () => {
    const viewedTypes = application.activity[0]['intent-filter']
      .filter((filter) => filter.action[0].$['android:name'] === 'android.intent.action.VIEW')
      .flatMap((filter) => filter.data.map(({ $ }) => $['android:mimeType']));
    expect(viewedTypes).toEqual(
      expect.arrayContaining(['application/gpx+xml', 'application/vnd.garmin.tcx+xml']),
    );
  });

  it('uses the Media3 version of expo-video', () => {
    const readVersion = (directory) =>
      /androidxMedia3Version = "(.+)"/.exec(
        readProjectFile(`${directory}/android/build.gradle`),
      )[1];
    expect(readVersion('modules/dash-recorder')).toBe(readVersion('node_modules/expo-video'));
  });
});
