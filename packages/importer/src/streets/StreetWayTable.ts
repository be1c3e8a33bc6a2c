import type { Position } from "@thonder/domain";
import { MICRODEGREES_PER_DEGREE } from "@thonder/transit";

import { GrowableColumn } from "../columns/GrowableColumn";

export interface WayAttributes {
  name: string | null;
  /** `Permission` bits for travel in the order of the way's nodes, and against it. */
  forwardPermissions: number;
  backwardPermissions: number;
  /** The `Permission` bits of the modes that may start or end on the way. */
  snapPermissions: number;
  /** `EdgeFlag` bits. */
  flags: number;
  speedKph: number;
  /** An unnamed sidewalk takes the name of the road beside it. */
  isSidewalk: boolean;
}

export interface WayNode extends Position {
  /** Ways that share an id meet there. */
  id: number;
  /** The `Permission` bits of the modes that cannot pass the node. */
  blockedPermissions: number;
}

/** The streets, paths, tracks and rivers of one source, stored by column. */
export class StreetWayTable {
  readonly nodeIds = new GrowableColumn(Float64Array);
  private readonly lats = new GrowableColumn(Int32Array);
  private readonly lons = new GrowableColumn(Int32Array);
  private readonly blockedPermissions = new GrowableColumn(Uint8Array);
  private readonly nodeCounts = new GrowableColumn(Int32Array);
  private readonly attributes: WayAttributes[] = [];

  get wayCount(): number {
    return this.attributes.length;
  }

  /** `nodes` has at least two entries. */
  addWay(attributes: WayAttributes, nodes: readonly WayNode[]): void {
    this.attributes.push(attributes);
    this.nodeCounts.push(nodes.length);
    for (const { id, lat, lon, blockedPermissions } of nodes) {
      this.nodeIds.push(id);
      this.lats.push(Math.round(lat * MICRODEGREES_PER_DEGREE));
      this.lons.push(Math.round(lon * MICRODEGREES_PER_DEGREE));
      this.blockedPermissions.push(blockedPermissions);
    }
  }

  forEachWay(visitWay: (attributes: WayAttributes, nodes: WayNode[]) => void): void {
    let index = 0;
    for (const [wayIndex, attributes] of this.attributes.entries()) {
      const nodes: WayNode[] = [];
      for (; nodes.length < this.nodeCounts.values[wayIndex]; index++) {
        nodes.push({
          id: this.nodeIds.values[index],
          lat: this.lats.values[index] / MICRODEGREES_PER_DEGREE,
          lon: this.lons.values[index] / MICRODEGREES_PER_DEGREE,
          blockedPermissions: this.blockedPermissions.values[index],
        });
      }
      visitWay(attributes, nodes);
    }
  }
}
