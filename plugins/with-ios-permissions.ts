import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

import english from '../locales/en.json';

/**
 * Uses the English permission strings as the defaults, and drops the push entitlement. Mods run in
 * reverse, so this must be listed before expo-notifications, which adds it.
 *
 * The motion string is never shown. The App Store refuses a build with expo-location without one.
 */
const withIosPermissions: ConfigPlugin = (config) => {
  config.ios = { ...config.ios, infoPlist: { ...english.ios, ...config.ios?.infoPlist } };
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};

export default withIosPermissions;
