const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages published as untranspiled ES modules, in addition to those that jest-expo lists. */
const UNTRANSPILED_PACKAGES = ['standard-navigation', 'sonner-native', 'uuid'];

function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  const presets = ['expo/internal/babel-preset'];
  // Metro compiles `import()` itself, so the preset leaves it in place.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  return { '\\.[jt]sx?$': ['babel-jest', { presets, plugins, caller }] };
}

function createDeviceProject(platform) {
  const [packagePattern, ...otherPatterns] = iosPreset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/device/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/device/support/setup.ts'],
    transform: createBabelTransform(platform),
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,contracts}/**/*.test.ts'],
      transform: createBabelTransform('ios'),
    },
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
