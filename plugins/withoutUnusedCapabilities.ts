import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes;
    modConfig.modResults.UIBackgroundModes = modes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/**
 * Removes what expo-notifications and expo-task-manager always add on iOS. Mods run in reverse
 * order of registration, so this must be applied before their plugins.
 */
export const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withoutBackgroundFetch(withoutPushEntitlement(config));
