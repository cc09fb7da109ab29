const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const noCycle = require('./tools/lint/noCycle');

// A layer may import only those after it. See docs/architecture.md.
const LAYERS = [
  ['screens'],
  ['features'],
  ['components'],
  ['hooks', 'stores'],
  ['setup.ts'],
  ['services'],
  ['computers'],
  ['standin'],
  ['lib'],
  ['wire'],
  ['models'],
  ['config', 'locales'],
];
const PORTABLE = ['services', 'computers', 'standin', 'wire', 'models'];
const folder = (name) => `./src/${name}`;

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(folder),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(folder),
  message: 'Imports run down the layers.',
}));

const barrelOfIcons = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.6 MB to the bundle.',
};

const notOnHermes = 'Hermes lacks this.';

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results', 'playwright-report'] },
  expo,
  {
    files: ['*.js', 'plugins/**', 'tools/lint/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{app,src,tools}/**/*.{ts,tsx}'],
    plugins: { local: { rules: { 'no-cycle': noCycle } } },
    rules: {
      'local/no-cycle': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImports,
            { target: PORTABLE.map(folder), from: './src/lib' },
            { target: ['./src/services', './src/computers'], from: './src/standin' },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: [barrelOfIcons] }],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'WebAssembly'].map((name) => ({ name, message: notOnHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'fromBase64', 'toBase64', 'throwIfAborted'].map(
          (property) => ({ property, message: notOnHermes }),
        ),
      ],
    },
  },
  {
    files: PORTABLE.map((name) => `src/${name}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|node:|zustand|nativewind)',
              message: 'This layer runs unchanged on the phone, in the browser and in Node.',
            },
          ],
        },
      ],
    },
  },
]);
