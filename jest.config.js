/** Tests that need no phone run once, in plain Node. Name one `*.pure.test.ts` to add it. */
const PURE_FOLDERS = '(domain|plugins|tools)';
const IGNORED = ['/node_modules/', '<rootDir>/(e2e|tools/bench|dist|\\.cache)/'];
const ES_MODULES = 'react-redux|@reduxjs|immer|image-dimensions';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(dist|android|ios|\\.cache|\\.venv)/'],
  testPathIgnorePatterns: IGNORED,
};

function phone(platform) {
  const { watchPlugins: _unused, testMatch: _replaced, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [packages, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    ...shared,
    displayName: platform,
    testRegex: '\\.test\\.tsx?$',
    testPathIgnorePatterns: [...IGNORED, `<rootDir>/${PURE_FOLDERS}/`, '\\.pure\\.test\\.ts$'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro takes the source, whose gestures become worklets.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    },
    transform: {
      ...preset.transform,
      '\\.tflite$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherPatterns],
    setupFiles: [...preset.setupFiles, require.resolve('react-native-gesture-handler/jestSetup')],
    setupFilesAfterEnv: ['<rootDir>/testing/setupSeed.ts', '<rootDir>/testing/setupPhone.ts'],
  };
}

const rules = {
  ...shared,
  displayName: 'rules',
  testMatch: [`<rootDir>/@${PURE_FOLDERS}/**/*.test.ts`, '**/*.pure.test.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}|expo/virtual)/)`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^(expo-crypto|expo-localization)$': '<rootDir>/testing/native/$1',
  },
  setupFilesAfterEnv: ['<rootDir>/testing/setupSeed.ts'],
};

// With a cold cache, a file's first test waits for the whole app to be transformed.
module.exports = { projects: [rules, phone('ios'), phone('android')], testTimeout: 300_000 };
