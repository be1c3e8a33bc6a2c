import { expect, it } from "vitest";

import { createTemporaryDirectory } from "../../../../test/support/createTemporaryDirectory";
import { listPackageNotices } from "./listPackageNotices";

it("lists each bundled package once, with its copyright lines", async () => {
  const directory = createTemporaryDirectory({
    "node_modules/outer/package.json": '{"name":"outer","license":"MIT"}',
    "node_modules/outer/LICENSE.md": "MIT\r\n\r\nCopyright (c) 2020 Ann\r\n\r\ncopyright notice",
    "node_modules/outer/node_modules/@scope/inner/package.json":
      '{"name":"@scope/inner","license":"Apache-2.0"}',
  });
  const notices = await listPackageNotices(directory, [
    "packages/mobile/index.ts",
    "node_modules/outer/index.js",
    "node_modules/outer/lib/other.js",
    "node_modules/outer/node_modules/@scope/inner/index.js",
  ]);
  expect(notices).toEqual([
    { name: "@scope/inner", licence: "Apache-2.0", copyrights: [] },
    { name: "outer", licence: "MIT", copyrights: ["Copyright (c) 2020 Ann"] },
  ]);
});

it("refuses a package that declares no licence", async () => {
  const directory = createTemporaryDirectory({ "node_modules/a/package.json": '{"name":"a"}' });
  await expect(listPackageNotices(directory, ["node_modules/a/index.js"])).rejects.toThrow(
    '"license"',
  );
});
