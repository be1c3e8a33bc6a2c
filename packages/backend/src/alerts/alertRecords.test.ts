import { expect, it } from "vitest";

import fixture from "../../../../test/fixtures/firestore/updates.v1.json";
import { disruptionRecordSchema, publicationStateSchema } from "../disruptions/disruptionRecords";
import { outboxEntrySchema, subscriptionRecordSchema } from "./alertRecords";

it.each([
  ["disruptions", disruptionRecordSchema],
  ["disruptionPublications", publicationStateSchema],
  ["alertSubscriptions", subscriptionRecordSchema],
  ["alertOutbox", outboxEntrySchema],
])("opens a version 1 document of %s", (collection, schema) => {
  expect(schema.parse(fixture[collection])).toEqual(fixture[collection]);
});
