import fc from "fast-check";
import { expect, it } from "vitest";

import { buildEndpointRequest } from "./buildEndpointRequest";

it("keeps any text inside its query parameter", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: "binary" }), fc.constant("\ud83d")),
      (q) => {
        const { path } = buildEndpointRequest("places", { q, lat: undefined });
        expect([...new URL(path, "http://localhost").searchParams]).toEqual([
          ["q", q.toWellFormed()],
        ]);
      },
    ),
  );
});

it("puts a path field in the path", () => {
  expect(buildEndpointRequest("ticket", { id: "a/b", installId: "c" }).path).toBe(
    "ticket/a%2Fb?installId=c",
  );
});

it("sends a binary field as the body", () => {
  const message = Uint8Array.of(1);
  expect(buildEndpointRequest("publishRealtimeFeed", { sourceId: "ni", message })).toMatchObject({
    path: "publishRealtimeFeed?sourceId=ni",
    body: message,
  });
});
