const folders = (...names) => names.map(name => `./src/${name}`);
const ui = ['screens', 'navigation', 'components', 'hooks', 'theme'];
const adapters = ['device', 'networking', 'specs'];

// Imports run one way: screens → store → domain and services.
const zones = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './bench'] },
  {
    target: folders('domain'),
    from: folders(...ui, ...adapters, 'store', 'services'),
  },
  { target: folders('services'), from: folders(...ui, ...adapters, 'store') },
  { target: folders('store'), from: folders(...ui, ...adapters) },
  { target: folders(...adapters), from: folders(...ui, 'store') },
  { target: folders('networking'), from: folders('device', 'specs') },
  { target: folders(...ui), from: folders(...adapters) },
  {
    target: folders('components', 'hooks', 'theme'),
    from: folders('screens', 'navigation'),
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/build', '!/.ci', '/.ci/tools'],
  settings: {
    'import/resolver': { typescript: true },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones }],
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
      },
    ],
  },
  overrides: [
    {
      // Secrets and notifications must never reach the system log.
      files: ['src/**'],
      rules: { 'no-console': 'error' },
    },
    {
      files: ['src/domain/**', 'src/store/**', 'src/networking/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-native', 'react-native-*'] },
        ],
      },
    },
    {
      files: ['test/**', '**/__tests__/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
