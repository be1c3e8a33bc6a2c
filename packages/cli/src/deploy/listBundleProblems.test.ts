import { join, resolve } from "node:path";

import { encodeDataset } from "@thonder/transit";
import { expect, it } from "vitest";

import { createTemporaryDirectory } from "../../../../test/support/createTemporaryDirectory";
import { buildFunctionsBundle } from "./buildFunctionsBundle";
import { listBundleProblems } from "./listBundleProblems";

async function checkBundle({ sample = false, lastDate = "2027-01-13", entryPath }) {
  const directory = createTemporaryDirectory({
    "input.dataset": encodeDataset({ sample, feeds: [{ sourceId: "rail", lastDate }] }, []),
  });
  await buildFunctionsBundle(join(directory, "input.dataset"), directory, entryPath);
  return listBundleProblems(directory, Date.parse("2027-01-13T23:00:00Z"));
}

it("accepts the production entry point on the timetable's last date", async () => {
  expect(await checkBundle({})).toEqual([]);
});

it("refuses sample data and an expired timetable", async () => {
  expect(await checkBundle({ sample: true, lastDate: "2027-01-12" })).toEqual([
    expect.stringContaining("sample data"),
    'the timetable of source "rail" expired on 2027-01-12',
  ]);
});

it("refuses code from dev/ and test/", async () => {
  const problems = (await checkBundle({ entryPath: resolve("dev/functions/main.ts") })).join("\n");
  expect(problems).toContain("contains dev/functions/main.ts");
  expect(problems).toContain("contains test/");
});

it("names the build command for a directory without a bundle", async () => {
  expect(await listBundleProblems(createTemporaryDirectory(), 0)).toEqual([
    expect.stringContaining("functions:build"),
  ]);
});
