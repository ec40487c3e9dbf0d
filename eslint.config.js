import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'e2e/**', '**/test/**'];
const DEV_IMPORTS = { group: ['@tramo/dev-*', '**/dev/**'], message: 'Product code must not import dev/.' };
const APP_IMPORTS = {
  group: ['@tramo/mobile', '@tramo/server', '@tramo/admin', '**/apps/**'],
  message: 'packages/ must not import apps/.',
};
const SERVER_ONLY_IMPORTS = {
  group: ['zod', '@tramo/domain/schemas', '@stellar/stellar-sdk'],
  allowTypeImports: true,
  message: 'The phone bundle contains neither zod nor the Stellar SDK; import types only.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/target', '.data', 'test-results', 'dev/network/host/pkg']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['{apps/mobile,apps/admin,dev/mobile}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{apps,dev}/mobile/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/**'], rules: restrictImports(DEV_IMPORTS) },
  {
    files: ['apps/mobile/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, SERVER_ONLY_IMPORTS),
  },
  { files: ['packages/**'], rules: restrictImports(DEV_IMPORTS, APP_IMPORTS) },
);
