const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// In another zone, the screens add the zone's name to each time.
process.env.TZ = 'Africa/Harare';

/** Name prefixes of the packages that ship ES modules or JSX, which Jest has to transform. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@open-draft',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  '@sentry',
  'expo',
  'immer',
  'libphonenumber-js',
  'nativewind',
  'react-native',
  'react-redux',
  'rettime',
  'standard-navigation',
  'until-async',
  'yaml',
];

function createProject(preset, testMatch) {
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The packages' exports hide these entries from Jest's resolution conditions.
      '^libphonenumber-js/min/es6$': '<rootDir>/node_modules/libphonenumber-js/min/es6/index.js',
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // `npm test` runs other checks beside Jest, and each worker repeats the first compilation.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject(androidPreset, ['**/*.test.{js,jsx}']),
    // iOS repeats the tests of the code that depends on the platform and of the core screens.
    createProject(iosPreset, [
      '**/src/{components,device,navigation}/**/*.test.{js,jsx}',
      '**/src/screens/{Auth,Passes}/**/*.test.{js,jsx}',
    ]),
  ],
};
