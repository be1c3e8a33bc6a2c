import { describe, expect, it } from "vitest";

import fixture from "../fixtures/firestore.v1.json";
import { createRulesClients } from "../support/rulesEnvironment";

const COLLECTIONS = [...Object.keys(fixture), "dev", "collectionWithoutRule"];
const OWNER_OPERATIONS = {
  tickets: ["get", "listOwn"],
  alertSubscriptions: ["get", "update", "delete", "set"],
};
const { installId } = fixture.tickets;
const { getClient, seedDocument } = await createRulesClients();

async function listAllowedOperations(client, collectionName) {
  const data = fixture[collectionName] ?? { uid: "alice", installId };
  await seedDocument(`${collectionName}/alice`, data);
  const collection = client.collection(collectionName);
  const document = collection.doc("alice");
  const operations = {
    get: () => document.get(),
    listOwn: () => collection.where("installId", "==", installId).get(),
    listAll: () => collection.get(),
    update: () => document.update(data),
    delete: () => document.delete(),
    set: () => document.set(data),
    add: () => collection.add(data),
  };
  const allowedNames = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    const [result] = await Promise.allSettled([runOperation()]);
    if (result.status === "fulfilled") allowedNames.push(name);
    else if (result.reason.code !== "permission-denied") throw result.reason;
  }
  return allowedNames;
}

describe.each([
  ["the owner", "alice", { installId }, OWNER_OPERATIONS],
  ["another user", "bob", { installId: "another-install" }, {}],
  ["a user whose uid equals the install ID", installId, {}, {}],
  ["a client with both roles", "machine", { operator: true, ticketMachine: true }, {}],
  ["no user", null, {}, {}],
])("as %s", (_description, uid, claims, operationsByCollection) => {
  const client = getClient(uid, claims);
  it.concurrent.each(COLLECTIONS.map((name) => [name, operationsByCollection[name] ?? []]))(
    "%s allows %j",
    async (name, expected) => {
      expect(await listAllowedOperations(client, name)).toEqual(expected);
    },
  );
});

const writeSubscription = (fields) =>
  getClient("alice")
    .doc("alertSubscriptions/alice")
    .set({ ...fixture.alertSubscriptions, ...fields });

it("accepts a subscription without lines or quiet hours", async () => {
  await expect(
    writeSubscription({ followedLines: [], quietStart: null, quietEnd: null }),
  ).resolves.toBeUndefined();
});

it.each([
  ["an extra field", { operator: true }],
  ["another format version", { formatVersion: 2 }],
  ["push off", { pushEnabled: false }],
  ["no token", { pushToken: null }],
  ["too many lines", { followedLines: Array(101).fill("MET:8A") }],
  ["an oversized line id", { followedLines: ["x".repeat(30_000)] }],
  ["an invalid time", { quietStart: "24:00" }],
  ["one quiet time", { quietEnd: null }],
])("refuses the owner's subscription with %s", async (_description, fields) => {
  await expect(writeSubscription(fields)).rejects.toMatchObject({ code: "permission-denied" });
});
