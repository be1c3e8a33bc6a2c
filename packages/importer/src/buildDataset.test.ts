import { truncateSync } from "node:fs";
import { join } from "node:path";

import { Dataset, findStopIndex, footpathsSection, getTripCount } from "@thonder/transit";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  describeTrips,
  joinLines,
  replaceText,
  TEST_FEED,
  zipFeed,
} from "../../../test/datasets/testFeed";
import { createDamagedTextArbitrary } from "../../../test/support/createDamagedTextArbitrary";
import { createTemporaryDirectory } from "../../../test/support/createTemporaryDirectory";
import { buildDataset } from "./buildDataset";
import { formatReport, ImportError } from "./report";

const BUS_SOURCE = { type: "gtfs", id: "bus", path: "bus.zip" };

function buildFromFiles(sources: object[], files: Record<string, string | Uint8Array> = {}) {
  const directory = createTemporaryDirectory({
    "sources.json": JSON.stringify({ sources }),
    "bus.zip": zipFeed(TEST_FEED),
    ...files,
  });
  return buildDataset(join(directory, "sources.json"));
}

it("gives the same bytes and report for the same inputs, and a new version for others", async () => {
  const [first, second] = [await buildFromFiles([BUS_SOURCE]), await buildFromFiles([BUS_SOURCE])];
  expect(second.bytes).toEqual(first.bytes);
  expect(formatReport(second.report, second.metadata)).toBe(
    formatReport(first.report, first.metadata),
  );

  const changedFeed = { ...TEST_FEED, ...replaceText("stop_times.txt", "08:10", "08:09") };
  const { metadata } = await buildFromFiles([BUS_SOURCE], { "bus.zip": zipFeed(changedFeed) });
  expect(metadata.datasetVersion).not.toBe(first.metadata.datasetVersion);
});

describe("several feeds", () => {
  function buildWithCoachFeed(timeZone: string) {
    const coachFeed = {
      ...TEST_FEED,
      ...replaceText("agency.txt", "Metro,Europe/London", `Coaches,${timeZone}`),
      "stops.txt": joinLines(
        "stop_id,stop_name,stop_lat,stop_lon",
        "A,Zoo,54.6405,-5.9",
        "B,Doagh,54.7,-5.9",
        "C,Larne,54.8,-5.9",
      ),
    };
    const coachSource = {
      type: "gtfs",
      id: "coach",
      path: "coach.zip",
      sample: true,
      attribution: "Coaches Ltd",
    };
    return buildFromFiles([BUS_SOURCE, coachSource], { "coach.zip": zipFeed(coachFeed) });
  }

  it("keeps their ids apart and joins them by transfers", async () => {
    const { bytes, network, metadata } = await buildWithCoachFeed("Europe/Dublin");
    expect(describeTrips(network).at(-1)).toBe("coach:t2 coach:C 09:00:00 coach:A 09:20:00");
    expect(network.trips.map(({ routeIndex }) => network.routes[routeIndex].operatorCode)).toEqual([
      "MET",
      "MET",
      "coach-MET",
      "coach-MET",
    ]);
    expect(metadata).toMatchObject({
      sample: true,
      timeZone: "Europe/London",
      attributions: ["Coaches Ltd"],
      bounds: [-5.9, 54.6, -5.9, 54.8],
    });

    const dataset = Dataset.fromBytes(bytes);
    const { offsets, toStopIndexes } = dataset.getSection(footpathsSection);
    const stopIndex = findStopIndex(dataset, "bus:C");
    expect([...toStopIndexes.subarray(offsets[stopIndex], offsets[stopIndex + 1])]).toContain(
      findStopIndex(dataset, "coach:A"),
    );
  });

  it("refuses a feed that keeps another local time", async () => {
    await expect(buildWithCoachFeed("Africa/Lagos")).rejects.toThrow(
      'source "coach": agency_timezone "Africa/Lagos" differs',
    );
  });
});

