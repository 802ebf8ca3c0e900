const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const modulePathIgnorePatterns = ['<rootDir>/.cache'];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx,jsx}'],
  setupFiles: ['<rootDir>/test/phone/setup.js'],
  // Metro takes the sheet's source. Its CommonJS build would put all of React Native in a worklet.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src', ...alias },
  modulePathIgnorePatterns,
  transform: {
    '\\.css$': '<rootDir>/test/support/phone/cssTransformer.js',
    // Our source goes through the React Compiler, as it does in a build.
    '^(?!.*node_modules).*/src/.*\\.tsx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
        plugins: [require.resolve('./test/support/phone/importAsRequire.js')],
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@shopify|nativewind|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      moduleNameMapper: alias,
      modulePathIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
