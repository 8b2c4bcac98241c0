const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@?expo|@shopify|@gorhom|@notifee|lucide|standard-navigation|uuid|axios))',
    ],
  };
};

// The whole app leaves timers running, as it does on a phone.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000, forceExit: true };
