const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx,jsx}'],
  setupFiles: ['<rootDir>/test/phone/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/phone/emptyModule.js', ...alias },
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
    },
    phone('ios'),
    phone('android'),
  ],
};
