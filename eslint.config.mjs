import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

/** Maps each directory of src/ to the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  domain: [...UI_LAYERS, 'stores', 'player', 'features', 'database', 'services'],
  services: [...UI_LAYERS, 'stores', 'player', 'features', 'database'],
  database: [...UI_LAYERS, 'stores', 'player', 'features'],
  features: [...UI_LAYERS, 'stores', 'player'],
  player: [...UI_LAYERS, 'stores'],
  stores: UI_LAYERS,
  components: ['screens', 'database'],
  hooks: ['screens', 'database'],
  screens: ['database'],
};

const COMMON_PATTERNS = [
  { regex: '(^|/)(dev|test)/|^@test/', message: 'src/ must not import dev/ or test/.' },
  { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import each icon by path.' },
];
const PHONE_PATTERN = {
  regex: '/(phone|createPhone)[A-Z]',
  message: 'Only index.js reaches the phone implementations.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...COMMON_PATTERNS, ...patterns] }] },
  };
}

function restrictLayer([layer, forbiddenLayers]) {
  const layerPattern = {
    regex: `^(@|\\.\\.(/\\.\\.)*)/(${forbiddenLayers.join('|')})/`,
    message: `src/${layer} must not import ${forbiddenLayers.join(', ')}.`,
  };
  const patterns = layer === 'services' ? [layerPattern] : [layerPattern, PHONE_PATTERN];
  return restrictImports([`src/${layer}/**`], patterns);
}

export default defineConfig(
  globalIgnores(['**/build/', '.preview-data/', 'test-results/', 'ios/Pods/', 'vendor/']),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: {
      globals: { __dirname: false, jest: false, module: false, require: false },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['src/**'], [PHONE_PATTERN]),
  Object.entries(FORBIDDEN_LAYERS).map(restrictLayer),
);
