import { defineConfig } from '@playwright/test';

export const DEV_PORT = 8097;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  outputDir: '.cache/test-results',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: { command: `npm run dev -- --port ${DEV_PORT}`, port: DEV_PORT },
  projects: [
    { name: 'app', testIgnore: 'realSeasons.spec.ts' },
    { name: 'real-seasons', testMatch: 'realSeasons.spec.ts' },
  ],
});
