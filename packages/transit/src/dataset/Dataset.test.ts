import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { Dataset, DatasetError, memoizePerDataset } from "./Dataset";
import { DATASET_FORMAT_VERSION, type DatasetMetadata } from "./datasetFormat";
import { encodeDataset } from "./encodeDataset";
import { encodeSection } from "./sectionCodec";
import { buildSortOrder } from "./StringColumn";

const METADATA: DatasetMetadata = {
  datasetVersion: "v1",
  sample: true,
  timeZone: "Europe/London",
  bounds: [-8, 54, -5, 55],
  feeds: [],
  attributions: ["© Iarnród Éireann"],
};
const numbersSection = {
  name: "numbers",
  columns: {
    flags: "uint8",
    distances: "uint16",
    indexes: "int32",
    speeds: "float32",
    lats: "float64",
  },
} as const;
const namesSection = { name: "names", columns: { names: "string", sortOrder: "int32" } } as const;

function encodeNames(names: string[]) {
  return encodeDataset(METADATA, [
    encodeSection(namesSection, { names, sortOrder: buildSortOrder(names) }),
  ]);
}

describe("round trip", () => {
  it("returns the metadata and any numeric columns", () => {
    const columns = fc.record({
      flags: fc.uint8Array(),
      distances: fc.uint16Array(),
      indexes: fc.int32Array(),
      speeds: fc.float32Array(),
      lats: fc.float64Array(),
    });
    fc.assert(
      fc.property(columns, (input) => {
        const dataset = Dataset.fromBytes(
          encodeDataset(METADATA, [encodeSection(numbersSection, input)]),
        );
        expect(dataset.metadata).toEqual(METADATA);
        expect(dataset.getSection(numbersSection)).toEqual(input);
      }),
    );
  });

  it("returns and finds any strings", () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.string({ unit: "binary" }), { minLength: 1 }),
        ([absentName, ...input]) => {
          const { names, sortOrder } = Dataset.fromBytes(encodeNames(input)).getSection(
            namesSection,
          );
          expect(Array.from({ length: names.length }, (_, index) => names.get(index))).toEqual(
            input,
          );
          expect(input.map((name) => names.findIndex(name, sortOrder))).toEqual([...input.keys()]);
          expect(names.findIndex(absentName, sortOrder)).toBe(-1);
        },
      ),
      { examples: [[["absent", "\uFEFFBangor", ""]]] },
    );
  });
});

it("reads a section on first use, and only once", () => {
  const bytes = encodeNames(["Bangor"]);
  const readBytes = vi.fn(
    (byteOffset: number, byteLength: number) =>
      bytes.slice(byteOffset, byteOffset + byteLength).buffer,
  );
  const dataset = new Dataset({ byteLength: bytes.length, readBytes });
  readBytes.mockClear();
  expect(dataset.getSection(namesSection)).toBe(dataset.getSection(namesSection));
  expect(readBytes).toHaveBeenCalledOnce();
});

it("memoizes a value for each dataset", () => {
  const getValue = memoizePerDataset(() => ({}));
  const [first, second] = [[], []].map((names) => Dataset.fromBytes(encodeNames(names)));
  expect(getValue(first)).toBe(getValue(first));
  expect(getValue(second)).not.toBe(getValue(first));
});

describe("an unusable file", () => {
  const bytes = encodeNames(["Bangor", "Newry"]);

  it("is refused whichever byte is changed", () => {
    for (const [index, byte] of bytes.entries())
      expect(() =>
        Dataset.fromBytes(bytes.with(index, byte ^ 0x41)).getSection(namesSection),
      ).toThrow(DatasetError);
  });

  it("is refused wherever it is truncated", () => {
    for (const length of bytes.keys())
      expect(() => Dataset.fromBytes(bytes.subarray(0, length)).verifySections()).toThrow(
        /truncated.*npm run data:build/,
      );
  });

  it("names another format version and the command that rebuilds it", () => {
    expect(() => Dataset.fromBytes(bytes.with(4, 99))).toThrow(
      `dataset has format version 99, expected ${DATASET_FORMAT_VERSION}. Rebuild it with "npm run data:build`,
    );
  });

  it("names a file of another kind", () => {
    expect(() => Dataset.fromBytes(new TextEncoder().encode("stop_id,stop_name,stop_lat"))).toThrow(
      "file is not a Thonder dataset",
    );
  });

  it("names a missing section", () => {
    expect(() => Dataset.fromBytes(bytes).getSection(numbersSection)).toThrow(
      'dataset has no section "numbers"',
    );
  });
});
