import reactNativeConfig from '@react-native/eslint-config/flat';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

export default [
  {
    ignores: [
      '.state/',
      'android/',
      'build/',
      'ios/',
      'playwright-report/',
      'server/',
      'src/data/api/generated/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/no-non-null-assertion': 'error'},
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colours in src/theme.',
        },
        {
          selector: 'JSXText[value=/[a-z]/i]',
          message: 'Define user-facing text in src/i18n.',
        },
      ],
    },
  },
];
