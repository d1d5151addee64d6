// What each folder of src/ may import of ours. docs/architecture.md explains it.
const MAY_IMPORT = {
  domain: [],
  theme: [],
  translations: [],
  context: [],
  database: ['domain'],
  native: ['domain'],
  export: ['domain', 'theme'],
  services: ['domain', 'export'],
  redux: ['services', 'domain'],
  hooks: ['redux', 'context', 'domain'],
  components: ['hooks', 'context', 'theme', 'domain'],
  providers: [
    'components',
    'hooks',
    'context',
    'theme',
    'translations',
    'domain',
  ],
  screens: ['hooks', 'components', 'context', 'theme', 'domain'],
  routes: ['screens', 'hooks', 'components', 'context', 'theme'],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    from: './src',
    except: [folder, ...allowed].map(name => `./${name}`),
  })),
  {target: ['./src', './index.js'], from: ['./dev', './test', './bench']},
  {
    target: './src/components/Common',
    from: './src/hooks',
    except: ['./useBottomInset.js', './useErrorText.js', './useIsLate.js'],
    message: 'Common components never read the store.',
  },
];

const DEVICE_LIBRARIES = [
  'expo-*',
  '@dr.pogodin/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-*pdf',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-share',
  'react-native-view-shot',
];

const {MISSING_IN_HERMES} = require('./test/support/hermes');

const notInHermes = Object.entries(MISSING_IN_HERMES).flatMap(
  ([owner, names]) =>
    names.map(property => ({
      ...(!owner.endsWith('prototype') && {object: owner}),
      property,
      message: 'Hermes lacks this on one phone or both.',
    })),
);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'i18next'],
  env: {es2022: true},
  globals: {atob: 'readonly', btoa: 'readonly'},
  ignorePatterns: ['build/', 'android/', 'ios/', '!.*.js'],
  settings: {
    'import/resolver': {'babel-module': {extensions: ['.js', '.mjs', '.json']}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/named': 'error',
    'import/default': 'error',
    'import/namespace': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-extraneous-dependencies': 'error',
    // The resolver cannot read a package's "exports", which is all that these have.
    'import/no-unresolved': [
      'error',
      {ignore: ['/static$', '\\?url$', '^@?vite']},
    ],
    'no-undef': 'error',
    'no-unused-vars': [
      'error',
      {argsIgnorePattern: '^_', ignoreRestSiblings: true},
    ],
    'react/jsx-key': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['src/**', './index.js'],
      rules: {
        'import/no-restricted-paths': ['error', {zones}],
        'import/no-extraneous-dependencies': [
          'error',
          {devDependencies: false},
        ],
        'no-console': 'error',
        'no-restricted-globals': ['error', 'document', 'window', 'navigator'],
        'no-restricted-properties': ['error', ...notInHermes],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                '.*[lL]abel',
                '(sub)?title',
                'placeholder|hint|message|summary|text',
              ],
            },
            callees: {exclude: ['.*']},
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**'],
      rules: {'no-restricted-imports': ['error', {patterns: DEVICE_LIBRARIES}]},
    },
    {
      files: ['dev/**', 'bench/**', 'test/browser/**', 'test/screenshots/**'],
      env: {browser: true},
    },
    {
      files: ['./*.js', '*.mjs', 'dev/server/**', 'test/**', 'bench/**'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
