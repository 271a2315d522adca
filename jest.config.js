// Jest only mounts the app as each phone would load it. Every other test runs on node:test.
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/native'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/native/nativeModules.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  // Metro takes this library's source. In its compiled copy Babel doesn't recognize the gestures' worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?(react-native|react-navigation|expo)|standard-navigation|@shopify/flash-list|@exodus/bytes|markdown-it-cjk|get-east-asian)',
    '/node_modules/(react-native-reanimated/plugin|react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
})

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 }
