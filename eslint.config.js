const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const APP = [
  'app',
  'components',
  'hooks',
  'redux',
  'domain',
  'analysis',
  'db',
  'storage',
  'pdf',
  'i18n',
  'theme',
  'utils',
];
const SCREENS = ['app', 'components', 'hooks'];
const SERVICES = ['analysis', 'db', 'storage', 'pdf'];
const TESTS = ['**/*.test.{ts,tsx}'];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection', 'WebTransport'];
const NETWORK_MEMBERS = [
  ...NETWORK,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'openURL',
];
const OFFLINE = 'Nothing leaves the phone.';

const filesIn = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

// Data goes one way: screens, then thunks, then services. Types may be imported from anywhere.
const mayNotImport = (folders, banned) => ({
  files: filesIn(folders),
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@/|(\\.\\./)+)(${[...banned, 'testing', 'e2e', 'tools'].join('|')})(/|$)`,
            allowTypeImports: true,
            message: 'See the direction of imports in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['dist', 'public', 'android', 'ios', '.expo', '.cache', '**/.venv', 'expo-env.d.ts'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'plugins/**/*.js', 'testing/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  // Playwright names a fixture's callback `use`.
  { files: ['e2e/**', 'tools/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: filesIn(APP),
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', ...NETWORK.map((name) => ({ name, message: OFFLINE }))],
      'no-restricted-properties': [
        'error',
        ...NETWORK_MEMBERS.map((property) => ({ property, message: OFFLINE })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: OFFLINE },
        {
          name: 'expo-file-system/legacy',
          allowImportNames: ['deleteAsync', 'getInfoAsync', 'readDirectoryAsync'],
          message: OFFLINE,
        },
        {
          name: 'react-native',
          importNames: ['Alert', 'Platform'],
          message: 'Use utils/prompts, or a platform twin.',
        },
      ],
    },
  },
  // This reads only the blob: and data: URLs of picked photos.
  { files: ['storage/imageCodec.web.ts'], rules: { 'no-restricted-globals': 'off' } },
  mayNotImport(
    ['domain'],
    APP.filter((folder) => folder !== 'domain'),
  ),
  mayNotImport(['i18n', 'theme', 'utils'], [...SCREENS, 'redux', ...SERVICES]),
  mayNotImport(SERVICES, [...SCREENS, 'redux']),
  mayNotImport(['redux'], SCREENS),
  mayNotImport(['app', 'components'], SERVICES),
  mayNotImport(['hooks'], ['app', 'components', 'analysis', 'db', 'pdf']),
]);
