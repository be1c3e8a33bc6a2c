import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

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
          exclude: ["**/node_modules/**", "test/{integration,bundle}/**", "packages/mobile/**"],
          // These tests mock no module, so each worker loads the packages once.
          isolate: false,
        },
      },
      { extends: true, test: { name: "mobile", include: ["packages/mobile/**/*.test.ts"] } },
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
