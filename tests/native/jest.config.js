const path = require('node:path');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// West of UTC, where a date that is read in the wrong zone falls on another day.
process.env.TZ = 'America/Denver';

const BABEL_PATTERN = '\\.[jt]sx?$';
/** These packages are written in Flow or hoist `jest.mock`. esbuild compiles the rest many times faster. */
const BABEL_PACKAGES = 'react-native|@react-native|@react-native-community/datetimepicker|jest-expo';
const ESM_PACKAGES =
  '@?(react-native|expo|react-navigation|firebase)|@shopify|@reduxjs|lucide|immer|react-redux|uuid';

function createProject({ transform, watchPlugins, ...preset }) {
  const {
    [BABEL_PATTERN]: [, babelOptions],
    ...assetTransforms
  } = transform;
  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: [__dirname],
    testMatch: ['**/*.spec.ts', `**/*.spec.${babelOptions.caller.platform}.ts`],
    transform: {
      ...assetTransforms,
      [`/node_modules/(${BABEL_PACKAGES})/.*\\.js$`]: [
        'babel-jest',
        { ...babelOptions, presets: [['babel-preset-expo', { worklets: false, reanimated: false }]] },
      ],
      '\\.(m?js|tsx?)$': [require.resolve('./support/esbuildTransformer'), babelOptions.caller],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES}|jest-expo)`],
    setupFilesAfterEnv: [require.resolve('./support/nativeModules.ts')],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(createProject),
  // Jest keeps each file's modules in memory, and gives a worker 500 ms to exit, too little to free them.
  maxWorkers: 1,
  testTimeout: 300_000,
};
