// Packages that ship untranspiled source or ES modules only.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['src', 'test', 'dev', 'scripts'].map(name => `<rootDir>/${name}`),
    resolver: '<rootDir>/test/resolver.js',
    moduleNameMapper: {'^test/(.*)$': '<rootDir>/test/$1'},
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      'node_modules/react-native-reanimated/plugin/',
      'node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
