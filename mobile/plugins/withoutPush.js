const { withEntitlementsPlist } = require('expo/config-plugins');

// Reminders are local, but expo-notifications always adds iOS's push entitlement. Mods run last to first, so this
// plugin is listed first.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
