// Metro runs a module at its first use, but loading a sample needs Expo's runtime before anything uses Expo.
import 'expo';
import '@expo/metro-runtime';
