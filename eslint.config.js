const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['mobile/{dist,dist-native,generated,.expo,android,ios}', 'stories/{packed,sheets}', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    // tsc and the test runners already resolve every import, many times faster.
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // React Compiler silently skips a component that uses what it cannot compile yet.
  { files: ['mobile/src/**/*.{ts,tsx}'], rules: { 'react-hooks/todo': 'error' } },
  // Metro takes assets by `require`, and tests load modules by name.
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
