import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

/** These tests mock the app's native modules, so each file needs its own module registry. */
const MOBILE_TEST_PATTERNS = [
  "packages/mobile/**/*.test.ts",
  "test/tickets/purchaseRecovery.test.ts",
];

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("packages/mobile/src", import.meta.url)) } },
  test: {
    setupFiles: ["test/support/seedProperties.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["{packages,dev,bench,data,test}/**/*.test.ts"],
          exclude: ["**/node_modules/**", "test/{integration,bundle}/**", ...MOBILE_TEST_PATTERNS],
          // These tests mock no module, so each worker loads the packages once.
          isolate: false,
        },
      },
      { extends: true, test: { name: "mobile", include: MOBILE_TEST_PATTERNS } },
      {
        extends: true,
        test: {
          name: "integration",
          include: ["test/integration/**/*.test.ts"],
          globalSetup: "test/support/integrationSetup.ts",
          // Test files share the emulators and their clock.
          fileParallelism: false,
        },
      },
      { extends: true, test: { name: "bundle", include: ["test/bundle/*.test.ts"] } },
    ],
  },
});
