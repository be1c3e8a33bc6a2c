import { describe, expect, it } from "vitest";

import { createRulesClients } from "../support/rulesEnvironment";

const { getClient, seedDocument } = await createRulesClients();

async function listAllowedOperations(client, collectionName) {
  await seedDocument(`${collectionName}/install-a`, { installId: "install-a", status: "pending" });
  const collection = client.collection(collectionName);
  const operations = {
    get: collection.doc("install-a").get(),
    listOwn: collection.where("installId", "==", "install-a").get(),
    listAll: collection.get(),
    create: collection.add({ installId: "install-a", status: "active" }),
    update: collection.doc("install-a").update({ status: "active" }),
    delete: collection.doc("install-a").delete(),
  };
  const results = await Promise.allSettled(Object.values(operations));
  return Object.keys(operations).filter(
    (_name, index) => results[index].reason?.code !== "permission-denied",
  );
}

describe.each([
  ["its owner", "alice", { installId: "install-a" }, ["get", "listOwn"]],
  ["another install", "bob", { installId: "install-b" }, []],
  ["a user whose uid equals the install ID", "install-a", {}, []],
  ["a client with both roles", "machine", { operator: true, ticketMachine: true }, []],
  ["no user", null, {}, []],
])("as %s", (_description, uid, claims, ticketOperations) => {
  it(`a ticket allows [${ticketOperations}]`, async () => {
    expect(await listAllowedOperations(getClient(uid, claims), "tickets")).toEqual(
      ticketOperations,
    );
  });

  it.each(["installs", "quotes", "orders", "ticketReferences"])(
    "%s allow nothing",
    async (name) => {
      expect(await listAllowedOperations(getClient(uid, claims), name)).toEqual([]);
    },
  );
});
