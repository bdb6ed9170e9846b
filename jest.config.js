const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'unicode-segmenter',
];

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/*.test.tsx', `<rootDir>/test/app/${platform}/*.test.tsx`],
    setupFilesAfterEnv: ['<rootDir>/test/support/mock-native-modules.ts'],
    // The icon package ships .mjs files, which the preset does not transform.
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: 'unit', testMatch: ['<rootDir>/src/**/*.test.ts'], moduleNameMapper },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
  ],
};
