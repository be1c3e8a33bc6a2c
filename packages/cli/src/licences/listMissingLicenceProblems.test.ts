import { expect, it } from "vitest";

import { listMissingLicenceProblems } from "./listMissingLicenceProblems";

it("names each bundled package that the catalogue lacks, once", () => {
  const problems = listMissingLicenceProblems(
    [
      "packages/mobile/index.ts",
      "node_modules/outer/index.js",
      "node_modules/outer/node_modules/@scope/inner/index.js",
      "node_modules/outer/node_modules/@scope/inner/lib/other.js",
    ],
    { libraries: [{ name: "outer" }] },
  );
  expect(problems).toEqual([expect.stringMatching(/^@scope\/inner is bundled/)]);
});
