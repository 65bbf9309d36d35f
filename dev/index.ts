/* eslint-disable @typescript-eslint/no-require-imports -- An import can neither wait nor be left out of a build. */

// If anything throws while a script's top level runs, as react-native-web does, Chromium parses it all over again.
queueMicrotask(() => {
  // Metro runs a module at its first use, but loading a sample needs Expo's runtime before anything uses Expo.
  require('expo');
  require('@expo/metro-runtime');
  if (__DEV__) require('./lazy-modules');
  require('expo').registerRootComponent(require('./BrowserApp').BrowserApp);
});
