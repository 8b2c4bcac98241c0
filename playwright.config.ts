import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: CHROMIUM_OPTIONS, actionTimeout: 20_000 },
});
