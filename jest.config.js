/** Packages that ship only ES modules or uncompiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?(@)?react-native',
  '(@)?expo',
  'standard-navigation',
  'lucide-react-native',
  'kysely',
  'd3-',
];

module.exports = {
  testTimeout: 180_000,
  // TanStack Query's cache eviction timers would keep the process alive for five minutes.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
