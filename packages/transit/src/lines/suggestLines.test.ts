import { expect, it } from "vitest";

import { getTestStop } from "../../../../test/datasets/getTestStop";
import { updatesDataset } from "../../../../test/updates/updatesDataset";
import { suggestLines } from "./suggestLines";

const getStop = (key) => getTestStop(updatesDataset, key);
const suggestLineIds = (request) =>
  suggestLines(updatesDataset, request).map(({ lineId }) => lineId);

it("suggests the direct line of a journey before the lines of a favourite stop", () => {
  const journeys = [{ from: getStop("Central"), to: getStop("B") }];
  expect(suggestLineIds({ stops: [getStop("E")], journeys })).toEqual(["NIR:Larne", "MET:1A"]);
});

it("suggests the lines near both ends of a journey with no direct line", () => {
  const address = { ...getStop("C"), id: "address", kind: "address", category: "house" };
  const journeys = [{ from: address, to: getStop("E") }];
  expect(suggestLineIds({ stops: [], journeys })).toEqual(["NIR:Larne", "MET:1A"]);
});
