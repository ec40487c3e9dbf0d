import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each API test file runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{packages,dev}/*/{src,test}/**/*.test.ts',
            'apps/{server,admin}/src/**/*.test.ts',
            'e2e/hermes/*.test.ts',
          ],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'api',
          include: ['e2e/api/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 180_000,
          expect: { poll: { timeout: 60_000, interval: 100 } },
        },
      },
      {
        test: {
          name: 'faults',
          include: ['e2e/faults/**/*.test.ts'],
          testTimeout: 1_200_000,
          hookTimeout: 1_200_000,
          expect: { poll: { timeout: 120_000, interval: 200 } },
        },
      },
    ],
  },
});
