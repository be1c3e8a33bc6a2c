import { once } from "node:events";
import { createServer } from "node:net";

import { afterEach, expect, it, vi } from "vitest";

import { checkPortsAreFree, checkPrograms } from "./checkPrerequisites";

afterEach(() => vi.unstubAllEnvs());

it("names a missing program", async () => {
  vi.stubEnv("PATH", import.meta.dirname);
  await expect(checkPrograms()).rejects.toThrow("Java was not found on PATH");
});

it("names a busy port, and accepts it once it is free", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await expect(checkPortsAreFree("127.0.0.1", { auth: port })).rejects.toThrow(
    `Port ${port} (auth) is in use`,
  );
  await once(server.close(), "close");
  await expect(checkPortsAreFree("127.0.0.1", { auth: port })).resolves.toBeUndefined();
});
