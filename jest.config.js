/** The real app on one phone's code paths, compiled as Metro compiles it. */
const project = (platform) => {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  delete preset.watchPlugins;
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...preset,
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace('(.pnpm|', '(@gorhom|react-error-boundary|'),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    testMatch: ['<rootDir>/phone-tests/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro takes this library's source; its CommonJS build has worklets that capture all of React Native.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '\\.css$': '<rootDir>/phone-tests/styles.js',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/phone-tests/setup.js'],
  };
};

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 120_000 };
