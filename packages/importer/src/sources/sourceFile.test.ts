import { join } from "node:path";

import { expect, it } from "vitest";

import { createTemporaryDirectory } from "../../../../test/support/createTemporaryDirectory";
import { readTextFile } from "./sourceFile";

it("names the encoding of a file that is not UTF-8", async () => {
  const directory = createTemporaryDirectory({
    "fares.csv": Buffer.from("station,day_return\nBangor,£9", "latin1"),
  });
  await expect(
    readTextFile({ path: join(directory, "fares.csv"), name: "fares.csv" }),
  ).rejects.toThrow("fares.csv: is not UTF-8 text");
});
