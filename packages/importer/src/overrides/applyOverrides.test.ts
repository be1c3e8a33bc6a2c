import { readFile } from "node:fs/promises";

import {
  Dataset,
  findStopIndex,
  listCarParks,
  listStopAndChildren,
  searchPlaces,
} from "@thonder/transit";
import fc from "fast-check";
import { expect, it } from "vitest";

import { createPlaceRecord } from "../../../../test/datasets/buildPlacesDataset";
import { buildTestNetwork } from "../../../../test/datasets/buildTestNetwork";
import { getTestStop } from "../../../../test/datasets/getTestStop";
import { listSkips } from "../../../../test/datasets/listSkips";
import { createDamagedTextArbitrary } from "../../../../test/support/createDamagedTextArbitrary";
import { compileDataset } from "../compileDataset";
import { BuildReport, ImportError } from "../report";
import { parseOverrides } from "./readOverrides";

async function buildWithOverrides(text: string) {
  const network = buildTestNetwork("1 platform 08:00 near 08:05 opposite 08:06 far 08:30", {
    stops: {
      platform: {
        name: "Omagh Central Platform 1",
        station: "central",
        stepFree: true,
        at: [0, 0],
      },
      central: { name: "Omagh Central Station" },
      near: { name: "Main Street", at: [100, 0] },
      opposite: { name: "Main Street", at: [100, 20] },
      far: { name: "Main Street", at: [20_000, 0] },
    },
  });
  const report = new BuildReport();
  const overrides = await parseOverrides(text, "overrides.csv", report);
  const placeRecords = [createPlaceRecord("locality", "Omagh", [0, 0])];
  const dataset = Dataset.fromBytes(compileDataset(network, { overrides, placeRecords }, report));
  return {
    dataset,
    getPlace: (key: string) => getTestStop(dataset, key),
    skips: listSkips(report),
  };
}

it.each(["test:central", "central", "omagh central station", "OMAGH CENTRAL"])(
  "applies the row for %s to the station and its platforms",
  async (stop) => {
    const { getPlace } = await buildWithOverrides(`stop,step_free\n${stop},no`);
    expect(["central", "platform", "near"].map((key) => getPlace(key).stepFree)).toEqual([
      false,
      false,
      null,
    ]);
  },
);

it("reads a file as a spreadsheet saves it, and applies a name to both sides of the road", async () => {
  const { getPlace } = await buildWithOverrides(
    "Access survey;;\r\n\r\n Stop ;Town;Step Free\r\nmain st; OMAGH ;Yes\r\n;;\r\n",
  );
  expect(["near", "opposite", "far"].map((key) => getPlace(key).stepFree)).toEqual([
    true,
    true,
    null,
  ]);
});

it("corrects a name, and finds the stop by its old name and by an alias", async () => {
  const { dataset } = await buildWithOverrides(
    "stop,corrected_name,alias\nfar,The Diamond,War Memorial",
  );
  for (const text of ["diamond", "war memorial", "main street"])
    expect(searchPlaces(dataset, { text })).toContainEqual(
      expect.objectContaining({ id: "test:far", name: "The Diamond" }),
    );
});

it("joins a stop to a station", async () => {
  const { dataset } = await buildWithOverrides("stop,parent_station\nnear,Omagh Central");
  expect(listStopAndChildren(dataset, findStopIndex(dataset, "test:central"))).toContain(
    findStopIndex(dataset, "test:near"),
  );
});

it("adds a car park of unknown size, and none for 0 spaces", async () => {
  const { dataset } = await buildWithOverrides(
    "stop,car_park,car_park_spaces\ncentral,yes,\nfar,,0",
  );
  expect(listCarParks(dataset)).toMatchObject([
    { place: { name: "Omagh Central Station Car Park" }, capacity: null },
  ]);
});

it.each([
  [
    "stop,step_free\nNowhere,no",
    'overrides.csv line 2: stop "Nowhere" is not the id or name of a stop',
  ],
  [
    "stop,step_free\nMain Street,no",
    'overrides.csv line 2: stop "Main Street" matches stops in several places',
  ],
  [
    "stop,parent_station\nnear,far",
    'overrides.csv line 2: parent_station "far" is not another station',
  ],
  ["stop,alias,wheelchair\nnear,,no", 'overrides.csv: column "wheelchair" is not one of'],
])("skips and reports %j", async (text, expected) => {
  const { skips, getPlace } = await buildWithOverrides(text);
  expect(skips).toEqual([expect.stringContaining(expected)]);
  expect(getPlace("near").stepFree).toBeNull();
});

it.each([
  ["stop,step_free\nnear,partly", 'overrides.csv line 2: step_free "partly" is not one of'],
  [
    "stop,step_free\nnear,yes\nnear,no",
    'overrides.csv line 3: step_free "no" contradicts an earlier row',
  ],
  [
    "stop,car_park_spaces\nnear,-5",
    'overrides.csv line 2: car_park_spaces "-5" is not a non-negative integer',
  ],
  ["stop,former_name_change\nnear,renamed", "needs a value in the column former_name"],
])("refuses %j", async (text, expected) => {
  await expect(buildWithOverrides(text)).rejects.toThrow(expected);
});

it("gives a dataset or a named error for a damaged file", async () => {
  const text =
    "stop,step_free,car_park_spaces,former_name,corrected_name,parent_station\ncentral,yes,20,Old,New,\nnear,no,,,,central\nplatform,,,,Bay,central\n";
  await fc.assert(
    fc.asyncProperty(createDamagedTextArbitrary(text), async (damagedText) => {
      const result = await buildWithOverrides(damagedText).catch((error: Error) => error);
      if (result instanceof Error) expect(result).toBeInstanceOf(ImportError);
      else expect(result.getPlace("central").name).not.toBe("");
    }),
  );
});

it("reads Northern Ireland's overrides, which hold the former station names", async () => {
  const report = new BuildReport();
  const text = await readFile(
    new URL("../../../../data/northern-ireland/overrides.csv", import.meta.url),
    "utf8",
  );
  const overrides = await parseOverrides(text, "overrides.csv", report);
  expect(overrides.map(({ formerName }) => formerName?.name)).toEqual(
    expect.arrayContaining([
      "Belfast Central",
      "Great Victoria Street station",
      "Europa Buscentre",
      "Yorkgate",
    ]),
  );
  expect(report.skipGroups.size).toBe(0);
});
