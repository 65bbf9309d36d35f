const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@gorhom',
  '@journeyapps',
  '@op-engineering',
  'make-plural',
  '@exodus/bytes',
  'hucre',
];

const shared = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: {
    // Metro reads this library's source, and its CommonJS build doesn't run under Reanimated.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^@/(.*)$': '<rootDir>/src/$1',
    '\\.css$': '<rootDir>/test/support/no-styles.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/react-native-(reanimated|worklets)/plugin/',
    '/@react-native/babel-preset/',
  ],
};

/** Screens and adapters, once for each phone platform. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.js'],
  transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.js'],
});

/** Rules and queries, which need nothing of React Native. */
const rules = {
  ...shared,
  displayName: 'rules',
  testEnvironment: 'node',
  testMatch: ['**/*.test.js', '!**/*.phone.test.js'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }] },
  setupFiles: ['<rootDir>/test/support/node-setup.js'],
};

module.exports = {
  globalSetup: '<rootDir>/test/support/global-setup.js',
  testTimeout: 120_000,
  projects: [rules, phone('ios'), phone('android')],
};
