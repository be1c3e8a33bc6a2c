import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { execa } from "execa";
import { AndroidConfig, compileModsAsync } from "expo/config-plugins.js";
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
  return { ...ios, manifest: android.manifest.manifest };
}

/** Reads the manifests in npm packages. Those of Maven artifacts are not available offline. */
async function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  const manifestFiles = await Promise.all(
    Object.keys(packages)
      .map((directory) => join(directory, "android/src/main/AndroidManifest.xml"))
      .filter((path) => existsSync(path))
      .map((path) => AndroidConfig.Manifest.readAndroidManifestAsync(path)),
  );
  return manifestFiles.map(({ manifest }) => manifest);
}

/** Returns the permissions that remain when Gradle merges `manifests`. */
function listMergedPermissions(manifests) {
  const permissions = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const names = new Set(permissions.map(({ $ }) => $["android:name"]));
  for (const { $ } of permissions)
    if ($["tools:node"] === "remove") names.delete($["android:name"]);
  return [...names].map((name) => name.replace("android.permission.", "")).sort();
}

/** What firebase-messaging and androidx.work declare beyond the npm packages. */
const MAVEN_MANIFEST = {
  "uses-permission": [
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.WAKE_LOCK",
    "com.google.android.c2dm.permission.RECEIVE",
  ].map((name) => ({ $: { "android:name": name } })),
};

const [release, development] = await Promise.all(
  ["packages/mobile", "dev/native"].map(introspectProject),
);

afterEach(() => vi.unstubAllEnvs());

it("keeps only the Android permissions that the app uses, in both builds", async () => {
  const libraryManifests = [...(await readLibraryManifests()), MAVEN_MANIFEST];
  expect(listMergedPermissions([release.manifest, ...libraryManifests])).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
  expect(development.manifest["uses-permission"]).toEqual(release.manifest["uses-permission"]);
});

it("gives iOS two purpose texts, no entitlement and no background mode", () => {
  // A build phase of the dev launcher deletes its own text from every non-Debug build.
  const purposeKeys = Object.keys(release.infoPlist).filter(
    (key) =>
      key.endsWith("UsageDescription") && !release.infoPlist[key].includes("Expo Dev Launcher"),
  );
  expect(purposeKeys.sort()).toEqual([
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
  ]);
  expect(release.infoPlist).not.toHaveProperty("UIBackgroundModes");
  expect([release.entitlements, development.entitlements]).toEqual([{}, {}]);
});

it("allows cleartext only in development", () => {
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
