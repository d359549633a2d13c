import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const testFiles = [
  '**/*.test.{ts,tsx}',
  '**/__tests__/**',
  'apps/mobile/test/**',
  'tests/**',
  'e2e/**',
  '*.config.ts',
];

export default defineConfig([
  globalIgnores([
    '**/{dist,generated,.expo,public}/',
    'engine/',
    'apps/mobile/{ios,android}/',
    'apps/mobile/modules/engine-host/{ios,android}/',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    // TypeScript already resolves imports, and these rules parse each imported package again.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
  },
]);
