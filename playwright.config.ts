import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium } from './test/e2e/support/findChromium';
import { VIEWPORTS } from './test/e2e/support/viewports';

export default defineConfig({
  testDir: 'test',
  globalSetup: './test/e2e/support/buildHarness.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker holds a server's connections, and PostgreSQL allows 100 by default.
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    locale: 'en-US',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    {
      name: 'phone',
      testMatch: '{acceptance,e2e}/*.spec.ts',
      use: { viewport: VIEWPORTS.phone },
    },
    {
      name: 'tablet',
      testMatch: 'acceptance/*.spec.ts',
      use: { viewport: VIEWPORTS.tablet },
    },
  ],
});
