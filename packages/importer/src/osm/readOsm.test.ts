import { join } from "node:path";

import { getDistanceMetres } from "@thonder/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildTestNetwork, getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { buildOsmBlock, parseOsmTags } from "../../../../test/streets/buildOsmBlock";
import { encodeOsmPbf, encodePrimitiveBlock } from "../../../../test/streets/encodeOsmPbf";
import { createDamagedBytesArbitrary } from "../../../../test/support/createDamagedBytesArbitrary";
import { createTemporaryDirectory } from "../../../../test/support/createTemporaryDirectory";
import { BuildReport, ImportError } from "../report";
import { buildStreetMap } from "../streets";
import { readOsm } from "./readOsm";

const NETWORK = buildTestNetwork("bus A 08:00 B 08:10");
const STREET = "0,0 100,0 200,0 highway=residential name=High+Street";
const TOWN = `
  ${STREET}
  100,0 100,90 highway=steps
  200,0 barrier=bollard
  50,10 amenity=cafe name=Café+Nóra addr:housenumber=3 addr:street=High+Street addr:postcode=bt1+5gs
`;

function encodeText(text: string) {
  return encodeOsmPbf([encodePrimitiveBlock(buildOsmBlock(text))]);
}

function readBytes(bytes: Uint8Array | string) {
  const name = "town.osm.pbf";
  const path = join(createTemporaryDirectory({ [name]: bytes }), name);
  return readOsm({ type: "osm", id: "osm" }, { path, name }, new BuildReport(), NETWORK);
}

async function readPlaces(text: string, kind: string) {
  const { placeRecords } = await readBytes(encodeText(`${STREET}\n${text}`));
  return placeRecords.filter((record) => record.kind === kind);
}

describe("places", () => {
  it.each(["dense", "plain"] as const)(
    "reads a shop with its address from %s nodes",
    async (encoding) => {
      const { placeRecords } = await readBytes(
        encodeOsmPbf([encodePrimitiveBlock(buildOsmBlock(TOWN), encoding)]),
      );
      expect(placeRecords).toMatchObject([
        { id: "osm:poi-n5", kind: "poi", name: "Café Nóra", type: "cafe" },
        { id: "osm:house-n5", kind: "house", name: "3 High Street" },
        { kind: "postcode", name: "BT1 5GS" },
        { id: "osm:street-w1", kind: "street", name: "High Street" },
      ]);
    },
  );

  it("puts a building that is a way at its centre", async () => {
    const [house] = await readPlaces(
      "0,10 20,10 20,30 0,30 0,10 building=house addr:housenumber=12 addr:street=High+Street",
      "house",
    );
    expect(house.name).toBe("12 High Street");
    expect(getDistanceMetres(house, getTestPosition(10, 20))).toBeLessThan(0.5);
  });

  it("reads a multipolygon, and ignores other relations", async () => {
    const block = buildOsmBlock(`${STREET}\n0,100 40,100 40,140 0,140 0,100`);
    block.relations = [
      { id: 1, wayIds: [2], tags: parseOsmTags("type=multipolygon amenity=hospital name=Royal") },
      { id: 2, wayIds: [1], tags: parseOsmTags("type=route tourism=attraction name=Trail") },
    ];
    const { placeRecords } = await readBytes(encodeOsmPbf([encodePrimitiveBlock(block)]));
    expect(placeRecords.map(({ name }) => name)).toEqual(["Royal", "High Street"]);
    expect(getDistanceMetres(placeRecords[0], getTestPosition(20, 120))).toBeLessThan(0.5);
  });

  it("merges the ways of a street, and keeps a distant namesake apart", async () => {
    const streets = await readPlaces(
      `200,0 400,0 highway=residential name=High+Street
       4000,0 4100,0 highway=residential name=High+Street`,
      "street",
    );
    expect(streets.map(({ id }) => id)).toEqual(["osm:street-w1", "osm:street-w3"]);
  });

  it("takes only public park and ride car parks as sites", async () => {
    const sites = await readPlaces(
      `10,10 amenity=parking park_ride=bus capacity=220 name=Eastside
       20,10 amenity=parking park_ride=no name=Multi-storey
       30,10 amenity=parking park_ride=yes access=private name=Staff`,
      "parkAndRide",
    );
    expect(sites).toMatchObject([{ name: "Eastside", capacity: 220 }]);
  });

  it("reads a suburb with its type", async () => {
    expect(await readPlaces("10,10 place=suburb name=Stranmillis", "locality")).toMatchObject([
      { name: "Stranmillis", type: "suburb" },
    ]);
  });
});

describe("clipping", () => {
  it("drops what lies far from the network, and does not join a way across the gap", async () => {
    const { streetWays, placeRecords } = await readBytes(
      encodeText(`
        0,0 0,100 0,50000 500,100 500,0 highway=residential
        0,60000 amenity=pub name=Faraway
      `),
    );
    const nodeIds: number[][] = [];
    streetWays.forEachWay((_attributes, nodes) => nodeIds.push(nodes.map(({ id }) => id)));
    expect(nodeIds).toEqual([
      [1, 2],
      [4, 5],
    ]);
    expect(placeRecords).toEqual([]);
  });

  it("refuses an extract of another region", async () => {
    await expect(readBytes(encodeText("0,90000 100,90000 highway=primary"))).rejects.toThrow(
      "town.osm.pbf: has no street or track near any stop",
    );
  });
});

describe("bad input", () => {
  it.each([
    ["an empty file", ""],
    ["OSM XML", '<?xml version="1.0"?><osm version="0.6"></osm>'],
    ["zero bytes", new Uint8Array(100)],
  ])("refuses %s by name", async (_description, bytes) => {
    await expect(readBytes(bytes)).rejects.toThrow(
      "town.osm.pbf: is not an OpenStreetMap PBF file",
    );
  });

  it("refuses a file that is cut at any byte", async () => {
    const bytes = encodeText(TOWN);
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), async (byteCount) => {
        await expect(readBytes(bytes.subarray(0, byteCount))).rejects.toThrow(
          /^town\.osm\.pbf: .*truncated/,
        );
      }),
    );
  });

  it("refuses a block that unpacks past the format's limit", async () => {
    await expect(readBytes(encodeOsmPbf([new Uint8Array(2 ** 25 + 1)]))).rejects.toThrow(
      /has a damaged block at byte \d+: .*33554432 bytes/,
    );
  });

  it("names a required feature that it lacks", async () => {
    await expect(readBytes(encodeOsmPbf([], "HistoricalInformation"))).rejects.toThrow(
      'required feature "HistoricalInformation" is not supported',
    );
  });

  it("says how to sort an unsorted file", async () => {
    const block = buildOsmBlock(TOWN);
    block.nodeIds.reverse();
    await expect(readBytes(encodeOsmPbf([encodePrimitiveBlock(block)]))).rejects.toThrow(
      'element "4" is out of order; sort the file',
    );
  });

  it("gives a graph or an ImportError for any damaged file or message", async () => {
    const damagedFiles = fc.oneof(
      createDamagedBytesArbitrary(encodeText(TOWN)),
      createDamagedBytesArbitrary(encodePrimitiveBlock(buildOsmBlock(TOWN))).map((block) =>
        encodeOsmPbf([block]),
      ),
    );
    await fc.assert(
      fc.asyncProperty(damagedFiles, (bytes) =>
        readBytes(bytes).then(
          ({ streetWays }) =>
            void expect(buildStreetMap(NETWORK, [streetWays]).streets).not.toBeNull(),
          (error) => void expect(error).toBeInstanceOf(ImportError),
        ),
      ),
      { numRuns: 200 },
    );
  });
});
