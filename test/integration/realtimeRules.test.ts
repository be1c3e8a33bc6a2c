import { expect, it } from "vitest";

import { createRulesClients } from "../support/rulesEnvironment";

const { getClient, seedDocument } = await createRulesClients();

it.each([
  ["no user", null, {}],
  ["a traveller", "alice", {}],
  ["an operator", "feed-relay", { operator: true }],
])("denies %s every operation on live data", async (_description, uid, claims) => {
  await seedDocument("realtimeSnapshots/sample:tripUpdates", { timestampMs: 1 });
  const collection = getClient(uid, claims).collection("realtimeSnapshots");
  const document = collection.doc("sample:tripUpdates");
  const results = await Promise.allSettled([
    collection.get(),
    document.get(),
    collection.doc("sample:vehiclePositions").set({ timestampMs: 2 }),
    document.update({ timestampMs: 2 }),
    document.delete(),
  ]);
  expect(results).toMatchObject(Array(5).fill({ reason: { code: "permission-denied" } }));
});
