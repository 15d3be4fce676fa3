import { defineConfig } from '@playwright/test';
import {
  CONTEXT_OPTIONS,
  LAUNCH_OPTIONS,
} from './test/browser/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 15000 },
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20000,
  },
});
