import { deflateSync } from "node:zlib";

import Pbf from "pbf";

import type { OsmBlock, OsmTags } from "../../packages/importer/src/osm/osmElements";

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values: readonly number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeDegrees(degrees: number): number {
  return Math.round(degrees * 1e7);
}

export function encodePrimitiveBlock(
  block: OsmBlock,
  nodeEncoding: "dense" | "plain" = "dense",
): Uint8Array {
  const stringIndexes = new Map([["", 0]]);
  const group = new Pbf();

  function getStringIndex(text: string): number {
    if (!stringIndexes.has(text)) stringIndexes.set(text, stringIndexes.size);
    return stringIndexes.get(text)!;
  }

  function writeElement(field: number, tags: OsmTags = new Map(), writeFields: () => void): void {
    group.writeMessage(
      field,
      () => {
        writeFields();
        group.writePackedVarint(2, [...tags.keys()].map(getStringIndex));
        group.writePackedVarint(3, [...tags.values()].map(getStringIndex));
      },
      null,
    );
  }

  if (nodeEncoding === "dense") {
    writeElement(2, undefined, () => {
      group.writePackedSVarint(1, encodeDeltas(block.nodeIds));
      group.writePackedSVarint(8, encodeDeltas(block.nodeLats.map(encodeDegrees)));
      group.writePackedSVarint(9, encodeDeltas(block.nodeLons.map(encodeDegrees)));
      const strings = block.nodeIds.flatMap((_id, index) =>
        [...(block.nodeTags.get(index) ?? []), ""].flat(),
      );
      group.writePackedVarint(10, strings.map(getStringIndex));
    });
  } else {
    for (const [index, id] of block.nodeIds.entries()) {
      writeElement(1, block.nodeTags.get(index), () => {
        group.writeSVarintField(1, id);
        group.writeSVarintField(8, encodeDegrees(block.nodeLats[index]));
        group.writeSVarintField(9, encodeDegrees(block.nodeLons[index]));
      });
    }
  }
  for (const { id, tags, nodeIds } of block.ways) {
    writeElement(3, tags, () => {
      group.writeVarintField(1, id);
      group.writePackedSVarint(8, encodeDeltas(nodeIds));
    });
  }
  for (const { id, tags, wayIds } of block.relations) {
    writeElement(4, tags, () => {
      group.writeVarintField(1, id);
      group.writePackedSVarint(9, encodeDeltas(wayIds));
      group.writePackedVarint(
        10,
        wayIds.map(() => 1),
      );
    });
  }

  return encodeMessage((pbf) => {
    pbf.writeMessage(
      1,
      () => [...stringIndexes.keys()].forEach((text) => pbf.writeStringField(1, text)),
      null,
    );
    pbf.writeBytesField(2, group.finish());
  });
}

function encodeFileBlock(type: string, data: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => pbf.writeBytesField(3, deflateSync(data)));
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

/** Wraps the results of `encodePrimitiveBlock` into the bytes of a file. */
export function encodeOsmPbf(
  blocks: readonly Uint8Array[],
  requiredFeature = "DenseNodes",
): Buffer {
  const header = encodeMessage((pbf) => pbf.writeStringField(4, requiredFeature));
  return Buffer.concat([
    encodeFileBlock("OSMHeader", header),
    ...blocks.map((block) => encodeFileBlock("OSMData", block)),
  ]);
}
