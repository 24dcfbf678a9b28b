const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  'axios',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-iap',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera*',
];
const FRAMEWORK_LIBRARIES = ['react', 'react-*', '@react-*/*', '@reduxjs/*'];

/** Forbids files in `scope` to import dev/, tests, the given layers and the given packages. */
function restrictImports(scope, { layers, packages }) {
  const directories = ['dev', '__tests__', 'scripts', ...layers].join('|');
  const patterns = [
    {
      regex: `^(\\.\\.?/)+(${directories})(/|$)`,
      message: 'Imports run one way: components, hooks, redux, utils.',
    },
    {
      regex: '^lucide-react-native$',
      message: 'Import single icons from lucide-react-native/icons/<name>.',
    },
  ];
  if (packages.length > 0) {
    patterns.push({
      group: packages,
      message: 'This layer must not depend on this package.',
    });
  }
  return {
    files: [scope],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'AbortSignal', property: 'timeout' },
      { property: 'toSorted' },
    ].map(api => ({ ...api, message: HERMES_MESSAGE })),
  ],
};

const PHONE_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
    'TextEncoder',
  ].map(name => [name, 'readonly']),
);

module.exports = [
  { ignores: ['android/', 'ios/', 'output/', 'coverage/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // A worklet captures only what is defined above it. Styles conventionally end a file.
      'no-use-before-define': ['error', { variables: false }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    languageOptions: { globals: PHONE_GLOBALS },
    rules: hermesRules,
  },
  {
    files: ['src/utils/**'],
    rules: { 'no-use-before-define': ['error', { variables: true }] },
  },
  restrictImports('src/**', {
    layers: ['services'],
    packages: DEVICE_LIBRARIES,
  }),
  restrictImports('src/hooks/**', {
    layers: ['services', 'components'],
    packages: DEVICE_LIBRARIES,
  }),
  restrictImports('src/redux/**', {
    layers: ['services', 'components', 'hooks'],
    packages: [...DEVICE_LIBRARIES, 'react', 'react-native'],
  }),
  restrictImports('src/utils/**', {
    layers: ['services', 'components', 'hooks', 'redux'],
    packages: [...DEVICE_LIBRARIES, ...FRAMEWORK_LIBRARIES],
  }),
  restrictImports('src/services/**', {
    layers: ['components', 'hooks', 'redux'],
    packages: [],
  }),
  {
    files: ['*.config.js', 'dev/**', 'scripts/**', '__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['__tests__/**'],
    ...jest.configs['flat/recommended'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] },
      ],
    },
  },
];
