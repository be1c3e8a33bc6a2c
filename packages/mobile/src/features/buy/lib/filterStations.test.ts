import { expect, it } from "vitest";

import { filterStations } from "./filterStations";

const stations = ["Belfast Grand Central", "Derry~Londonderry", "Greenisland", "Helen's Bay"].map(
  (name) => ({ id: name, name }),
);

it.each([
  ["helen’s b", ["Helen's Bay"]],
  ["LONDONDERRY", ["Derry~Londonderry"]],
  ["gr", ["Greenisland", "Belfast Grand Central"]],
])("finds %j", (query, expected) => {
  expect(filterStations(stations, query).map(({ name }) => name)).toEqual(expected);
});
