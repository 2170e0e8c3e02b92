import { defineConfig } from '@playwright/test';

import { APP_URL, findChromium, SERVER_URL, USES_RUNNING_APP } from './e2e/support/environment';

const SCREEN_TESTS = 'screens/*.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    hasTouch: true,
    isMobile: true,
    deviceScaleFactor: 2,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'small', testMatch: SCREEN_TESTS, use: { viewport: { width: 320, height: 568 } } },
    {
      name: 'tablet',
      testMatch: SCREEN_TESTS,
      use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
    },
  ],
  webServer: USES_RUNNING_APP
    ? []
    : [
        {
          command: 'tsx e2e/support/start-server.ts',
          url: `${SERVER_URL}/healthz`,
          timeout: 600_000,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
        },
        { command: 'tsx e2e/support/start-app.ts', url: APP_URL, timeout: 900_000 },
      ],
});
