const { AndroidConfig, withInfoPlist } = require('expo/config-plugins');

/** Takes out what only a development build needs to reach its bundler. Listed first, so that it runs last. */
module.exports = function withNoNetwork(config) {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, [
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
  ]);
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSAppTransportSecurity;
    delete mod.modResults.NSBonjourServices;
    delete mod.modResults.NSLocalNetworkUsageDescription;
    return mod;
  });
};
