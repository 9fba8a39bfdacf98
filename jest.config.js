// A zone far from Lagos exposes any date that is shifted by the phone's time zone.
process.env.TZ = 'America/Chicago';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'victory-(?!vendor)',
  'standard-navigation',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    transform: { '\\.jsx$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // Jest's default leaves one core idle, which on a two-core machine doubles the run time.
  maxWorkers: '100%',
  projects: [
    createPhoneProject('android'),
    createPhoneProject('ios'),
    { displayName: 'scripts', testMatch: ['<rootDir>/scripts/**/*.test.js'] },
  ],
};
