const TEST_FILES = ['**/__tests__/**', '**/tests/**', 'test/**'];
const CONFIGURATION_FILES = ['**/*.config.js', '**/*.cjs'];
const APPS = ['phone', 'watch', 'server'];

/** Libraries with no implementation off the device. Only `src/native/` imports them. */
const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-view-shot',
];

/** Directories of apps/phone/src, from the top layer down. A layer imports none above it. */
const PHONE_LAYERS = [
  ['providers', 'navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context', 'design-system'],
  ['native', 'services'],
  ['database'],
  ['utils', 'config', 'locales'],
].map((directories) => directories.map((directory) => `./apps/phone/src/${directory}`));

/** Imports run one way: dev, test, tools -> apps -> watch-state -> core. */
const IMPORT_ZONES = [
  { target: ['./apps', './packages'], from: ['./dev', './test', './tools'] },
  { target: './packages', from: './apps' },
  { target: './packages/core', from: './packages/watch-state' },
  ...APPS.map((app) => ({ target: `./apps/${app}`, from: './apps', except: [`./${app}`] })),
  ...PHONE_LAYERS.slice(1).map((target, index) => (
    { target, from: PHONE_LAYERS.slice(0, index + 1).flat() }
  )),
  { target: './apps/phone/src/design-system', from: './apps/phone/src/hooks' },
];

module.exports = {
  root: true,
  extends: ['airbnb', 'airbnb/hooks', 'plugin:react/jsx-runtime'],
  parserOptions: { ecmaVersion: 2022 },
  env: { es2022: true },
  ignorePatterns: ['build/', 'Pods/', '!.eslintrc.cjs'],
  // React Native ships Flow syntax, which eslint-plugin-import cannot parse.
  settings: { 'import/ignore': ['node_modules/(?!@tinless)'] },
  rules: {
    // Node's ES module loader needs file extensions.
    'import/extensions': ['error', 'ignorePackages'],
    // The plugin's resolver reads neither package.json's `exports` nor Vite's `?raw` suffix.
    'import/no-unresolved': ['error', { ignore: ['^[@a-z]', '\\?raw$'] }],
    'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/prefer-default-export': 'off',
    // Every engine in use runs for...of natively, and ordered I/O awaits inside loops.
    'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement'],
    'no-await-in-loop': 'off',
    'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
    'react/jsx-no-bind': ['error', { allowArrowFunctions: true, allowFunctions: true }],
    // React 19 ignores defaultProps on function components.
    'react/require-default-props': ['error', { functions: 'defaultArguments' }],
  },
  overrides: [
    {
      // Hermes and QuickJS run the packages: time and identifiers arrive as arguments.
      files: ['packages/*/src/**'],
      env: { node: false },
      rules: { 'import/no-nodejs-modules': 'error' },
    },
    {
      files: ['apps/phone/**', 'apps/watch/**'],
      excludedFiles: ['**/src/native/**', ...TEST_FILES],
      rules: { 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES] },
    },
    {
      // Base components forward their remaining props to the React Native component they wrap.
      files: ['apps/phone/src/design-system/**'],
      rules: { 'react/jsx-props-no-spreading': 'off' },
    },
    {
      files: [
        'dev/preview/**',
        'test/acceptance/**',
        'tools/benchmark/screens/stepTimer.js',
        'tools/checks/recordedMatch.js',
        'tools/screenshots/**',
      ],
      env: { browser: true },
    },
    { files: ['apps/*/__tests__/**', 'test/*.setup.js'], env: { jest: true } },
    { files: ['test/checkPropTypes.setup.js'], rules: { 'no-console': 'off', 'react/forbid-foreign-prop-types': 'off' } },
    { files: ['dev/**', 'tools/**'], rules: { 'no-console': 'off' } },
    {
      // Development code uses any workspace and any of the workspaces' dependencies.
      files: ['dev/**', 'tools/**', ...TEST_FILES, ...CONFIGURATION_FILES],
      rules: {
        'import/no-extraneous-dependencies': 'off',
        'import/no-relative-packages': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
