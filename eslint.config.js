import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/*.test.*', '**/*.spec.*'];
const BROWSER_ONLY = ['window', 'document', 'localStorage', 'indexedDB', 'navigator', 'location'];
const ICON_BARREL = { name: 'lucide-react-native', allowTypeImports: true, message: 'Import from icons/<name>.' };

/** Imports run one way: routes, then features, then shared parts, then the domain. */
const layer = (files, forbidden, message) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [ICON_BARREL], patterns: [{ regex: forbidden, message }] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['dist', 'data', '**/.cache', '**/.expo', 'test-results', 'mobile/ios', 'mobile/android']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // The compiler checks these, and much faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'named',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['mobile/*.js', 'mobile/testing/*.js'], languageOptions: { globals: { __dirname: false, jest: false } } },
  layer(['domain/**/*.ts'], '^(#|@/|node:|react|expo)', 'The domain imports neither side.'),
  layer(['server/src/platform/**'], 'features/|#testing', 'The platform does not know the features.'),
  layer(['server/src/features/**'], '^#server/(server|commands)|#testing', 'Features build on the platform only.'),
  layer(['mobile/src/features/**'], '^@/app/|^#', 'Features do not know the routes or the server.'),
  layer(['mobile/{components,hooks,src/lib}/**'], 'features/|^@/app/|^#', 'Shared parts do not know the features.'),
  {
    files: ['mobile/{app,components,hooks,src}/**'],
    ignores: ['**/*.web.*', ...TESTS],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_ONLY] },
  },
);
