import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

const ICON_FONT_PATH =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
const MIN_CAR_API_LEVEL_KEY = 'androidx.car.app.minCarApiLevel';
const DELEGATE_DECLARATION = 'class ReactNativeDelegate: ExpoReactNativeFactoryDelegate {';

const SPLASH_SCREEN_OVERRIDE = `
  // expo-splash-screen covers every new root view and uncovers only one, so the car's is skipped.
  override func customize(_ rootView: UIView) {
    if (rootView as? RCTSurfaceHostingProxyRootView)?.moduleName != "AutoPlayRoot" {
      super.customize(rootView)
    }
  }
`;

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneClassName: 'UIWindowScene',
        UISceneConfigurationName: 'Phone',
        UISceneDelegateClassName: 'PhoneSceneDelegate',
      },
    ],
    CPTemplateApplicationSceneSessionRoleApplication: [
      {
        UISceneClassName: 'CPTemplateApplicationScene',
        UISceneConfigurationName: 'CarPlay',
        UISceneDelegateClassName: 'HeadUnitSceneDelegate',
      },
    ],
  },
};

function addCarPlayCode(appDelegate: string): string {
  if (appDelegate.includes('class PhoneSceneDelegate')) return appDelegate;
  if (!appDelegate.includes(DELEGATE_DECLARATION)) {
    throw new Error(`AppDelegate.swift must contain "${DELEGATE_DECLARATION}"`);
  }
  const sceneCode = readFileSync(path.join(__dirname, 'CarPlayScenes.swift'), 'utf8');
  const declaration = DELEGATE_DECLARATION + SPLASH_SCREEN_OVERRIDE;
  return `${appDelegate.replace(DELEGATE_DECLARATION, declaration)}\n${sceneCode}`;
}

const withCarPlayEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.carplay-maps'] = true;
    return modConfig;
  });

const withSceneManifest: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return modConfig;
  });

const withSceneCode: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addCarPlayCode(modConfig.modResults.contents);
    return modConfig;
  });

/** The library declares level 1, but draws its trip preview with a template of level 7. */
const withMinCarApiLevel: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(
      application,
      MIN_CAR_API_LEVEL_KEY,
    );
    const attributes = {
      'android:name': MIN_CAR_API_LEVEL_KEY,
      'android:value': '7',
      'tools:replace': 'android:value',
    };
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: attributes }];
    return modConfig;
  });

/**
 * Sets up Android Auto and, with `hasCarPlay`, CarPlay. Signing fails with an entitlement that
 * Apple has not granted, so without `hasCarPlay` the iOS project is left as it is.
 */
const withCarDisplay: ConfigPlugin<{ hasCarPlay: boolean }> = (config, { hasCarPlay }) => {
  // Templates draw their icons natively, from a font in the app's resources.
  const fonts = {
    android: {
      fonts: [{ fontFamily: 'CarIcons', fontDefinitions: [{ path: ICON_FONT_PATH, weight: 400 }] }],
    },
    ios: { fonts: hasCarPlay ? [ICON_FONT_PATH] : [] },
  };
  return withPlugins(config, [
    ['expo-font', fonts],
    withMinCarApiLevel,
    ...(hasCarPlay ? [withCarPlayEntitlement, withSceneManifest, withSceneCode] : []),
  ]);
};

export default withCarDisplay;
