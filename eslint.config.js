const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Directories of src/, top first. A directory may import from its own row and the rows below. */
const LAYERS = [
  ['app'],
  ['shell'],
  ['map', 'place-detail', 'profile', 'moderation', 'saved-areas'],
  ['nearby'],
  [
    'place-form',
    'reviews',
    'media',
    'favourites',
    'statistics',
    'weather',
    'tides',
    'guides',
    'community',
  ],
  ['places'],
  ['reports'],
  ['auth'],
  ['sync'],
  ['chart'],
  ['api'],
  ['map-page'],
  ['ui', 'settings', 'notice', 'credits', 'geo', 'i18n', 'storage', 'platform'],
];

const RELATIVE_IMPORT = {
  regex: '^\\.',
  message: 'Import with @/. It resolves only to src/ and assets/, which keeps dev/ out of the app.',
};

function createLayerConfig(directories, layerIndex) {
  const higherModules = ['App', 'BackgroundTasks', ...LAYERS.slice(0, layerIndex).flat()];
  const upwardImport = {
    regex: `^@/(${higherModules.join('|')})(/|$)`,
    message: 'Imports run down the LAYERS list in eslint.config.js.',
  };
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [RELATIVE_IMPORT, upwardImport] }] },
  };
}

const MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const USE_ADAPTER = 'src/ does not detect its environment. Declare an adapter in src/platform.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.*',
    '.cache/',
    'server/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    // tsc reports these errors, and the rules parse every imported package to find them.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: [RELATIVE_IMPORT] }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: USE_ADAPTER }],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: `Hermes does not implement Intl.${property}.`,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          "BinaryExpression[left.property.name='OS'][right.value='web']",
          "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          "UnaryExpression[operator='typeof'][argument.name=/^(window|document)$/]",
          'MemberExpression[property.name=/^(NODE_ENV|EXPO_OS)$/]',
        ].map((selector) => ({ selector, message: USE_ADAPTER })),
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    // Playwright names its fixture callback `use`, which this rule takes for React's.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
