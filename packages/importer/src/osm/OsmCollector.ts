import type { Position } from "@thonder/domain";
import { Permission } from "@thonder/transit";

import type { PlaceRecord } from "../network/placeRecord";
import { StreetWayTable, type WayNode } from "../streets";
import { describePlaces } from "./describePlaces";
import { getBlockedPermissions } from "./getBlockedPermissions";
import { getWayAttributes } from "./getWayAttributes";
import type { NetworkArea } from "./NetworkArea";
import type { OsmBlock, OsmTags, OsmWay } from "./osmElements";
import { createUnsortedError, PositionTable } from "./PositionTable";
import { StreetGrouper } from "./StreetGrouper";

const UK_POSTCODE_PATTERN = /^[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/;

export interface OsmExtract {
  streetWays: StreetWayTable;
  placeRecords: PlaceRecord[];
}

/** Gathers the streets and places inside an area in one pass; nothing outside it is retained. */
export class OsmCollector {
  private readonly sourceId: string;
  private readonly fileName: string;
  private readonly area: NetworkArea;
  private readonly nodePositions: PositionTable;
  private readonly wayCentres: PositionTable;
  private readonly blockedPermissionsByNodeId = new Map<number, number>();
  private readonly streetWays = new StreetWayTable();
  private readonly streetGrouper = new StreetGrouper();
  private readonly placeRecords: PlaceRecord[] = [];
  private readonly postcodes = new Set<string>();
  private hasReadWay = false;

  constructor(sourceId: string, fileName: string, area: NetworkArea) {
    this.sourceId = sourceId;
    this.fileName = fileName;
    this.area = area;
    this.nodePositions = new PositionTable(fileName);
    this.wayCentres = new PositionTable(fileName);
  }

  addBlock({ nodeIds, nodeLats, nodeLons, nodeTags, ways, relations }: OsmBlock): void {
    if (this.hasReadWay && nodeIds.length > 0) throw createUnsortedError(this.fileName, nodeIds[0]);
    for (let index = 0; index < nodeIds.length; index++) {
      if (this.area.containsCoordinates(nodeLats[index], nodeLons[index]))
        this.nodePositions.addPosition(nodeIds[index], nodeLats[index], nodeLons[index]);
    }
    for (const [index, tags] of nodeTags) this.addTaggedNode(nodeIds[index], tags);
    for (const way of ways) this.addWay(way);
    for (const { id, tags, wayIds } of relations) {
      const centre =
        tags.get("type") === "multipolygon" ? this.wayCentres.findCentre(wayIds) : null;
      if (centre !== null) this.addPlaces(`r${id}`, tags, centre);
    }
  }

  finishExtract(): OsmExtract {
    for (const { wayId, ...street } of this.streetGrouper.extractStreets())
      this.placeRecords.push({
        id: `${this.sourceId}:street-w${wayId}`,
        kind: "street",
        ...street,
      });
    return { streetWays: this.streetWays, placeRecords: this.placeRecords };
  }

  private addTaggedNode(id: number, tags: OsmTags): void {
    const position = this.nodePositions.findPosition(id);
    if (position === null) return;
    const blockedPermissions = getBlockedPermissions(tags);
    if (blockedPermissions !== 0) this.blockedPermissionsByNodeId.set(id, blockedPermissions);
    this.addPlaces(`n${id}`, tags, position);
  }

  private addWay({ id, tags, nodeIds }: OsmWay): void {
    this.hasReadWay = true;
    const centre = this.nodePositions.findCentre(nodeIds);
    if (centre === null) return;
    this.wayCentres.addPosition(id, centre.lat, centre.lon);
    this.addPlaces(`w${id}`, tags, centre);

    const attributes = getWayAttributes(tags);
    if (attributes === null) return;
    for (const nodes of this.splitAtMissingNodes(nodeIds)) {
      this.streetWays.addWay(attributes, nodes);
      if (
        attributes.name !== null &&
        tags.has("name") &&
        attributes.snapPermissions & Permission.walk
      )
        this.streetGrouper.addWay(id, attributes.name, nodes);
    }
  }

  /** A way that leaves the area and returns must not be joined across the gap. */
  private splitAtMissingNodes(nodeIds: readonly number[]): WayNode[][] {
    const parts: WayNode[][] = [[]];
    for (const id of nodeIds) {
      const position = this.nodePositions.findPosition(id);
      const blockedPermissions = this.blockedPermissionsByNodeId.get(id) ?? 0;
      if (position === null) parts.push([]);
      else
        parts[parts.length - 1].push({
          id,
          lat: position.lat,
          lon: position.lon,
          blockedPermissions,
        });
    }
    return parts.filter((nodes) => nodes.length > 1);
  }

  private addPlaces(elementId: string, tags: OsmTags, position: Position): void {
    for (const description of describePlaces(tags))
      this.placeRecords.push({
        id: `${this.sourceId}:${description.kind}-${elementId}`,
        ...position,
        ...description,
      });

    const postcode = tags.get("addr:postcode")?.trim().toUpperCase();
    if (
      postcode === undefined ||
      !UK_POSTCODE_PATTERN.test(postcode) ||
      this.postcodes.has(postcode)
    )
      return;
    this.postcodes.add(postcode);
    const id = `${this.sourceId}:postcode-${postcode.replace(" ", "")}`;
    this.placeRecords.push({ id, ...position, kind: "postcode", name: postcode });
  }
}
