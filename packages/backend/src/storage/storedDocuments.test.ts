import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { expect, it, vi } from "vitest";

import { fieldOverrides } from "../../../../firestore.indexes.json";
import fixture from "../../../../test/fixtures/firestore.v1.json";
import { updatesDataset } from "../../../../test/updates/updatesDataset";
import { outboxEntrySchema, subscriptionRecordSchema } from "../alerts/alertRecords";
import { noVendorPushSender } from "../alerts/pushSender";
import { createFunctions } from "../createFunctions";
import { disruptionRecordSchema, publicationStateSchema } from "../disruptions/disruptionRecords";
import { installRecordSchema } from "../installs/installRecords";
import { feedSnapshotSchema } from "../realtime/realtimeRecords";
import {
  orderRecordSchema,
  quoteRecordSchema,
  referenceRecordSchema,
  ticketRecordSchema,
} from "../tickets/ticketRecords";

const SCHEMA_BY_COLLECTION = {
  alertOutbox: outboxEntrySchema,
  alertSubscriptions: subscriptionRecordSchema,
  disruptionPublications: publicationStateSchema,
  disruptions: disruptionRecordSchema,
  installs: installRecordSchema,
  orders: orderRecordSchema,
  quotes: quoteRecordSchema,
  realtimeSnapshots: feedSnapshotSchema,
  ticketReferences: referenceRecordSchema,
  tickets: ticketRecordSchema,
};

it("has a fixture for each collection that the functions use", () => {
  const firebaseApp = initializeApp({ projectId: "demo-collections" }, "storedDocuments");
  const collectionSpy = vi.spyOn(getFirestore(firebaseApp), "collection");
  createFunctions({
    firebaseApp,
    dataset: updatesDataset,
    pushSender: noVendorPushSender,
    ticketSecrets: [],
  });
  expect(new Set(collectionSpy.mock.calls.flat())).toEqual(new Set(Object.keys(fixture)));
});

it.each(Object.keys(fixture))("opens a version 1 document of %s", (collection) => {
  const { deleteAt, ...record } = fixture[collection];
  record.gzippedMessage &&= Buffer.from(record.gzippedMessage, "base64");
  expect(SCHEMA_BY_COLLECTION[collection].parse({ ...record, deleteAt })).toEqual(record);
});

it("has a TTL policy for exactly the collections whose documents have deleteAt", () => {
  const ttlPaths = fieldOverrides
    .filter(({ ttl }) => ttl)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  const expected = Object.keys(fixture)
    .filter((collection) => "deleteAt" in fixture[collection])
    .map((collection) => `${collection}.deleteAt`);
  expect(ttlPaths.sort()).toEqual(expected.sort());
});

// The emulator answers any query, but production refuses one on a field without its index.
it.each([
  ["alertOutbox", ["dueAtMs", "status", "uid"]],
  ["alertSubscriptions", ["followedLines"]],
  ["disruptions", ["endsAtMs"]],
  ["orders", ["status"]],
  ["tickets", ["refundDue", "status"]],
])("keeps the indexes of %s on the queried fields %j", (collection, fields) => {
  const exemptions = fieldOverrides.filter(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collection && ["*", ...fields].includes(fieldPath),
  );
  expect(exemptions).toEqual([]);
});
