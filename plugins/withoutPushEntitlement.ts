import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * The app has only local notifications, but expo-notifications and expo-widgets add the push entitlement.
 * Mods run in reverse order, so this plugin must be listed before theirs.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
