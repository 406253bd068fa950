import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'preview',
  testMatch: '**/*.test.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: { launchOptions: { executablePath }, actionTimeout: 15_000, colorScheme: 'dark' },
  projects: [
    { name: 'standard', use: { viewport: { width: 390, height: 844 } } },
    { name: 'small', testDir: 'preview/screens', use: { viewport: { width: 360, height: 640 } } },
  ],
});
