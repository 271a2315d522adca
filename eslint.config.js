const { defineConfig } = require('eslint/config')
const expo = require('eslint-config-expo/flat')

const tests = ['**/*.test.*', 'tests/**']

module.exports = defineConfig([
  { ignores: ['dist', 'build', '.expo', 'android', 'ios'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    // The two cores run unchanged on the phones, in the browser and in Node.
    files: ['src/analysis/**', 'src/assistant/**'],
    ignores: tests,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'Buffer', 'process', 'window', 'document'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|node:|zustand)|^(\\.\\./)+(api|storage|stores|screens|components)/',
              message: 'The cores import nothing from React, React Native, Expo, Node or the layers above them.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/screens/**', 'src/navigation/**', 'src/components/**'],
    ignores: ['src/components/ui/Type.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Text'], message: 'Use Type, which applies the text scale.' },
            { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmDialog: Alert is mute on the web.' },
          ],
        },
      ],
    },
  },
])
