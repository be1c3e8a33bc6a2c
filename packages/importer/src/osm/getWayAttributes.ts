import { EdgeFlag, MAX_MOTOR_SPEED_KPH, Permission } from "@thonder/transit";

import type { WayAttributes } from "../streets";
import { getExplicitAccess, hasAccess, hasTagValue } from "./accessTags";
import { HIGHWAY_CLASSES, type HighwayClass } from "./highwayClasses";
import type { OsmTags } from "./osmElements";

const TRACK_TYPES = ["rail", "light_rail", "subway", "tram", "narrow_gauge", "monorail"];
const CYCLEWAY_KEYS = ["cycleway", "cycleway:both", "cycleway:left", "cycleway:right"];
const BUSWAY_KEYS = ["busway", "busway:left", "busway:right"];
const KPH_PER_MPH = 1.609;
/** Junctions, signals and traffic keep the mean speed below the limit. */
const MEAN_SHARE_OF_SPEED_LIMIT = 0.75;
const MIN_SPEED_KPH = 5;

/** 1 is the order of the way's nodes, -1 is against it, and 0 is both. */
type Direction = 1 | -1 | 0;

function parseOneway(value: string | undefined): Direction | undefined {
  if (value === undefined) return undefined;
  if (["yes", "true", "1"].includes(value)) return 1;
  return ["-1", "reverse"].includes(value) ? -1 : 0;
}

function hasContraflowLane(tags: OsmTags, keys: readonly string[]): boolean {
  return keys.some((key) => tags.get(key)?.startsWith("opposite"));
}

function hasContraflowBusLane(tags: OsmTags): boolean {
  return (
    hasContraflowLane(tags, BUSWAY_KEYS) ||
    Number(tags.get("lanes:psv:backward") ?? tags.get("lanes:bus:backward")) > 0
  );
}

/** Returns the `Permission` bits that one-way rules forbid in `direction`. */
function getWrongWayPermissions(tags: OsmTags, direction: Direction): number {
  const isImplied =
    hasTagValue(tags, "junction", "roundabout", "circular") || tags.get("highway") === "motorway";
  const car = parseOneway(tags.get("oneway")) ?? (isImplied ? 1 : 0);
  const bicycle =
    parseOneway(tags.get("oneway:bicycle")) ?? (hasContraflowLane(tags, CYCLEWAY_KEYS) ? 0 : car);
  const bus =
    parseOneway(tags.get("oneway:bus") ?? tags.get("oneway:psv")) ??
    (hasContraflowBusLane(tags) ? 0 : car);
  return (
    (car === -direction ? Permission.car : 0) |
    (bicycle === -direction ? Permission.ride : 0) |
    (bus === -direction ? Permission.bus : 0)
  );
}

function getPermissions(tags: OsmTags, highway: HighwayClass, direction: Direction): number {
  const isMotorRoad = tags.get("motorroad") === "yes";
  const hasSteps = tags.get("highway") === "steps";
  const canWalk = hasAccess(tags, "foot", highway.foot && !isMotorRoad);
  let permissions = 0;
  if (canWalk) permissions |= Permission.walk;
  if (canWalk && !hasSteps && tags.get("wheelchair") !== "no")
    permissions |= Permission.stepFreeWalk;
  if (!hasSteps && hasAccess(tags, "bicycle", highway.bicycle && !isMotorRoad))
    permissions |= Permission.ride;
  if (hasAccess(tags, "car", highway.motor)) permissions |= Permission.car;
  // Bus stations and bus gates are often tagged as private or closed, with no exception for buses.
  if (getExplicitAccess(tags, "bus") ?? highway.motor) permissions |= Permission.bus;
  permissions &= ~getWrongWayPermissions(tags, direction);
  return permissions & Permission.ride || (canWalk && !hasSteps)
    ? permissions | Permission.bike
    : permissions;
}

function getSpeedKph(tags: OsmTags, { speedKph }: HighwayClass): number {
  const match = /^(\d+)( ?mph)?$/.exec(tags.get("maxspeed") ?? "");
  if (match === null) return speedKph;
  const limitKph = Number(match[1]) * (match[2] === undefined ? 1 : KPH_PER_MPH);
  return Math.max(
    MIN_SPEED_KPH,
    Math.min(speedKph, Math.round(limitKph * MEAN_SHARE_OF_SPEED_LIMIT)),
  );
}

function isAtGroundLevel(tags: OsmTags): boolean {
  return ["bridge", "tunnel"].every((key) => (tags.get(key) ?? "no") === "no");
}

function getHighwayAttributes(tags: OsmTags, highway: HighwayClass): WayAttributes | null {
  const forwardPermissions = getPermissions(tags, highway, 1);
  const backwardPermissions = getPermissions(tags, highway, -1);
  const permissions = forwardPermissions | backwardPermissions;
  if (permissions === 0) return null;

  const isMotorOnly = highway.isMainRoad && (permissions & Permission.walk) === 0;
  const hasCycleLane = CYCLEWAY_KEYS.some((key) =>
    hasTagValue(tags, key, "lane", "track", "share_busway"),
  );
  let flags = 0;
  if (highway.motor && isAtGroundLevel(tags))
    flags |= isMotorOnly ? EdgeFlag.barrier : EdgeFlag.road;
  if (tags.get("highway") === "steps") flags |= EdgeFlag.steps;
  if (highway.isMainRoad && !hasCycleLane) flags |= EdgeFlag.heavyTraffic;
  return {
    // Only a main road has its number on signs.
    name: tags.get("name") ?? (highway.isMainRoad ? tags.get("ref") : undefined) ?? null,
    forwardPermissions,
    backwardPermissions,
    snapPermissions:
      isMotorOnly || tags.get("tunnel") === "yes" ? permissions & Permission.bus : permissions,
    flags,
    speedKph: getSpeedKph(tags, highway),
    isSidewalk: tags.get("footway") === "sidewalk",
  };
}

function getBarrierAttributes(tags: OsmTags, permissions: number, flags: number): WayAttributes {
  return {
    name: null,
    forwardPermissions: permissions,
    backwardPermissions: permissions,
    snapPermissions: permissions,
    flags: tags.get("railway") !== "tram" && isAtGroundLevel(tags) ? flags : 0,
    // Sidings, yards and crossovers have a `service` tag; a lower speed keeps trains off them.
    speedKph: tags.has("service") ? MAX_MOTOR_SPEED_KPH / 2 : MAX_MOTOR_SPEED_KPH,
    isSidewalk: false,
  };
}

/** Returns how a way may be used, or null for one that is no part of the street graph. */
export function getWayAttributes(tags: OsmTags): WayAttributes | null {
  const highway = HIGHWAY_CLASSES.get(
    tags.get("highway") ?? (tags.get("railway") === "platform" ? "platform" : ""),
  );
  if (highway !== undefined) return getHighwayAttributes(tags, highway);
  if (hasTagValue(tags, "railway", ...TRACK_TYPES))
    return getBarrierAttributes(tags, Permission.rail, EdgeFlag.barrier);
  const isWater =
    hasTagValue(tags, "waterway", "river", "canal") || tags.get("natural") === "coastline";
  return isWater ? getBarrierAttributes(tags, 0, EdgeFlag.barrier | EdgeFlag.water) : null;
}
