export type OsmTags = ReadonlyMap<string, string>;

export interface OsmWay {
  id: number;
  tags: OsmTags;
  nodeIds: number[];
}

export interface OsmRelation {
  id: number;
  tags: OsmTags;
  wayIds: number[];
}

/** The elements of one file block. Nodes are columns, since few of them have tags. */
export interface OsmBlock {
  nodeIds: number[];
  nodeLats: number[];
  nodeLons: number[];
  /** Keyed by index into the node columns. */
  nodeTags: Map<number, OsmTags>;
  ways: OsmWay[];
  relations: OsmRelation[];
}
