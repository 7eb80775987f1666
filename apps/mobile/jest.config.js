const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'd3-',
  'internmap',
  'immer',
  'react-redux',
  '@reduxjs',
  'marked',
  'github-slugger',
  'eventsource-parser',
  '@jsamr',
  '@shopify/flash-list',
];

function createProject(platform, options) {
  const babelOptions = {
    configFile: require.resolve('./test/babel.config.js'),
    // The engine selects the transforms of the phone's bundle, which are fewer than the default ones.
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    ...options,
  };
}

module.exports = {
  // With an empty cache, the first test of a screen also waits for Babel to transform it.
  testTimeout: 300_000,
  projects: [
    createProject('ios', {
      testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
      // An icon's SVG is slow to render and has no behavior. The Android routes render the real ones.
      moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/EmptyIcon.ts' },
    }),
    // Only the routes and the Expo adapters behave differently by platform.
    createProject('android', { testMatch: ['<rootDir>/src/**/{routes,*.expo}.test.{ts,tsx}'] }),
  ],
};
