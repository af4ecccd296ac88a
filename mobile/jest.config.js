/** Packages with Flow types, worklets or values that Expo's preset fills in. */
const NEEDS_BABEL = ['react-native', '@react-native', 'expo', '@expo'];

/** Packages of plain modules. SWC compiles these and our own code far faster. */
const NEEDS_SWC = [
  '@notifee/react-native/jest-mock',
  '@react-navigation',
  'react-native-reanimated',
  'react-native-worklets',
  'standard-navigation',
  'uuid',
];

/** The parts of those packages that Node runs as they are. */
const PRECOMPILED = [
  '/lib/commonjs/.*\\.js$',
  '/Renderer/implementations/',
  '/react-native-gifted-charts/',
  '/expo/virtual/streams',
];

/** React Native's Flow, less the mocks and views that Babel's plugins rewrite. */
const PLAIN_FLOW =
  '/node_modules/@?react-native/(?!jest-preset|.*NativeComponent).*\\.js$';

const FLOW = { syntax: 'flow', all: true, enums: true, components: true };

const swc = (parser = { syntax: 'ecmascript' }) => [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser: { ...parser, jsx: true },
      transform: {
        // A class field that only declares a type must not be set.
        useDefineForClassFields: parser !== FLOW,
        react: { runtime: 'automatic', development: true },
      },
    },
  },
];

const babel = (platform) => [
  'babel-jest',
  {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  },
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // React Native's mocks record their calls, and so hold every tree drawn. A
  // worker that grows that large takes longer to exit than Jest waits for.
  clearMocks: true,
  setupFiles: ['<rootDir>/test/support/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.js'],
  transform: {
    '^(?!.*/node_modules/).*\\.jsx?$': swc(),
    [`/node_modules/(${NEEDS_SWC.join('|')}).*\\.js$`]: swc(),
    [PLAIN_FLOW]: swc(FLOW),
    '\\.[jt]sx?$': babel(platform),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...NEEDS_BABEL, ...NEEDS_SWC].join('|')})`,
    ...PRECOMPILED,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  testTimeout: 60_000,
};
