require('react-native-gesture-handler/jestSetup');

// The WebAssembly database needs more of TextDecoder than Expo's has.
globalThis.TextDecoder = require('node:util').TextDecoder;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
