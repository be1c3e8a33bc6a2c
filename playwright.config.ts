import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "./test/support/chromiumOptions";
import { TEST_APP_URL } from "./test/support/testServerAddress";

export default defineConfig({
  testDir: "test/e2e",
  // Tests share the emulators and their clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: TEST_APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: "npm run test:serve",
    url: TEST_APP_URL,
    reuseExistingServer: true,
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 45_000 },
  },
});
