import type { DatasetStamp } from "@thonder/domain";

import {
  calculateChecksum,
  DATASET_FORMAT_VERSION,
  type DatasetHeader,
  type DatasetMetadata,
  MAGIC_NUMBER,
  PREAMBLE_BYTES,
  type SectionLocation,
} from "./datasetFormat";
import type { Section, SectionDefinition } from "./section";
import { decodeSection } from "./sectionCodec";

/** Synchronous random access to the bytes of a dataset file. */
export interface DatasetReader {
  byteLength: number;
  readBytes(byteOffset: number, byteLength: number): ArrayBuffer;
}

export class DatasetError extends Error {
  override readonly name = "DatasetError";

  constructor(cause: string) {
    super(`${cause}. Rebuild it with "npm run data:build -- --sources FILE --output FILE".`);
  }
}

/** An open dataset file. Each section is read and verified on first use. */
export class Dataset {
  readonly metadata: DatasetMetadata;
  readonly stamp: DatasetStamp;
  private readonly reader: DatasetReader;
  private readonly locations: DatasetHeader["sections"];
  private readonly bodyOffset: number;
  private readonly sections = new Map<SectionDefinition, unknown>();

  constructor(reader: DatasetReader) {
    this.reader = reader;
    if (reader.byteLength < PREAMBLE_BYTES)
      throw new DatasetError(`dataset is truncated at ${reader.byteLength} bytes`);
    const [magicNumber, formatVersion, byteLength, checksum] = new Uint32Array(
      reader.readBytes(0, PREAMBLE_BYTES),
    );
    if (magicNumber !== MAGIC_NUMBER) throw new DatasetError("file is not a Thonder dataset");
    if (formatVersion !== DATASET_FORMAT_VERSION) {
      throw new DatasetError(
        `dataset has format version ${formatVersion}, expected ${DATASET_FORMAT_VERSION}`,
      );
    }
    const headerBytes = this.readVerifiedBytes("header", PREAMBLE_BYTES, {
      byteOffset: 0,
      byteLength,
      checksum,
    });
    const header = JSON.parse(new TextDecoder().decode(headerBytes)) as DatasetHeader;
    this.metadata = header.metadata;
    this.stamp = { datasetVersion: header.metadata.datasetVersion, sample: header.metadata.sample };
    this.locations = header.sections;
    this.bodyOffset = PREAMBLE_BYTES + byteLength;
  }

  static fromBytes(bytes: Uint8Array): Dataset {
    return new Dataset({
      byteLength: bytes.length,
      readBytes: (byteOffset, byteLength) =>
        new Uint8Array(bytes.subarray(byteOffset, byteOffset + byteLength)).buffer,
    });
  }

  hasSection({ name }: SectionDefinition): boolean {
    return Object.hasOwn(this.locations, name);
  }

  getSection<Definition extends SectionDefinition>(definition: Definition): Section<Definition> {
    let section = this.sections.get(definition);
    if (section === undefined) {
      const { name } = definition;
      if (!this.hasSection(definition)) throw new DatasetError(`dataset has no section "${name}"`);
      section = decodeSection(
        definition,
        this.readVerifiedBytes(`section "${name}"`, this.bodyOffset, this.locations[name]),
      );
      this.sections.set(definition, section);
    }
    return section as Section<Definition>;
  }

  /** Throws a `DatasetError` if any section is truncated or fails its checksum. */
  verifySections(): void {
    for (const [name, location] of Object.entries(this.locations))
      this.readVerifiedBytes(`section "${name}"`, this.bodyOffset, location);
  }

  private readVerifiedBytes(
    label: string,
    baseOffset: number,
    { byteOffset, byteLength, checksum }: SectionLocation,
  ): ArrayBuffer {
    if (baseOffset + byteOffset + byteLength > this.reader.byteLength)
      throw new DatasetError(`dataset ${label} is truncated`);
    const buffer = this.reader.readBytes(baseOffset + byteOffset, byteLength);
    if (byteLength % 8 !== 0 || calculateChecksum(buffer) !== checksum)
      throw new DatasetError(`dataset ${label} is corrupt: checksum mismatch`);
    return buffer;
  }
}

/** Returns a function that computes `createValue(dataset)` once per dataset. */
export function memoizePerDataset<Value extends object>(
  createValue: (dataset: Dataset) => Value,
): (dataset: Dataset) => Value {
  const values = new WeakMap<Dataset, Value>();
  return (dataset) => {
    let value = values.get(dataset);
    if (value === undefined) {
      value = createValue(dataset);
      values.set(dataset, value);
    }
    return value;
  };
}
