import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-apple-authentication adds its entitlement just by being installed, and only a paid team can sign an app that has it. */
const withoutAppleSignIn: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['com.apple.developer.applesignin'];
    return changed;
  });

export default withoutAppleSignIn;
