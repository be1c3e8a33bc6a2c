import { expect, it } from "vitest";

import fixture from "../../../../test/fixtures/firestore/ticketing.v1.json";
import { installRecordSchema } from "../installs/installRecords";
import {
  orderRecordSchema,
  quoteRecordSchema,
  referenceRecordSchema,
  ticketRecordSchema,
} from "./ticketRecords";

it.each([
  ["installs", installRecordSchema],
  ["quotes", quoteRecordSchema],
  ["orders", orderRecordSchema],
  ["tickets", ticketRecordSchema],
  ["ticketReferences", referenceRecordSchema],
])("opens a version 1 document of %s", (collection, schema) => {
  expect(schema.parse(fixture[collection])).toEqual(fixture[collection]);
});
