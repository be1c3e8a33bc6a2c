import { beforeEach, expect, it, vi } from "vitest";

import { memoryAsyncStorage, storedItems } from "../../../../test/fakes/memoryAsyncStorage";
import backupFixture from "./fixtures/installBackup.v1.json";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: memoryAsyncStorage }));
vi.mock("expo-crypto", () => import("node:crypto"));

function relaunchStore() {
  vi.resetModules();
  return import("./installStore");
}

beforeEach(() => {
  storedItems.clear();
  vi.resetAllMocks();
});

it("opens the version 1 backup", async () => {
  storedItems.set("thonder:installBackup", JSON.stringify(backupFixture));
  const { getInstall } = await relaunchStore();
  expect(await getInstall()).toEqual({ ...backupFixture.data, isRegistered: false });
});

it.each(["thonder:install", "thonder:installBackup"])(
  "keeps the identity of a purchase when %s is damaged",
  async (key) => {
    const firstLaunch = await relaunchStore();
    const { identity } = await firstLaunch.getInstall();
    expect(await firstLaunch.saveInstall()).toBe(true);

    storedItems.set(key, '{"formatVer');
    const secondLaunch = await relaunchStore();
    expect(await secondLaunch.getInstall()).toMatchObject({ identity });
  },
);

it("creates no identity while the backup cannot be read", async () => {
  memoryAsyncStorage.getItem.mockImplementation(async (key) => {
    if (key === "thonder:installBackup") throw new Error("getItem failed");
    return null;
  });
  const { getInstall } = await relaunchStore();
  await expect(getInstall()).rejects.toThrow("The install store could not be read");
  expect(storedItems.size).toBe(0);
});
