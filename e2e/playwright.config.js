import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testMatch: '**/*.test.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath },
    actionTimeout: 15_000,
    colorScheme: 'dark',
  },
  projects: [
    { name: 'flows', testDir: 'preview/flows' },
    { name: 'standard', testDir: 'preview/screens' },
    { name: 'small', testDir: 'preview/screens', use: { viewport: { width: 360, height: 640 } } },
  ],
});
