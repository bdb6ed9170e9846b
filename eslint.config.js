const fs = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Ordered from top to bottom. A layer may import only the layers after it. */
const LAYERS = ['app', 'pages', 'features', 'shared'];

function listSlices(layer) {
  return fs.readdirSync(path.join(__dirname, 'src', layer)).map((name) => `./src/${layer}/${name}`);
}

const slices = ['pages', 'features', 'shared'].flatMap(listSlices);

const upwardZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports must follow the order ${LAYERS.join(' → ')}.`,
}));

const sidewaysZones = ['pages', 'features'].flatMap((layer) =>
  listSlices(layer).map((slice) => ({
    target: slice,
    from: `./src/${layer}`,
    except: [...new Set([`./${path.basename(slice)}`, './score'])],
    message: 'A slice must not import a sibling slice other than features/score.',
  })),
);

const publicApiZones = slices.map((slice) => ({
  target: ['./index.tsx', './dev', './src/app', ...slices.filter((otherSlice) => otherSlice !== slice)],
  from: slice,
  except: ['./index.ts'],
  message: 'Import a slice through its index.ts.',
}));

function restrictImports(forbiddenDirectories) {
  const toolingZone = {
    target: ['./index.tsx', './src'],
    from: forbiddenDirectories,
    message: 'Release code must not import development tooling.',
  };
  const zones = [...upwardZones, ...sidewaysZones, ...publicApiZones, toolingZone];
  return { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } } },
    rules: { ...restrictImports(['./dev', './test', './bench', './scripts']), 'no-nested-ternary': 'error' },
  },
  { files: ['src/**/*.test.ts'], rules: restrictImports(['./dev', './bench', './scripts']) },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/features/score/**'],
    rules: {
      'no-restricted-globals': ['error', 'Date', 'Intl'],
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@/shared/i18n', '@/shared/services', '@/shared/ui'] },
      ],
    },
  },
  {
    files: ['src/app/**/*.test.*', 'src/*.*', `src/!(${LAYERS.join('|')})/**`],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'src holds only the four layers, and src/app holds only routes.' },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
