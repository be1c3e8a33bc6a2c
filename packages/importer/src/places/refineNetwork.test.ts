import { describe, expect, it } from "vitest";

import { createPlaceRecord } from "../../../../test/datasets/buildPlacesDataset";
import {
  buildTestNetwork,
  type TestNetworkOptions,
} from "../../../../test/datasets/buildTestNetwork";
import { BuildReport } from "../report";
import { refineNetwork } from "./refineNetwork";

const TOWNS = [
  createPlaceRecord("locality", "Enniskillen", [0, 0], { type: "town" }),
  createPlaceRecord("locality", "Belcoo", [-15_000, 0], { type: "village" }),
];

function buildRefinedNetwork(text: string, options: TestNetworkOptions, headsign = "") {
  const network = buildTestNetwork(text, options);
  for (const trip of network.trips) trip.headsign = headsign;
  refineNetwork(network, TOWNS, [], new BuildReport());
  return network;
}

describe("stations", () => {
  const refineStops = (stops: TestNetworkOptions["stops"]) =>
    buildRefinedNetwork("1 A 08:00 B 08:10", { stops }).stops;

  it("joins stands to the rail station of their name", () => {
    expect(
      refineStops({
        A: { name: "Belfast Grand Central", at: [0, 0], isStation: true },
        B: { name: "GRAND CENTRAL STATION STAND 12", at: [90, 0] },
      }),
    ).toMatchObject([
      { id: "test:A", isStation: true },
      { name: "Belfast Grand Central", platform: "12", parentIndex: 0 },
    ]);
  });

  it("creates a station for the stops of a bus station", () => {
    expect(
      refineStops({
        A: { name: "Newcastle Bus Station Lay-By", at: [0, 0] },
        B: { name: "Newcastle Bus Station", at: [40, 0] },
      }),
    ).toMatchObject([
      { parentIndex: 2 },
      { parentIndex: 2 },
      { id: "test:newcastle-bus-station", name: "Newcastle Bus Station", isStation: true },
    ]);
  });

  it("creates a station for rail platforms without a parent", () => {
    expect(
      refineStops({
        A: { name: "Moira (Platform 1)", at: [0, 0], isStation: true },
        B: { name: "Moira (Platform 2)", at: [10, 0], isStation: true },
      }),
    ).toMatchObject([
      { platform: "1", parentIndex: 2, isStation: false },
      { platform: "2", parentIndex: 2, isStation: false },
      { name: "Moira", isStation: true },
    ]);
  });

  it("creates a station for rail stops of one name", () => {
    expect(
      refineStops({
        A: { name: "Moira", at: [0, 0], isStation: true },
        B: { name: "Moira", at: [10, 0], isStation: true },
      }),
    ).toMatchObject([{ parentIndex: 2 }, { parentIndex: 2 }, { name: "Moira", isStation: true }]);
  });

  it("names a joint station after its rail platforms", () => {
    expect(
      refineStops({
        A: { name: "Antrim Buscentre", at: [0, 0] },
        B: { name: "Antrim Train Station (Platform 1)", at: [60, 0], isStation: true },
      }),
    ).toMatchObject([{ parentIndex: 2 }, { parentIndex: 2, platform: "1" }, { name: "Antrim" }]);
  });

  it("moves the only platform of a station out of its name", () => {
    expect(
      refineStops({ A: { name: "Glynn Rail Station (Platform 1)", isStation: true } })[0],
    ).toMatchObject({ name: "Glynn Rail Station", platform: "1", isStation: true });
  });

  it("keeps a bus station apart from a rail station down the road", () => {
    expect(
      refineStops({
        A: { name: "Larne", at: [0, 0], isStation: true },
        B: { name: "Larne Bus Station", at: [400, 0] },
      })[1],
    ).toMatchObject({ isStation: true, parentIndex: -1 });
  });

  it.each(["Police Station", "Station Road", "Helen's Bay", "High Street Stop C"])(
    "leaves %s as street stops",
    (name) => {
      const expected = { name, isStation: false, parentIndex: -1 };
      expect(refineStops({ A: { name, at: [0, 0] }, B: { name, at: [20, 0] } })).toMatchObject([
        expected,
        expected,
      ]);
    },
  );
});

