import type { ConfigContext, ExpoConfig } from 'expo/config';

/** It reaches the network for its code, so it is a separate app that can never open a release's notebook. */
function development(app: ExpoConfig): ExpoConfig {
  return {
    ...app,
    name: `${app.name} Dev`,
    scheme: `${app.scheme}-dev`,
    ios: { ...app.ios, bundleIdentifier: `${app.ios?.bundleIdentifier}.dev` },
    android: { ...app.android, package: `${app.android?.package}.dev` },
  };
}

function release(app: ExpoConfig): ExpoConfig {
  return {
    ...app,
    plugins: ['./plugins/with-no-network', ...(app.plugins ?? []), ['expo-dev-client', { addGeneratedScheme: false }]],
  };
}

/** Adds to app.json. A build is a release unless it asks not to be. */
export default function appConfig({ config }: ConfigContext): ExpoConfig {
  return (process.env.APP_VARIANT === 'development' ? development : release)(config as ExpoConfig);
}
