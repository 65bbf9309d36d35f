/** These need Babel, for Flow, worklets or hoisted mocks. */
const BABEL_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  '@gorhom',
  '@op-engineering',
];
const PLAIN_PACKAGES = [
  'expo-router',
  'standard-navigation',
  'lucide-react-native',
  '@journeyapps',
  'make-plural',
  '@exodus/bytes',
  'hucre',
  'react-native-(svg|screens|gesture-handler|toast-message)',
];

const quickTransform = (platform) => ['<rootDir>/test/support/quick-transform.js', { platform }];
const transform = (platform) => ({
  [`/node_modules/(${PLAIN_PACKAGES.join('|')})/.*\\.(m?js|tsx?)$`]: quickTransform(platform),
  '\\.(m?js|tsx?)$': [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform, supportsReactCompiler: true } },
  ],
});

const shared = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: {
    // Metro reads this library's source, and its CommonJS build doesn't run under Reanimated.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^@/(.*)$': '<rootDir>/src/$1',
    '\\.css$': '<rootDir>/test/support/no-styles.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...BABEL_PACKAGES, ...PLAIN_PACKAGES].join('|')})`,
    '/react-native-(reanimated|worklets)/plugin/',
    '/@react-native/babel-preset/',
  ],
};

/** Screens and adapters, once for each phone platform. `npm test` leaves Android's turn to `.ci/run`. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.js'],
  transform: transform(platform),
  setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.js', '<rootDir>/test/support/native-styles.js'],
});

/** Rules and queries, which need nothing of React Native. */
const rules = {
  ...shared,
  displayName: 'rules',
  testEnvironment: 'node',
  testMatch: ['**/*.test.js', '!**/*.phone.test.js'],
  transform: { '\\.(m?js|tsx?)$': quickTransform('ios') },
  setupFiles: ['<rootDir>/test/support/node-setup.js'],
};

module.exports = {
  globalSetup: '<rootDir>/test/support/global-setup.js',
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  testTimeout: 300_000,
  projects: [rules, phone('ios'), phone('android')],
};
