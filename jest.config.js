const esModulePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'lucide-react-native',
  'nanoid',
  'p-limit',
  'plist',
  'standard-navigation',
  'yocto-queue',
];

const sharedOptions = {
  // Otherwise each use of Math goes through the sandbox's proxy, which slows audio tests sevenfold.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [`node_modules/(?!(${esModulePackages.join('|')})/)`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.js'],
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/{bench,dev,tools,test/integration}/**/*.test.ts'],
    },
  ],
};
