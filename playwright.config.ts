import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { RESULTS_DIRECTORY } from './e2e/support/directories.ts';

function findChromium(): string {
  try {
    const command = 'command -v chromium || command -v chromium-browser';
    return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
}

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  outputDir: RESULTS_DIRECTORY,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'e2e/app' },
    { name: 'console', testDir: 'e2e/console' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
    { name: 'bench', testDir: 'bench', timeout: 600_000 },
  ],
});