describe("directions", () => {
  function listDirections(text: string) {
    const { stops } = buildRefinedNetwork(text, {
      stops: {
        out: { name: "School", at: [-1000, -10] },
        in: { name: "School", at: [-1000, 10] },
        Diamond: { at: [0, 0] },
        Estate: { at: [-2000, 0] },
        Church: { at: [-1200, 300] },
        village: { name: "Main Street", at: [-15_000, 0] },
      },
    });
    return ["test:out", "test:in", "test:Diamond"].map(
      (id) => stops.find((stop) => stop.id === id)!.towards,
    );
  }

  it("names another town or the centre, and only on stops that share a name", () => {
    expect(
      listDirections(
        "1 Diamond 08:00 out 08:05 village 08:30\n1 village 09:00 in 09:25 Diamond 09:30",
      ),
    ).toEqual(["Belcoo", "Town Centre", null]);
  });

  it("names the far end of a circular trip on its way out", () => {
    expect(listDirections("1 Diamond 08:00 out 08:05 Estate 08:10 in 08:15 Diamond 08:20")).toEqual(
      ["Estate", "Town Centre", null],
    );
  });

  it("names the next stop when both sides have one destination", () => {
    expect(
      listDirections(
        "1 out 08:00 Estate 08:05 village 08:30\n2 in 08:00 Church 08:05 village 08:30",
      ),
    ).toEqual(["Estate", "Church", null]);
  });
});

describe("destinations", () => {
  it.each([
    ["Main Street", -15_000, "Main Street", "Belcoo, Main Street"],
    ["Main Street Stop C", -15_000, "", "Belcoo, Main Street"],
    ["Belcoo Road", -15_000, "", "Belcoo, Belcoo Road"],
    ["Belcoo Post Office", -15_000, "", "Belcoo Post Office"],
    ["St Angelo Airport", -15_000, "", "St Angelo Airport"],
    ["Main Street", 500, "MAIN STREET", "Main Street"],
    ["Main Street", -15_000, "BLACKLION VIA LETTERBREEN", "Blacklion via Letterbreen"],
  ])("a trip to %s at %i m with headsign %j shows %s", (name, east, headsign, expected) => {
    const { trips } = buildRefinedNetwork(
      "1 A 08:00 B 08:30",
      { stops: { B: { name, at: [east, 0] } } },
      headsign,
    );
    expect(trips[0].headsign).toBe(expected);
  });

  it.each([
    ["Diamond", { headsign: "Belcoo, Main Street", turningIndex: 1 }],
    ["Town Circular", undefined],
  ])("a circular trip with headsign %j has the outward destination %j", (headsign, expected) => {
    const { trips } = buildRefinedNetwork(
      "1 A 08:00 B 08:30 A 09:00",
      {
        stops: { A: { name: "Diamond", at: [0, 0] }, B: { name: "Main Street", at: [-15_000, 0] } },
      },
      headsign,
    );
    expect([trips[0].headsign, trips[0].outward]).toEqual([headsign, expected]);
  });
});

describe("line names", () => {
  it("drops the word Line from a short name", () => {
    const { routes } = buildRefinedNetwork("x A 08:00 B 08:30", {
      lines: { x: { shortName: "Larne Line" } },
    });
    expect(routes[0].shortName).toBe("Larne");
  });

  it.each([
    [
      ["Bangor Line", "Belfast - Dublin (Enterprise)"],
      ["Bangor", "Enterprise"],
    ],
    [
      ["Derry/Londonderry Line", ""],
      ["Derry~Londonderry", "B"],
    ],
    [
      ["A - B (Express)", "A - C (Express)"],
      ["A - B (Express)", "A - C (Express)"],
    ],
  ])("routes with the long names %j become %j", (longNames, expected) => {
    const lines = {
      x: { shortName: "", longName: longNames[0] },
      y: { shortName: "", longName: longNames[1] },
    };
    const { routes } = buildRefinedNetwork("x A 08:00 B 08:30\ny A 09:00 B 09:30", { lines });
    expect(routes.map(({ shortName }) => shortName)).toEqual(expected);
  });
});
