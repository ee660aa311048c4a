const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always adds the push entitlement; reminders are local and do not use it.
// Mods run in reverse order, so this plugin is listed before that one.
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
