import type { OsmBlock, OsmRelation, OsmTags, OsmWay } from "./osmElements";
import { StrictPbf } from "./StrictPbf";

// Field numbers are those of osmformat.proto.
const BlockField = { stringTable: 1, group: 2, granularity: 17, latOffset: 19, lonOffset: 20 };
const GroupField = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ElementField = { id: 1, keys: 2, values: 3 };
const NodeField = { lat: 8, lon: 9, denseTags: 10 };
const WayField = { nodeIds: 8 };
const RelationField = { memberIds: 9, memberTypes: 10 };
const STRING_FIELD = 1;
const WAY_MEMBER_TYPE = 1;
const NANODEGREES_PER_DEGREE = 1e9;

interface BlockContext {
  strings: string[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

function readContext(pbf: StrictPbf): BlockContext {
  const context: BlockContext = {
    strings: [],
    groups: [],
    granularity: 100,
    latOffset: 0,
    lonOffset: 0,
  };
  return pbf.readFields((field) => {
    if (field === BlockField.stringTable) {
      pbf.readMessage((tableField, strings) => {
        if (tableField === STRING_FIELD) strings.push(pbf.readString());
      }, context.strings);
    } else if (field === BlockField.group) context.groups.push(pbf.readBytes());
    else if (field === BlockField.granularity) context.granularity = pbf.readVarint();
    else if (field === BlockField.latOffset) context.latOffset = pbf.readVarint(true);
    else if (field === BlockField.lonOffset) context.lonOffset = pbf.readVarint(true);
  }, context);
}

function getString({ strings }: BlockContext, index: number): string {
  if (!(index < strings.length)) throw new RangeError(`string index ${index} is out of range`);
  return strings[index];
}

function decodeDeltas(values: number[]): number[] {
  for (let index = 1; index < values.length; index++) values[index] += values[index - 1];
  return values;
}

/** Reads an element's message and returns its tags; `readField` receives the other fields. */
function readElement(
  pbf: StrictPbf,
  context: BlockContext,
  readField: (field: number) => void,
): OsmTags {
  const keys: number[] = [];
  const values: number[] = [];
  pbf.readMessage((field) => {
    if (field === ElementField.keys) pbf.readPackedVarint(keys);
    else if (field === ElementField.values) pbf.readPackedVarint(values);
    else readField(field);
  }, null);
  return new Map(
    keys.map((key, index) => [getString(context, key), getString(context, values[index])]),
  );
}

function addNode(
  block: OsmBlock,
  context: BlockContext,
  id: number,
  rawLat: number,
  rawLon: number,
): void {
  const lat = (context.latOffset + context.granularity * rawLat) / NANODEGREES_PER_DEGREE;
  const lon = (context.lonOffset + context.granularity * rawLon) / NANODEGREES_PER_DEGREE;
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))
    throw new RangeError(`node ${id} has invalid coordinates ${lat}, ${lon}`);
  block.nodeIds.push(id);
  block.nodeLats.push(lat);
  block.nodeLons.push(lon);
}

function readNode(pbf: StrictPbf, context: BlockContext, block: OsmBlock): void {
  const node = { id: 0, lat: NaN, lon: NaN };
  const tags = readElement(pbf, context, (field) => {
    if (field === ElementField.id) node.id = pbf.readSVarint();
    else if (field === NodeField.lat) node.lat = pbf.readSVarint();
    else if (field === NodeField.lon) node.lon = pbf.readSVarint();
  });
  if (tags.size > 0) block.nodeTags.set(block.nodeIds.length, tags);
  addNode(block, context, node.id, node.lat, node.lon);
}

function readDenseNodes(pbf: StrictPbf, context: BlockContext, block: OsmBlock): void {
  const [ids, lats, lons, tagIndexes]: number[][] = [[], [], [], []];
  pbf.readMessage((field) => {
    if (field === ElementField.id) pbf.readPackedSVarint(ids);
    else if (field === NodeField.lat) pbf.readPackedSVarint(lats);
    else if (field === NodeField.lon) pbf.readPackedSVarint(lons);
    else if (field === NodeField.denseTags) pbf.readPackedVarint(tagIndexes);
  }, null);
  for (const column of [ids, lats, lons]) decodeDeltas(column);

  // `tagIndexes` holds each node's key and value pairs followed by 0, or is empty.
  let cursor = 0;
  for (let index = 0; index < ids.length; index++, cursor++) {
    if (tagIndexes[cursor] > 0) {
      const tags = new Map<string, string>();
      for (; tagIndexes[cursor] > 0; cursor += 2)
        tags.set(
          getString(context, tagIndexes[cursor]),
          getString(context, tagIndexes[cursor + 1]),
        );
      block.nodeTags.set(block.nodeIds.length, tags);
    }
    addNode(block, context, ids[index], lats[index], lons[index]);
  }
}

function readWay(pbf: StrictPbf, context: BlockContext): OsmWay {
  let id = 0;
  const nodeIds: number[] = [];
  const tags = readElement(pbf, context, (field) => {
    if (field === ElementField.id) id = pbf.readVarint(true);
    else if (field === WayField.nodeIds) pbf.readPackedSVarint(nodeIds);
  });
  return { id, tags, nodeIds: decodeDeltas(nodeIds) };
}

function readRelation(pbf: StrictPbf, context: BlockContext): OsmRelation {
  let id = 0;
  const memberIds: number[] = [];
  const memberTypes: number[] = [];
  const tags = readElement(pbf, context, (field) => {
    if (field === ElementField.id) id = pbf.readVarint(true);
    else if (field === RelationField.memberIds) pbf.readPackedSVarint(memberIds);
    else if (field === RelationField.memberTypes) pbf.readPackedVarint(memberTypes);
  });
  const wayIds = decodeDeltas(memberIds).filter(
    (_, index) => memberTypes[index] === WAY_MEMBER_TYPE,
  );
  return { id, tags, wayIds };
}

/** Decodes a `PrimitiveBlock` message, and throws if it is malformed. */
export function decodePrimitiveBlock(bytes: Uint8Array): OsmBlock {
  const context = readContext(new StrictPbf(bytes));
  const block: OsmBlock = {
    nodeIds: [],
    nodeLats: [],
    nodeLons: [],
    nodeTags: new Map(),
    ways: [],
    relations: [],
  };
  for (const group of context.groups) {
    const pbf = new StrictPbf(group);
    pbf.readFields((field) => {
      if (field === GroupField.node) readNode(pbf, context, block);
      else if (field === GroupField.denseNodes) readDenseNodes(pbf, context, block);
      else if (field === GroupField.way) block.ways.push(readWay(pbf, context));
      else if (field === GroupField.relation) block.relations.push(readRelation(pbf, context));
    }, null);
  }
  return block;
}
