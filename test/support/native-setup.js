require('react-native-gesture-handler/jestSetup');

// The WebAssembly database needs more of TextDecoder than Expo's has.
globalThis.TextDecoder = require('node:util').TextDecoder;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Any wait may be the one in which a screen and its libraries are first compiled.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 120_000 });
