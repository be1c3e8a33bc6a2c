import fc from "fast-check";
import { beforeEach, expect, it, vi } from "vitest";
import { z } from "zod";

import { memoryAsyncStorage, storedItems } from "../../../../../test/fakes/memoryAsyncStorage";
import { dismissToast, useToastStore } from "../toastStore";
import { createPersistedStore } from "./createPersistedStore";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: memoryAsyncStorage }));

const KEY = "thonder:test";
const encodeState = (data, formatVersion = 1) => JSON.stringify({ formatVersion, data });
const readStoredState = () => JSON.parse(storedItems.get(KEY)).data;
const listQuarantinedTexts = () =>
  [...storedItems].filter(([key]) => key.startsWith("quarantine:")).map(([, text]) => text);
const appendNumber =
  (number) =>
  ({ numbers }) => ({ numbers: [...numbers, number] });

function createTestStore() {
  return createPersistedStore({
    name: "test",
    formatVersion: 1,
    schema: z.object({ numbers: z.array(z.int()), title: z.string() }),
    initialState: { numbers: [], title: "initial" },
  });
}

beforeEach(() => {
  storedItems.clear();
  vi.resetAllMocks();
  dismissToast();
});

it("applies an update made during loading on top of the stored state", async () => {
  storedItems.set(KEY, encodeState({ numbers: [1] }));
  expect(await createTestStore().update(appendNumber(2))).toBe(true);
  expect(readStoredState()).toEqual({ numbers: [1, 2], title: "initial" });
});

it("writes nothing while reads fail, and merges every update once one succeeds", async () => {
  storedItems.set(KEY, encodeState({ numbers: [1] }));
  memoryAsyncStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));
  const store = createTestStore();
  expect(await store.update(appendNumber(2))).toBe(false);
  expect(memoryAsyncStorage.setItem).not.toHaveBeenCalled();

  await store.update(appendNumber(3));
  expect(readStoredState().numbers).toEqual([1, 2, 3]);
});

it("opens every valid record, and quarantines the text when any is invalid", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(fc.integer(), fc.string())), async (numbers) => {
      const text = encodeState({ numbers, title: "stored" });
      storedItems.clear();
      storedItems.set(KEY, text);
      const store = createTestStore();
      await store.load();
      expect(store.useStore.getState()).toEqual({
        numbers: numbers.filter(Number.isInteger),
        title: "stored",
      });
      expect(listQuarantinedTexts()).toEqual(numbers.every(Number.isInteger) ? [] : [text]);
    }),
  );
});

it.each([
  ["truncated JSON", '{"formatVersion":1,"data":{"num'],
  ["a later format version", encodeState({ numbers: [1] }, 2)],
  ["a field of the wrong type", encodeState({ numbers: "1" })],
])("quarantines %s and starts from the initial state", async (_, text) => {
  storedItems.set(KEY, text);
  await createTestStore().update(appendNumber(7));
  expect(readStoredState().numbers).toEqual([7]);
  expect(listQuarantinedTexts()).toEqual([text]);
});

it("leaves invalid text in place when the disk refuses its copy", async () => {
  const text = encodeState({ numbers: [1, "x"] });
  storedItems.set(KEY, text);
  memoryAsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
  const store = createTestStore();
  await store.load();
  expect(store.useStore.getState().numbers).toEqual([1]);
  expect(storedItems.get(KEY)).toBe(text);
});

it("reports a failed write and keeps the change in memory", async () => {
  memoryAsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
  const store = createTestStore();
  expect(await store.update(appendNumber(1))).toBe(false);
  expect(store.useStore.getState().numbers).toEqual([1]);
  expect(useToastStore.getState().toast.message).toContain("Couldn't save");
});
