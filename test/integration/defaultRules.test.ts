import { describe, expect, it } from "vitest";

import { createRulesClients } from "../support/rulesEnvironment";

const { getClient, seedDocument } = await createRulesClients();

describe.each([
  ["the user that the document names", "alice"],
  ["another user", "bob"],
  ["no user", null],
])("a collection without a rule, as %s", (_description, uid) => {
  it.each(["users", "roles", "dev"])("denies every operation on %s", async (collection) => {
    await seedDocument(`${collection}/alice`, { uid: "alice" });
    const reference = getClient(uid).collection(collection);
    const results = await Promise.allSettled([
      reference.get(),
      reference.doc("alice").get(),
      reference.add({ uid }),
      reference.doc("alice").update({ operator: true }),
      reference.doc("alice").delete(),
    ]);
    expect(results.map(({ reason }) => reason?.code)).toEqual(Array(5).fill("permission-denied"));
  });
});
