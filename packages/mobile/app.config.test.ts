import { execa } from "execa";
import { compileModsAsync } from "expo/config-plugins.js";
import { afterEach, expect, it, vi } from "vitest";

import { createTemporaryDirectory } from "../../test/support/createTemporaryDirectory";
import createProductionConfig from "./app.config";
import staticConfig from "./app.json";

async function introspectProject(projectDirectory) {
  const { stdout } = await execa({
    cwd: projectDirectory,
    preferLocal: true,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  })`expo config --type introspect --json`;
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

afterEach(() => vi.unstubAllEnvs());

it("asks for the same few permissions in both builds, and allows cleartext only in development", async () => {
  const [release, development] = await Promise.all(
    ["packages/mobile", "dev/native"].map(introspectProject),
  );
  const permissions = release.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(permissions.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
  expect(development.manifest["uses-permission"]).toEqual(release.manifest["uses-permission"]);
  expect(Object.keys(release.infoPlist).join()).not.toMatch(/LocationAlways|UIBackgroundModes/);

  expect(release.manifest.application[0].$).not.toHaveProperty("android:usesCleartextTraffic");
  expect(release.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(development.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

it("stops a native build and names the variables that its platform lacks", async () => {
  vi.stubEnv("FIREBASE_PROJECT_ID", "demo-release");
  vi.stubEnv("FIREBASE_API_KEY", "");
  vi.stubEnv("GOOGLE_MAPS_ANDROID_API_KEY", "");
  const config = createProductionConfig({ config: staticConfig.expo });
  await expect(
    compileModsAsync(config, { projectRoot: createTemporaryDirectory(), platforms: ["android"] }),
  ).rejects.toThrow("The android build needs FIREBASE_API_KEY, GOOGLE_MAPS_ANDROID_API_KEY.");
});
