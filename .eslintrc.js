const NATIVE_ONLY_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-ble-plx',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-sensitive-info',
    'react-native-share',
    'react-native-vision-camera*',
    '@/native',
  ],
  message: 'Only app/native imports native-only libraries. Use useServices().',
};
const DEV_DIRECTORY = { group: ['**/dev/**', '**/e2e/**'], message: 'Shipped code must not import from dev/ or e2e/.' };
const REACT = { group: ['react', 'react-*', '@react-*'], message: 'app/utils holds pure functions.' };

/** The directories of app/ that each directory must not import. */
const FORBIDDEN_DIRECTORIES = {
  api: ['components', 'navigation', 'screens', 'store'],
  components: ['api', 'screens', 'store'],
  config: ['components', 'navigation', 'screens', 'store'],
  context: ['components', 'navigation', 'screens', 'store'],
  hardware: ['navigation', 'screens'],
  store: ['components', 'navigation', 'screens'],
  utils: ['api', 'components', 'context', 'hardware', 'navigation', 'screens', 'store'],
};

// Node.js and Chromium have these, so neither Jest nor the preview would reveal their use.
const GLOBALS_MISSING_FROM_HERMES = [
  'Buffer',
  'FinalizationRegistry',
  'Iterator',
  'ReadableStream',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
];
const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
];
const HERMES_MESSAGE = 'Hermes does not implement this.';
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictDirectoryImports([directory, forbiddenDirectories]) {
  const layering = {
    group: forbiddenDirectories.map((name) => `@/${name}`),
    message: `app/${directory} must not depend on ${forbiddenDirectories.join(', ')}.`,
    allowTypeImports: true,
  };
  const patterns = [NATIVE_ONLY_LIBRARIES, DEV_DIRECTORY, layering];
  return restrictImports([`app/${directory}/**`], directory === 'utils' ? [...patterns, REACT] : patterns);
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/server', '/coverage', '/test-results', '/app/api/generated.ts'],
  settings: { 'import/internal-regex': '^@/' },
  rules: {
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'always',
      },
    ],
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    { files: ['*.ts', '*.tsx', '*.mts'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    { files: ['*.mjs', '*.mts'], parser: '@typescript-eslint/parser', plugins: ['@typescript-eslint'] },
    { files: ['*.mjs', '*.mts'], env: { node: true, es2022: true } },
    // Device protocols define bit masks and XOR checksums.
    { files: ['app/hardware/**', 'dev/bluetooth/**'], rules: { 'no-bitwise': 'off' } },
    { files: ['dev/**'], env: { browser: true } },
    {
      files: ['app/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_FROM_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        ],
      },
    },
    restrictImports(['app/**'], [NATIVE_ONLY_LIBRARIES, DEV_DIRECTORY]),
    restrictImports(['app/native/**'], [DEV_DIRECTORY]),
    ...Object.entries(FORBIDDEN_DIRECTORIES).map(restrictDirectoryImports),
  ],
};
