import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING_IMPORTS = ['**/test/**', '**/dev/**', '**/scripts/**'];
const SHELL_IMPORTS = ['**/web/**', '**/native/**', '**/plugin/**'];

/** The directories of src/. Each may import only from those after it. */
const LAYERS = ['screens', 'components', 'store', 'services', 'audio', 'constants', 'utils'];

/** These scripts use the helpers in test/, which in turn use the other scripts. */
const MEASUREMENT_SCRIPTS = ['bench*', 'measure*', 'soak*'].map((name) => `**/scripts/${name}`);

function forbidImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** Only a shell's own directory, such as src/services/web, may import from a shell's directory. */
function restrictLayerImports(layer, index) {
  const patterns = [...TOOLING_IMPORTS, ...LAYERS.slice(0, index).map((name) => `**/${name}/**`)];
  return [
    forbidImports([`src/${layer}/**`], [...patterns, ...SHELL_IMPORTS]),
    forbidImports([`src/${layer}/{web,native,plugin}/**`], patterns),
  ];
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
  forbidImports(['src/**', 'web/**'], TOOLING_IMPORTS),
  forbidImports(['test/**'], MEASUREMENT_SCRIPTS),
  {
    ...forbidImports(['scripts/**'], ['**/test/**']),
    ignores: MEASUREMENT_SCRIPTS.flatMap((pattern) => [pattern, `${pattern}/**`]),
  },
  LAYERS.flatMap(restrictLayerImports),
);
