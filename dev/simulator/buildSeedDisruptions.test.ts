import { expect, it } from "vitest";

import { buildTestDataset } from "../../test/datasets/buildTestDataset";
import { createUpdatesBackend } from "../../test/updates/createUpdatesBackend";
import { updatesDataset } from "../../test/updates/updatesDataset";
import { buildSeedDisruptions } from "./buildSeedDisruptions";

it.each([
  ["bus, coach and rail", updatesDataset, 4],
  ["one bus trip", buildTestDataset("1 A 08:00 B 08:10"), 1],
])("seeds a dataset of %s", async (_description, dataset, expectedCount) => {
  const backend = createUpdatesBackend(undefined, dataset);
  await backend.callEndpoint(
    "publishDisruptions",
    buildSeedDisruptions(dataset, await backend.clock.getNowMs()),
  );
  expect(await backend.listDisruptions()).toHaveLength(expectedCount);
});
