import { vi } from "vitest";

export const storedItems = new Map();

export const memoryAsyncStorage = {
  getItem: vi.fn(async (key) => storedItems.get(key) ?? null),
  setItem: vi.fn(async (key, value) => void storedItems.set(key, value)),
  removeItem: async (key) => void storedItems.delete(key),
  getAllKeys: async () => [...storedItems.keys()],
  multiGet: async (keys) => keys.map((key) => [key, storedItems.get(key) ?? null]),
};
