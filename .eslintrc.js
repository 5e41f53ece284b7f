const MOBILE = './apps/mobile';
const SOURCE = `${MOBILE}/src`;

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-share',
  'react-native-sound',
  'react-native-video',
  'react-native-view-shot',
  'react-native-vision-camera',
  'react-native-worklets-core',
];

const RESTRICTED_STATEMENTS = ['ForInStatement', 'LabeledStatement', 'WithStatement'];

const MISSING_HERMES_APIS = [
  'Identifier[name=/^(structuredClone|TextDecoder|crypto)$/]',
  'MemberExpression[property.name=/^(toSorted|throwIfAborted)$/]',
  'MemberExpression[object.name=/^(Array|Map|Object|Promise)$/][property.name=/^(fromAsync|groupBy|try)$/]',
  'MemberExpression[object.name="AbortSignal"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
];

// These work in Node and in the browser, and fail only on a phone.
const PHONE_RESTRICTIONS = [
  {
    selector: MISSING_HERMES_APIS.join(', '),
    message: "The phone's JavaScript runtime lacks this API.",
  },
  {
    selector: ':function[body.body.0.directive="worklet"] > AssignmentPattern > Identifier.right',
    message: "A worklet's default parameter cannot read a captured value.",
  },
];

// A layer imports only from itself and from the layers listed after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['design-system', 'hooks', 'context'],
  ['stores'],
  ['services', 'i18n', 'config'],
  ['domain', 'analysis'],
];

const toSourcePaths = directories => directories.map(directory => `${SOURCE}/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = {
  root: true,
  ignorePatterns: ['*.d.ts', 'apps/server/', 'apps/mobile/android/', 'apps/mobile/ios/'],
  extends: ['@react-native', 'airbnb', 'plugin:react/jsx-runtime', 'prettier'],
  env: { es2022: true },
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          { target: toSourcePaths(LAYERS.flat()), from: `${SOURCE}/device` },
          {
            target: [SOURCE, `${MOBILE}/App.js`, `${MOBILE}/index.js`],
            from: [`${MOBILE}/dev`, `${MOBILE}/test`],
          },
        ],
      },
    ],
    // The resolver does not read `exports`, which is this package's only entry point.
    'import/no-unresolved': ['error', { ignore: ['^@react-native/metro-config$'] }],
    'import/prefer-default-export': 'off',
    'no-restricted-syntax': ['error', ...RESTRICTED_STATEMENTS],
    'react/forbid-prop-types': 'off',
    'react/jsx-props-no-spreading': 'off',
    'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
    'react/require-default-props': ['error', { functions: 'defaultArguments' }],
  },
  overrides: [
    {
      // The code has no Flow syntax, so ESLint's own parser replaces the slower Babel parser.
      files: ['*.js'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    {
      files: ['apps/mobile/src/**'],
      rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_STATEMENTS, ...PHONE_RESTRICTIONS] },
    },
    {
      files: ['apps/mobile/src/**'],
      excludedFiles: ['apps/mobile/src/device/**'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
        'no-restricted-imports': ['error', { paths: NATIVE_ONLY_PACKAGES }],
      },
    },
    {
      files: ['apps/mobile/src/{analysis,domain}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: NATIVE_ONLY_PACKAGES, patterns: ['react', 'react-*', 'zustand', 'axios'] },
        ],
        'no-restricted-properties': [
          'error',
          { object: 'Date', property: 'now' },
          { object: 'Math', property: 'random' },
        ],
      },
    },
    {
      // For speed on Hermes, pixel loops update preallocated state and truncate with `| 0`.
      files: ['apps/mobile/src/analysis/**'],
      rules: {
        'no-bitwise': ['error', { int32Hint: true }],
        'no-continue': 'off',
        'no-param-reassign': ['error', { props: false }],
      },
    },
    {
      files: ['**/{__tests__,dev,e2e,scripts,test}/**', '*.config.js'],
      env: { browser: true, jest: true },
      rules: {
        'import/no-extraneous-dependencies': ['error', { devDependencies: true }],
        'no-await-in-loop': 'off',
        'no-console': 'off',
      },
    },
  ],
};
