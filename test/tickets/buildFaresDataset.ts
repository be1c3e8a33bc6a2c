import { BuildReport, compileTimetable } from "@thonder/importer";
import { Dataset, encodeDataset } from "@thonder/transit";

import { compileFares } from "../../packages/importer/src/fares";
import { parseFares } from "../../packages/importer/src/fares/readFares";
import { compileTestNetwork } from "../datasets/buildTestDataset";
import { buildTestNetwork } from "../datasets/buildTestNetwork";

export const FARES_HEADER =
  "origin,destination,adult_single,adult_day_return,adult_three_day_select,child_single,child_day_return,child_three_day_select";

const network = buildTestNetwork(
  `
    train  A1 08:00  B 08:10  C 08:20  D 08:30  E 08:40
    bus    F 08:00  G 08:10
  `,
  {
    lines: { train: { serviceType: "nationalRail" } },
    stops: {
      A1: { station: "A" },
      A: { name: "Belfast Botanic", locality: "Belfast" },
      B: { name: "Helen's Bay" },
      C: { name: "Bangor" },
      D: { name: "Newtown" },
      E: { name: "Newtown" },
      F: { name: "Bangor" },
      G: { name: "Omagh" },
    },
  },
);
const { metadata } = compileTestNetwork(network);
const timetableSections = compileTimetable(network, []);

/** Compiles the fare table `text` against rail stations `test:A` to `test:E` and two bus stops. */
export async function buildFaresDataset(text: string, report = new BuildReport()) {
  const sections = compileFares(network, await parseFares(text, "fares.csv"), report);
  return Dataset.fromBytes(encodeDataset(metadata, [...timetableSections, ...sections]));
}
