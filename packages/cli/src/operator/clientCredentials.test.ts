import { MINUTE_MS } from "@thonder/domain";
import { afterEach, expect, it, vi } from "vitest";

import { connectClient } from "./clientCredentials";

afterEach(() => {
  vi.restoreAllMocks();
});

it("signs in with a version 1 file, and renews the ID token before it expires", async () => {
  const fetchSpy = vi
    .spyOn(globalThis, "fetch")
    .mockImplementation(async () =>
      Response.json({ id_token: "id", expires_in: "3600", changedIds: [] }),
    );
  const client = await connectClient("test/fixtures/credentials.v1.json");
  for (const elapsedMinutes of [0, 54, 56]) {
    vi.spyOn(Date, "now").mockReturnValue(elapsedMinutes * MINUTE_MS);
    await client.call("publishDisruptions", {});
  }

  const [[, tokenRequest], [, functionRequest]] = fetchSpy.mock.calls;
  expect(tokenRequest.body.get("refresh_token")).toBe("test-refresh-token");
  expect(functionRequest.headers.Authorization).toBe("Bearer id");
  expect(fetchSpy.mock.calls.map(([url]) => new URL(url).host.split(".")[0])).toEqual([
    "token",
    "functions",
    "functions",
    "token",
    "functions",
  ]);
});

it("refuses another file without quoting it", async () => {
  await expect(connectClient("package.json")).rejects.toThrow(
    /^package.json is not a credentials file written by create-client$/,
  );
});
