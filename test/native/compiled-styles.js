// Gives the app the styles that NativeWind compiles for a phone, which Metro would hand it.
import 'react-native-css-interop/dist/runtime/components';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';

const COMPILE = `
  const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
  require('postcss')([require('tailwindcss')])
    .process('@tailwind utilities;', { from: undefined })
    .then(({ css }) => console.log(JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }))));
`;

const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
StyleSheet.registerCompiled(JSON.parse(execFileSync(process.execPath, ['-e', COMPILE], { env })));
