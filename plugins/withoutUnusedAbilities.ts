import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

/** Libraries add Apple's push entitlement and background fetch whether or not they are used. */
export const withoutUnusedAbilities: ConfigPlugin = (config) => {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = ["location"];
    return mod;
  });
};
