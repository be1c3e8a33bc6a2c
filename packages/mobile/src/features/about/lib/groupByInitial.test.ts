import { expect, it } from "vitest";

import { groupByInitial } from "./groupByInitial";
import { LIBRARIES } from "./libraries";

it("puts every installed library in one alphabetical group, a scoped one under its scope", () => {
  const groups = groupByInitial(LIBRARIES);
  const initials = groups.map(({ initial }) => initial);
  expect(initials).toEqual([...new Set(initials)].sort());
  expect(groups.flatMap(({ libraries }) => libraries)).toEqual(LIBRARIES);
  expect(groups[initials.indexOf("S")].libraries.map(({ name }) => name)).toContain(
    "@shopify/flash-list",
  );
});