describe("the sources file", () => {
  it.each([
    ['sources: expected a source of type "gtfs"', []],
    ['sources.1.id: "bus" is not unique', [BUS_SOURCE, BUS_SOURCE]],
    ['sources.0: expected exactly one of "path" and "url"', [{ type: "gtfs", id: "bus" }]],
    ['sources.0: Unrecognized key: "servicetypes"', [{ ...BUS_SOURCE, servicetypes: {} }]],
    ["sources.0.type:", [{ ...BUS_SOURCE, type: "cif" }]],
    ["sources.0.id: expected 1 to 32", [{ ...BUS_SOURCE, id: "a:b" }]],
    ["absent.zip: cannot be read: ENOENT", [{ ...BUS_SOURCE, path: "absent.zip" }]],
  ])("is refused with: %s", async (expectedMessage, sources) => {
    await expect(buildFromFiles(sources)).rejects.toThrow(expectedMessage);
  });

  it("is refused when it is not JSON", async () => {
    await expect(buildFromFiles([], { "sources.json": "{,}" })).rejects.toThrow(
      "sources.json: is not valid JSON",
    );
  });

  it("cannot list a file over the size limit", async () => {
    const path = join(createTemporaryDirectory({ "sparse.zip": "" }), "sparse.zip");
    truncateSync(path, 3 * 2 ** 30);
    await expect(buildFromFiles([{ ...BUS_SOURCE, path }])).rejects.toThrow(
      "size of 3072 MiB exceeds the limit of 2048 MiB",
    );
  });
});

describe("a damaged feed", () => {
  const fullFeed = {
    ...TEST_FEED,
    "stops.txt": joinLines(
      "stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding",
      "S,Central,54.6,-5.9,1,,2",
      "E,Gate,54.6001,-5.9,2,S,1",
      "A,Central,54.6,-5.9,0,S,",
      "B,Botanic,54.61,-5.9,0,,1",
      "C,Cave Hill,54.64,-5.9,,,",
    ),
    "trips.txt": joinLines(
      "route_id,service_id,trip_id,block_id,shape_id",
      "r1,weekday,t1,b1,s1",
      "r1,weekday,t2,b1,",
    ),
    "calendar_dates.txt": joinLines(
      "service_id,date,exception_type",
      "weekday,20270105,2",
      "weekday,20270123,1",
    ),
    "frequencies.txt": joinLines(
      "trip_id,start_time,end_time,headway_secs",
      "t2,00:10:00,00:30:00,600",
    ),
    "shapes.txt": joinLines(
      "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence",
      "s1,54.6,-5.9,1",
      "s1,54.62,-5.9,2",
      "s1,54.64,-5.9,3",
    ),
    "transfers.txt": joinLines(
      "from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id,to_trip_id",
      "S,B,2,300,,",
      "B,B,3,,,",
      "C,C,5,,t1,t2",
    ),
  };

  async function expectDatasetOrImportError(zip: Uint8Array) {
    const result = await buildFromFiles([BUS_SOURCE], { "bus.zip": zip }).catch(
      (error: Error) => error,
    );
    if (result instanceof Error) {
      expect(result, result.stack).toBeInstanceOf(ImportError);
      return;
    }
    expect(getTripCount(Dataset.fromBytes(result.bytes))).toBe(result.network.trips.length);
    for (const { arrivalSeconds, departureSeconds } of result.network.trips) {
      const times = [
        0,
        ...[...arrivalSeconds].flatMap((seconds, index) => [seconds, departureSeconds[index]]),
      ];
      expect(times).toEqual(times.toSorted((a, b) => a - b));
    }
  }

  it.each(Object.entries(fullFeed))(
    "gives a dataset or an ImportError for any %s",
    async (tableName, text) => {
      await fc.assert(
        fc.asyncProperty(createDamagedTextArbitrary(text), (damagedText) =>
          expectDatasetOrImportError(zipFeed({ ...fullFeed, [tableName]: damagedText })),
        ),
        { numRuns: 30 },
      );
    },
  );

  it("gives a dataset or an ImportError for any changed byte of the zip", async () => {
    const zip = zipFeed(fullFeed);
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(zip.length - 1)), fc.nat(255), (index, byte) =>
        expectDatasetOrImportError(zip.with(index, byte)),
      ),
      { numRuns: 100 },
    );
  });
});
