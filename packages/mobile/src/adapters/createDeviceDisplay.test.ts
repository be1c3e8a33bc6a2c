import { setImmediate } from "node:timers/promises";

import { beforeEach, expect, it, vi } from "vitest";

import { createDeviceDisplay } from "./createDeviceDisplay";

const screen = vi.hoisted(() => ({}));

vi.mock("react-native", () => ({ Platform: screen }));
vi.mock("expo-brightness", () => ({
  getBrightnessAsync: async () => screen.brightness,
  setBrightnessAsync: async (brightness) => Object.assign(screen, { brightness }),
  restoreSystemBrightnessAsync: async () => Object.assign(screen, { brightness: "system" }),
}));
vi.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async () => Object.assign(screen, { isKeptAwake: true }),
  deactivateKeepAwake: async () => Object.assign(screen, { isKeptAwake: false }),
}));

beforeEach(() => {
  Object.assign(screen, { brightness: 0.3, isKeptAwake: false });
});

it.each([
  ["ios", [true], { brightness: 1, isKeptAwake: true }],
  ["ios", [true, true, false, true, false], { brightness: 0.3, isKeptAwake: false }],
  ["android", [true, false], { brightness: "system", isKeptAwake: false }],
])("on %s, scan modes %j in quick succession end in %o", async (platform, modes, expected) => {
  screen.OS = platform;
  const display = createDeviceDisplay();
  for (const isEnabled of modes) display.setScanMode(isEnabled);
  await setImmediate();
  expect(screen).toMatchObject(expected);
});
