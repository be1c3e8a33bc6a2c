import type { OsmTags } from "./osmElements";

/** Per class of road user: its access keys, the most specific first. */
const ACCESS_KEYS = {
  foot: ["foot"],
  bicycle: ["bicycle", "vehicle"],
  car: ["motorcar", "motor_vehicle", "vehicle"],
  bus: ["bus", "psv"],
};
type RoadUser = keyof typeof ACCESS_KEYS;

const ALLOWING_VALUES = new Set([
  "yes",
  "designated",
  "official",
  "permissive",
  "destination",
  "customers",
]);
const REFUSING_VALUES = new Set([
  "no",
  "private",
  "permit",
  "military",
  "emergency",
  "delivery",
  "agricultural",
  "forestry",
  "use_sidepath",
  "dismount",
]);

/** Returns what the tags for `user` itself say, or undefined when they say nothing. */
export function getExplicitAccess(tags: OsmTags, user: RoadUser): boolean | undefined {
  for (const key of ACCESS_KEYS[user]) {
    const value = tags.get(key) ?? "";
    if (ALLOWING_VALUES.has(value)) return true;
    if (REFUSING_VALUES.has(value)) return false;
  }
  return undefined;
}

/** The general `access` key only restricts: `access=yes` does not open a footway to cars. */
export function hasAccess(tags: OsmTags, user: RoadUser, isAllowedByDefault: boolean): boolean {
  return (
    getExplicitAccess(tags, user) ??
    (isAllowedByDefault && !REFUSING_VALUES.has(tags.get("access") ?? ""))
  );
}

export function hasTagValue(tags: OsmTags, key: string, ...values: string[]): boolean {
  const value = tags.get(key);
  return value !== undefined && values.includes(value);
}
