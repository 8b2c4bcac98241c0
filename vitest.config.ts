import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { findPostgres } from './server/testing/programs.ts';

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };
const apiTests = { include: ['server/src/**/*.test.ts'], ...slow };
const mobile = (path: string): string => fileURLToPath(new URL(`mobile/${path}`, import.meta.url));

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'], ...slow } },
      { test: { name: 'embedded', ...apiTests } },
      ...(findPostgres()
        ? [{ test: { name: 'postgres', ...apiTests, globalSetup: 'server/testing/postgres-setup.ts' } }]
        : []),
      // Whole processes: the built command, killed, restarted, backed up and run side by side.
      { test: { name: 'system', include: ['server/system/**/*.test.ts'], testTimeout: 240_000, hookTimeout: 240_000 } },
      // The app's logic. Files that end in .test.tsx run under jest-expo instead.
      {
        test: { name: 'app', include: ['mobile/{src,hooks}/**/*.test.ts'], ...slow },
        resolve: { alias: { '@/': mobile('') } },
      },
    ],
  },
});
