import { expect, it } from "vitest";

import { updatesDataset } from "../../../../test/updates/updatesDataset";
import { searchLines } from "./searchLines";

const VARIANTS = ["GLE:261", "ULB:261a", "GLE:X261"];

it.each([
  ["261", [VARIANTS, ["GLE:2610"]]],
  ["x 261", [["GLE:X261", "GLE:261", "ULB:261a"]]],
  ["Ennisk", [VARIANTS]],
  ["1a", [["MET:1A"], ["FY:1A"]]],
  ["foyle 1a", [["FY:1A"]]],
  ["8", [["MET:8A"]]],
  ["Larne line", [["NIR:Larne"]]],
  ["999", []],
  ["(*", []],
])("finds the lines for %j", (text, expected) => {
  const groups = searchLines(updatesDataset, text);
  expect(groups.map((lines) => lines.map(({ lineId }) => lineId))).toEqual(expected);
});
