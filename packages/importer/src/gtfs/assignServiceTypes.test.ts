import { expect, it } from "vitest";

import { appendRows, readTestFeed, replaceText } from "../../../../test/datasets/testFeed";
import type { GtfsSource } from "./gtfsSourceSchema";

const CHANGES = {
  ...appendRows("agency.txt", "77,NI Railways,Europe/London"),
  ...appendRows(
    "routes.txt",
    "r2,77,,Bangor Line,2",
    "r3,77,,Belfast - Dublin,2",
    "r4,77,RB,Rail bus,3",
  ),
};

async function listAssignments(serviceTypes: GtfsSource["serviceTypes"]) {
  const { report } = await readTestFeed(CHANGES, { serviceTypes });
  return report.serviceTypeAssignments.map(
    ({ routeId, serviceType, origin }) => `${routeId} ${serviceType} ${origin}`,
  );
}

it.each([
  [[3, 11, 700, 715, 800], "cityBus"],
  [[200, 202], "expressCoach"],
  [[0, 1, 2, 100, 109, 401, 900], "nationalRail"],
])("maps route types %j to %s", async (routeTypes, expected) => {
  for (const routeType of routeTypes) {
    const { network } = await readTestFeed(replaceText("routes.txt", ",3", `,${routeType}`));
    expect(network.routes[0].serviceType).toBe(expected);
  }
});

it("prefers a route's setting to its agency's, by id or loosely spelled name", async () => {
  expect(
    await listAssignments({
      agencies: { MET: "rapidTransit", "n.i. railways": "nationalRail" },
      routes: { "Belfast-Dublin": "crossBorderRail" },
    }),
  ).toEqual([
    "r1 rapidTransit serviceTypes.agencies",
    "r2 nationalRail serviceTypes.agencies",
    "r3 crossBorderRail serviceTypes.routes",
    "r4 cityBus route_type",
  ]);
});

it("leaves out an agency that is set to skip, except for its listed routes", async () => {
  expect(
    await listAssignments({
      agencies: { MET: "cityBus", 77: "skip" },
      routes: { r3: "crossBorderRail" },
    }),
  ).toEqual(["r1 cityBus serviceTypes.agencies", "r3 crossBorderRail serviceTypes.routes"]);
});

it("stops at an agency that serviceTypes leaves out, and prints the line to add", async () => {
  await expect(listAssignments({ agencies: { MET: "cityBus" } })).rejects.toThrow(
    'Add to serviceTypes.agencies:\n  "NI Railways": "nationalRail"\n',
  );
});

it("warns of a key that matches nothing", async () => {
  const { report } = await readTestFeed(
    {},
    { serviceTypes: { agencies: { MET: "cityBus" }, routes: { G9: "rapidTransit" } } },
  );
  expect(report.warnings).toEqual(['serviceTypes of source "test" has unused keys: route "G9"']);
});
