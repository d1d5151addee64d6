const SHIPPED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'country-to-currency',
  'immer',
  'react-redux',
  'standard-navigation',
];

const shared = {
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/support/likeHermes.js'],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/test/{domain,export,services}/*.test.js'],
    },
    {
      ...shared,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      setupFiles: ['<rootDir>/test/support/phoneSetup.js'],
      testMatch: ['<rootDir>/test/{native,screens}/*.test.js'],
    },
  ],
};
