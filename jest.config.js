const transform = { '\\.jsx?$': 'babel-jest' };

// These packages publish ES modules or Flow syntax, which Jest must transform.
const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@shopify',
  '@bam.tech',
  '@dr.pogodin',
  'nitro-core',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'immer',
  'react-redux',
  '@reduxjs',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: [`<rootDir>/test/phone/{common,${platform}}/**/*.test.{js,jsx}`],
    transform,
    transformIgnorePatterns,
  };
}

export default {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
      transform,
      transformIgnorePatterns,
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
