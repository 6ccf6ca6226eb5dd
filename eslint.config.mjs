import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING_IMPORTS = ['**/test/**', '**/dev/**', '**/scripts/**'];
const PLATFORM_IMPORTS = ['**/audio/web/**', '**/audio/native/**', '**/audio/plugin/**'];

function forbidImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['build', 'dist', 'android', 'ios']),
  eslint.configs.recommended,
  typescript.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,web,dev,scripts}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['__tests__/**', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  // Imports run one way: screens, components, store, audio, constants.
  forbidImports(['src/**', 'web/**'], TOOLING_IMPORTS),
  forbidImports(['src/screens/**'], [...TOOLING_IMPORTS, ...PLATFORM_IMPORTS]),
  forbidImports(['src/components/**'], [...TOOLING_IMPORTS, ...PLATFORM_IMPORTS, '**/screens/**']),
  forbidImports(
    ['src/store/**'],
    [...TOOLING_IMPORTS, ...PLATFORM_IMPORTS, '**/screens/**', '**/components/**'],
  ),
  forbidImports(
    ['src/audio/**', 'src/constants/**'],
    [...TOOLING_IMPORTS, '**/screens/**', '**/components/**', '**/store/**'],
  ),
);
