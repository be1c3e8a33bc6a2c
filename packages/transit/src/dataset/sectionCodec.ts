import type { ColumnType, Section, SectionDefinition, SectionInput } from "./section";
import { StringColumn } from "./StringColumn";

// A section is a sequence of blocks: a uint32 byte length, 4 bytes of padding, then the content
// padded to 8 bytes. A numeric column is one block; a string column is offsets, then UTF-8 bytes.
const BLOCK_HEADER_BYTES = 8;

const ARRAY_TYPES = {
  uint8: Uint8Array,
  uint16: Uint16Array,
  int32: Int32Array,
  float32: Float32Array,
  float64: Float64Array,
};

export interface EncodedSection {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function alignByteLength(byteLength: number): number {
  return Math.ceil(byteLength / 8) * 8;
}

function encodeStrings(values: readonly string[]): ArrayBufferView[] {
  const encoder = new TextEncoder();
  // One UTF-16 code unit takes at most 3 bytes in UTF-8.
  const bytes = new Uint8Array(values.reduce((total, value) => total + value.length * 3, 0));
  const offsets = new Uint32Array(values.length + 1);
  for (const [index, value] of values.entries()) {
    offsets[index + 1] =
      offsets[index] + encoder.encodeInto(value, bytes.subarray(offsets[index])).written;
  }
  return [offsets, bytes.subarray(0, offsets[values.length])];
}

export function encodeSection<Definition extends SectionDefinition>(
  definition: Definition,
  input: SectionInput<Definition>,
): EncodedSection {
  const blocks = Object.entries(definition.columns).flatMap(([name, type]) =>
    type === "string"
      ? encodeStrings(input[name] as readonly string[])
      : [new ARRAY_TYPES[type](input[name] as ArrayLike<number>)],
  );
  const bytes = new Uint8Array(
    blocks.reduce(
      (total, block) => total + BLOCK_HEADER_BYTES + alignByteLength(block.byteLength),
      0,
    ),
  );
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const block of blocks) {
    view.setUint32(offset, block.byteLength, true);
    bytes.set(
      new Uint8Array(block.buffer, block.byteOffset, block.byteLength),
      offset + BLOCK_HEADER_BYTES,
    );
    offset += BLOCK_HEADER_BYTES + alignByteLength(block.byteLength);
  }
  return { name: definition.name, bytes };
}

/** Returns typed-array views over `buffer`; nothing is copied or parsed. */
export function decodeSection<Definition extends SectionDefinition>(
  definition: Definition,
  buffer: ArrayBuffer,
): Section<Definition> {
  const view = new DataView(buffer);
  let offset = 0;

  function readBlock(bytesPerElement: number): [ArrayBuffer, number, number] {
    const byteLength = view.getUint32(offset, true);
    const byteOffset = offset + BLOCK_HEADER_BYTES;
    offset = byteOffset + alignByteLength(byteLength);
    return [buffer, byteOffset, byteLength / bytesPerElement];
  }

  function readColumn(type: ColumnType): ArrayBufferView | StringColumn {
    if (type === "string")
      return new StringColumn(new Uint32Array(...readBlock(4)), new Uint8Array(...readBlock(1)));
    return new ARRAY_TYPES[type](...readBlock(ARRAY_TYPES[type].BYTES_PER_ELEMENT));
  }

  return Object.fromEntries(
    Object.entries(definition.columns).map(([name, type]) => [name, readColumn(type)]),
  ) as Section<Definition>;
}
