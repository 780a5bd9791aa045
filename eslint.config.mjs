import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** The app's layers, highest first. A layer may import only from itself and those after it. */
const LAYERS = [
  'routes',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'database',
  'platform',
  'models',
];

const DEV_IMPORTS = {
  regex: '^@wakaba/dev|(^|/)(dev|testing)/',
  message: 'Only tests, e2e/ and benchmarks/ may import dev/ or test support code.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const layerConfigs = LAYERS.slice(1).map((layer, index) =>
  restrictImports([`apps/mobile/src/${layer}/**`], {
    regex: `^(\\.\\./)+(${LAYERS.slice(0, index + 1).join('|')})/`,
    message: `${layer}/ may not import from a higher layer. See docs/architecture.md.`,
  }),
);

const HERMES_MESSAGE = 'Hermes does not implement this.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{ios,android}/', 'dev/.data/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{apps/mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['{apps,packages,data}/**/*.{ts,tsx}']),
  layerConfigs,
  {
    // Node and Chromium have these, so tests would not notice. `lib` excludes the ES2023+ ones.
    files: ['{apps/mobile/src,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'document', 'window', 'localStorage'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'localeCompare', message: 'Slow on Hermes. Compare stored sort keys.' },
      ],
    },
  },
);
