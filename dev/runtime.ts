// Metro runs a module at its first use, but loading a sample needs Expo's runtime before anything uses Expo.
import 'expo';
import '@expo/metro-runtime';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import can't be left out of a build.
if (__DEV__) require('./lazy-modules');
