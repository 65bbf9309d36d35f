const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const LAYERS = require('./layers');

const ONE_WAY = LAYERS.flatMap((layer, depth) =>
  layer.map((folder) => ({
    target: `src/${folder}`,
    from: 'src',
    except: [folder, ...LAYERS.slice(depth + 1).flat()],
    message: 'A folder imports only from those below it in layers.js.',
  })),
);

const forbid = (message, ...group) => ({ group, message, allowTypeImports: true });

const TOOLING = { regex: '(^|/)(dev|test|bench|companion)/', message: 'Shipped code stands without its tooling.' };
const ADAPTERS = forbid('Only index.ts hands in adapters.', '@/native', '@/native/*', '../native/*');
const DEVICE_MODULES = forbid(
  'Reach the device through a port.',
  'expo-*',
  '!expo-router',
  '!expo-font',
  '!expo-status-bar',
  '@op-engineering/*',
  'react-native-quick-crypto',
  '@react-native-community/*',
);
const BARRELS = {
  regex: '^(lucide-react-native|date-fns|drizzle-orm|zod|diff|@expo-google-fonts/[^/]+)$',
  message: 'Import the one module that you need: a barrel adds its whole library to the bundle.',
  allowTypeImports: true,
};
const SQL = forbid('Screens hold no SQL.', 'drizzle-orm/*');
const VIEW_LAYER = forbid(
  'Rules and queries know nothing of React.',
  'react',
  'react-native*',
  'expo',
  'expo-*',
  '@/ui/*',
  '!@/ui/palette',
  '**/use-*',
);

const UNCOVERABLE = {
  group: ['react-native'],
  importNames: ['Modal', 'Alert'],
  message: "The lock can't cover a native modal. Use the kit.",
};
const STALE_IN_MEMO = {
  regex: '^react$',
  importNames: ['useEffectEvent'],
  message: 'In a memo component, React 19.2 never updates it. Use use-latest-callback.',
};
const RAW_CONTROLS = {
  group: ['react-native'],
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Share', 'AppState'],
  message: 'Use the kit or a port.',
  allowTypeImports: true,
};

const imports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [TOOLING, BARRELS, UNCOVERABLE, STALE_IN_MEMO, ...patterns] },
  ],
});

const EVERYWHERE = [
  {
    selector: ":function[id.name=/^(use)?[A-Z]/] CallExpression[callee.property.name='now']:not(:function :function *)",
    message: 'The compiler would keep this time for good. Use a hook of time/use-now.ts.',
  },
  { selector: "BinaryExpression > Literal[value='web']", message: 'Shipped code knows nothing of the browser.' },
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|PluralRules|RelativeTimeFormat|Segmenter|ListFormat|fromAsync)$/], MemberExpression[object.name=/^(Object|Map)$/][property.name=groupBy]',
    message: 'Hermes may lack this.',
  },
  {
    selector:
      "JSXAttribute[name.name='className'] Literal[value=/(^| )-?([mp][lr]|left|right|(border|rounded)-[lr])(-| |$)/]",
    message: 'Use start and end, so that the layout mirrors.',
  },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Words come from the dictionary.' },
];
const COLOUR_LITERAL = { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a palette role.' };

const OWN_CLOCK = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
  message: 'Take time and randomness from the ports.',
};
const PATIENT_WRITE = {
  selector:
    "CallExpression:matches([callee.property.name=/^(insert|update|delete)$/], [callee.name='insertRows']) > Identifier[name='patient']",
  message: 'Every change to a patient goes through patient-row.ts.',
};

/** Modules named like this may use React. Every other `.ts` file in a feature is a rule or a query. */
const VIEW_HELPERS = ['src/**/use-*.ts', 'src/**/*-actions.ts', 'src/**/*-looks.ts', 'src/shell/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // TypeScript and the tests check these, and far more quickly.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**/*.ts?(x)', 'src/**/*.ts?(x)', 'index.ts'],
    rules: {
      ...imports(ADAPTERS, DEVICE_MODULES, RAW_CONTROLS, SQL),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: ONE_WAY }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'crypto',
        'window',
        'document',
        'Buffer',
        'localStorage',
      ],
      'no-restricted-syntax': ['error', ...EVERYWHERE, COLOUR_LITERAL, OWN_CLOCK, PATIENT_WRITE],
    },
  },
  { files: ['src/patients/patient-row.ts'], rules: { 'no-restricted-syntax': ['error', ...EVERYWHERE, OWN_CLOCK] } },
  { files: ['src/**/*.ts'], ignores: VIEW_HELPERS, rules: imports(ADAPTERS, DEVICE_MODULES, VIEW_LAYER) },
  {
    files: ['src/ui/**/*.ts?(x)'],
    rules: { ...imports(DEVICE_MODULES, SQL), 'no-restricted-syntax': ['error', ...EVERYWHERE] },
  },
  {
    files: ['src/native/**/*.ts?(x)', 'index.ts'],
    rules: { ...imports(), 'no-restricted-syntax': ['error', ...EVERYWHERE, COLOUR_LITERAL] },
  },
  { files: ['companion/**/*.tsx'], rules: { 'no-restricted-syntax': ['error', ...EVERYWHERE, COLOUR_LITERAL] } },
]);
