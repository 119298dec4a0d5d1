/** Packages that ship only ES modules or untranspiled source. */
const TO_TRANSFORM = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'fractional-indexing',
  'saxen',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${TO_TRANSFORM.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];
const QUIET_LOG = '<rootDir>/test/support/quietLog.ts';

function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    // Jest ignores the `react-native` field, through which Metro finds this source and its worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [QUIET_LOG, '<rootDir>/test/support/setUpPhone.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns,
  };
}

// A *.test.ts file runs in plain Node. A *.test.tsx file runs once as iOS and once as Android.
module.exports = {
  testTimeout: 120_000,
  // A worker grows with each copy of React Native that it loads, until it is too slow to exit.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      setupFilesAfterEnv: [QUIET_LOG],
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
