import { describe, expect, it } from "vitest";

import fixture from "../fixtures/firestore/updates.v1.json";
import { createRulesClients } from "../support/rulesEnvironment";

const { getClient, seedDocument } = await createRulesClients();

async function listAllowedOperations(client, collectionName) {
  const data = fixture[collectionName];
  await seedDocument(`${collectionName}/alice`, data);
  const document = client.collection(collectionName).doc("alice");
  const operations = {
    get: () => document.get(),
    list: () => document.parent.get(),
    update: () => document.set(data),
    delete: () => document.delete(),
    create: () => document.set(data),
    createOther: () => document.parent.add(data),
  };
  const allowedNames = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    const [result] = await Promise.allSettled([runOperation()]);
    if (result.reason?.code !== "permission-denied") allowedNames.push(name);
  }
  return allowedNames;
}

describe.each([
  ["its owner", "alice", {}, ["get", "update", "delete", "create"]],
  ["another user", "bob", {}, []],
  ["an operator", "staff", { operator: true }, []],
  ["no user", null, {}, []],
])("as %s", (_description, uid, claims, expected) => {
  it(`a subscription allows [${expected}]`, async () => {
    expect(await listAllowedOperations(getClient(uid, claims), "alertSubscriptions")).toEqual(
      expected,
    );
  });

  it.each(["disruptions", "disruptionPublications", "alertOutbox"])(
    "%s allow nothing",
    async (name) => {
      expect(await listAllowedOperations(getClient(uid, claims), name)).toEqual([]);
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
