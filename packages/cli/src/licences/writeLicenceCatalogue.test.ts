import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, it } from "vitest";

import { createTemporaryDirectory } from "../../../../test/support/createTemporaryDirectory";
import { writeLicenceCatalogue } from "./writeLicenceCatalogue";

function formatManifest(name, dependencyNames = [], fields = {}) {
  const dependencies = Object.fromEntries(dependencyNames.map((dependency) => [dependency, "*"]));
  return JSON.stringify({ name, license: "MIT", dependencies, ...fields });
}

/** Returns the written libraries of an app, each with its paragraphs. */
function collectLibraries(dependencyNames, files) {
  const directory = createTemporaryDirectory({
    "package.json": formatManifest("app", dependencyNames, { private: true }),
    "nativeLibraries.json": "[]",
    "src/features/about/strings.ts": "",
    ...files,
  });
  writeLicenceCatalogue(directory);
  const { libraries, paragraphs } = JSON.parse(
    readFileSync(join(directory, "src/features/about/licenceCatalogue.generated.json"), "utf8"),
  );
  expect(paragraphs).toEqual([...new Set(paragraphs)]);
  return libraries.map(({ paragraphIndexes, ...library }) => ({
    ...library,
    paragraphs: paragraphIndexes.map((index) => paragraphs[index]),
  }));
}

it("lists dependencies at any depth, but no private package, build tool or unrelated package", () => {
  const libraries = collectLibraries(["own", "@expo/cli", "@babel/core"], {
    "node_modules/own/package.json": formatManifest("own", ["alpha"], { private: true }),
    "node_modules/alpha/package.json": formatManifest("alpha", ["@scope/inner"], { exports: {} }),
    "node_modules/alpha/node_modules/@scope/inner/package.json": formatManifest("@scope/inner", [
      "alpha",
    ]),
    "node_modules/@expo/cli/package.json": formatManifest("@expo/cli", ["spinner"]),
    "node_modules/spinner/package.json": formatManifest("spinner"),
  });
  expect(libraries.map(({ name }) => name)).toEqual(["alpha", "@expo/cli", "@scope/inner"]);
});

it("keeps every licence and notice file of each version, with wrapped lines joined", () => {
  const [first, second] = collectLibraries(["first", "second"], {
    "node_modules/first/package.json": formatManifest("first", ["second"]),
    "node_modules/first/LICENSE.md":
      "# Terms\r\n=====\r\nCopyright 2020 Ann\r\nCopyright 2021 Bo\r\n\r\nUse it\r\n  freely:\r\n * at home",
    "node_modules/first/NOTICE": "Made in Bangor.",
    "node_modules/first/node_modules/second/package.json": formatManifest("second"),
    "node_modules/first/node_modules/second/licence": "Copyright 2010 Cy",
    "node_modules/second/package.json": formatManifest("second"),
    "node_modules/second/LICENSE.txt": "Use\nit freely:",
  });
  expect(first).toEqual({
    name: "first",
    licence: "MIT",
    url: "https://www.npmjs.com/package/first",
    paragraphs: [
      "Terms",
      "Copyright 2020 Ann",
      "Copyright 2021 Bo",
      "Use it freely:",
      "* at home",
      "Made in Bangor.",
    ],
  });
  expect(second.paragraphs).toEqual(["Use it freely:", "Copyright 2010 Cy"]);
});

it.each(["MIT", "ISC", "BSD-3-Clause", "Apache-2.0"])(
  "gives a package with no licence file the standard %s text, under its author alone",
  (license) => {
    const [{ paragraphs }] = collectLibraries(["bare"], {
      "node_modules/bare/package.json": formatManifest("bare", [], {
        license,
        author: "Ann <ann@example.com>",
      }),
    });
    expect(paragraphs.filter((text) => text.includes("Copyright (c)"))).toEqual([
      "Copyright (c) Ann",
    ]);
    expect(paragraphs.join()).toContain('"AS IS"');
  },
);

it("gives a native library its standard text, and a proprietary one only its notice", () => {
  const library = { copyrightHolder: "Ann", url: "https://example.com" };
  const [closed, open] = collectLibraries([], {
    "nativeLibraries.json": JSON.stringify([
      { ...library, name: "Open", licence: "MIT" },
      { ...library, name: "Closed", licence: null },
    ]),
  });
  expect(closed).toMatchObject({ licence: null, paragraphs: ["Copyright (c) Ann"] });
  expect(open.paragraphs.join("\n")).toMatch(/^Copyright \(c\) Ann\nPermission is hereby granted/);
});

it.each([
  [undefined, "bad, a dependency of"],
  [formatManifest("bad", [], { license: undefined }), 'lacks a "license" string'],
  [
    formatManifest("bad", [], { license: "UNLICENSED" }),
    '"UNLICENSED" of the authors of bad is not an SPDX identifier',
  ],
])("refuses a dependency whose manifest is %s", (manifest, expected) => {
  expect(() => collectLibraries(["bad"], { "node_modules/bad/package.json": manifest })).toThrow(
    expected,
  );
});
