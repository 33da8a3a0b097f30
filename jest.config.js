const expoPreset = require('jest-expo/jest-preset');

// A zone with daylight saving, so that date tests give the same result on every machine.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = ['nanoid', 'nanoevents', 'culori'];
const [dependencyPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '/dist/'],
  transformIgnorePatterns: [
    dependencyPattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
  // Jest resolves globals through a proxy, which makes Math calls in DSP loops many times slower.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 60_000,
};
