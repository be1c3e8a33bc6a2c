import { expect, it } from "vitest";

import { typedReferenceSchema } from "./ticketReference";

it.each([
  ["7k2m 9qxd", "7K2M9QXD"],
  [" OIL0-1abc ", "01101ABC"],
  ["7K2M9QX", undefined],
  ["7K2M9QXU", undefined],
  ["7K2M/9QX", undefined],
])("reads the typed reference %j as %j", (text, expected) => {
  expect(typedReferenceSchema.safeParse(text).data).toBe(expected);
});
