/** Packages that ship code which Node can't run as it is. */
const NEEDS_BABEL = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@notifee',
  'gifted-charts-core',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/test/support/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 60_000,
};
