import { expect, it } from "vitest";

import { createTemporaryDirectory } from "../../../../test/support/createTemporaryDirectory";
import { listNonProductionProblems } from "../deploy/listNonProductionProblems";
import { readPhoneBundles } from "./readPhoneBundles";

function createExport(sources) {
  const platformMetadata = { bundle: "index.hbc" };
  return createTemporaryDirectory({
    "metadata.json": JSON.stringify({
      fileMetadata: { ios: platformMetadata, android: platformMetadata },
    }),
    "index.hbc": "bytecode",
    "index.hbc.map": JSON.stringify({ sources }),
  });
}

it("yields paths in which dev and test files are detected", async () => {
  const [bundle] = await readPhoneBundles(
    createExport([
      "/packages/mobile/index.ts",
      "/node_modules/library/dev/index.js",
      "/dev/app/FakePushGateway.ts",
      "/test/fakes/FakePaymentGateway.ts",
    ]),
  );
  expect(bundle).toMatchObject({ platform: "ios", sizeBytes: 8 });
  expect(listNonProductionProblems(bundle.inputPaths)).toEqual([
    expect.stringContaining("dev/app/FakePushGateway.ts"),
    expect.stringContaining("test/fakes/FakePaymentGateway.ts"),
  ]);
});

it("refuses a source map whose paths have another root", async () => {
  await expect(readPhoneBundles(createExport(["/index.ts"]))).rejects.toThrow(
    "does not list the entry point",
  );
});
