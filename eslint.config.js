const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** A feature imports only the features of earlier layers, and only through their index.ts. */
const FEATURE_LAYERS = [
  ['auth', 'map', 'places'],
  [
    'activities',
    'bookmarks',
    'devices',
    'hazards',
    'live-share',
    'offline',
    'reviews',
    'user-maps',
    'watches',
  ],
  ['home', 'place-details', 'recording', 'saved', 'search', 'settings'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const featureZones = FEATURE_LAYERS.flatMap((features, layerIndex) =>
  features.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [
      feature,
      ...FEATURE_LAYERS.slice(0, layerIndex)
        .flat()
        .map((name) => `${name}/index.ts`),
    ],
    message: 'A feature imports only the index.ts of a feature in an earlier layer.',
  })),
);

module.exports = defineConfig([
  globalIgnores([
    '.local',
    '**/.expo',
    '**/.venv',
    '**/generated',
    '**/*.generated.ts',
    'server/tiles/assets',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/internal-regex': '^@(assets|test)?/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and the rules would parse every imported package.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.mts'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
    rules: { 'no-undef': 'off', 'no-unused-vars': 'off', 'import/named': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name='View'] > JSXExpressionContainer > Literal",
          message: 'React Native renders a string only inside Text.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e', 'benchmarks'] },
            { target: ['src/shared', 'src/platform'], from: 'src/features' },
            {
              target: ['src/shared', 'src/features', 'src/navigation', 'src/startup'],
              from: 'src/platform',
            },
            {
              target: ['src/shared', 'src/platform', 'src/features'],
              from: ['src/navigation', 'src/startup'],
            },
            ...featureZones,
          ],
        },
      ],
    },
  },
]);
