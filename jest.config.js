const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'figma-squircle',
  'immer',
  'react-redux',
  'redux-remember',
];

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    modulePathIgnorePatterns: ['<rootDir>/(e2e|dist|dev/dist)/'],
    transform: {
      '/node_modules/.+\\.[jt]sx?$': ['babel-jest', { caller }],
      // The app ships with the React Compiler, which decides what renders again.
      '\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/test/phoneRuntime.ts', '<rootDir>/test/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Tests run on a fake clock. This only has to cover compiling the app with an empty cache.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
};
