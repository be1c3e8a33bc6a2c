import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { encodeDataset } from "@thonder/transit";
import { expect, it, onTestFinished } from "vitest";

import { buildFunctionsBundle } from "./buildFunctionsBundle";
import { listBundleProblems } from "./listBundleProblems";

async function checkBundle({ sample = false, lastDate = "2027-01-13", entryPath }) {
  const directory = await mkdtemp(join(tmpdir(), "thonder-bundle-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const datasetPath = join(directory, "input.dataset");
  await writeFile(
    datasetPath,
    encodeDataset({ sample, feeds: [{ sourceId: "rail", lastDate }] }, []),
  );
  await buildFunctionsBundle(datasetPath, directory, entryPath);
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
