import { expect, it } from "vitest";

import { joinLines, readTestFeed } from "../../../../test/datasets/testFeed";

it.each([
  ["Larne - Glynn          TUAO162B", "Larne - Glynn"],
  ["Bangor - Stormont   TUAO006", "Bangor - Stormont"],
  ["Lisburn - Belfast via M1", "Lisburn - Belfast via M1"],
  ["Lisburn - Belfast via  A1", "Lisburn - Belfast via A1"],
  ["Belfast -      OMAGH", "Belfast - OMAGH"],
])("reads the route_long_name %j as %j", async (text, expected) => {
  const { network } = await readTestFeed({
    "routes.txt": joinLines("route_id,route_long_name,route_type", `r1,${text},3`),
  });
  expect(network.routes[0].longName).toBe(expected);
});
