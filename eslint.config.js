import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

// A feature may import only those before it, so there are no cycles between them.
const FEATURES = [
  'auth',
  'flights',
  'documents',
  'checklists',
  'photos',
  'trips',
  'stats',
  'transfer',
  'map',
  'timeline',
  'account',
  'shell',
  'app',
];
const KIT = ['api', 'components', 'data', 'device', 'theme'];

const inApp = (folders) => folders.map((folder) => `mobile/src/${folder}`);

const zones = [
  { target: ['core', 'mobile', 'server'], from: ['dev', 'test', 'tools'] },
  { target: 'core', from: ['mobile', 'server'] },
  { target: 'server', from: 'mobile' },
  { target: 'mobile', from: 'server' },
  { target: inApp(KIT), from: inApp(FEATURES) },
  ...FEATURES.slice(0, -1).map((feature, index) => ({
    target: inApp([feature]),
    from: inApp(FEATURES.slice(index + 1)),
  })),
];

const notOnHermes = [
  { property: 'toSorted' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((rule) => ({ ...rule, message: 'Hermes, which runs the phone app, lacks this.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/public', '**/expo-env.d.ts', 'test/.results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{core,mobile,server,dev,tools}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
    },
  },
  {
    files: ['{core,mobile}/src/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': [
        'error',
        ...notOnHermes,
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser. Use askToConfirm.' },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)(-|$)', message: 'Core is plain TypeScript.' }] },
      ],
    },
  },
);
