import { Permission } from "@thonder/transit";

import { getExplicitAccess, hasAccess, hasTagValue } from "./accessTags";
import type { OsmTags } from "./osmElements";

const FOOT_ONLY_BARRIERS = ["stile", "kissing_gate", "turnstile", "full-height_turnstile"];
const MOTOR_BARRIERS = [
  ...FOOT_ONLY_BARRIERS,
  "bollard",
  "block",
  "cycle_barrier",
  "motorcycle_barrier",
  "jersey_barrier",
  "planter",
  "chain",
  "step",
];

/** Returns the `Permission` bits of the modes that cannot pass a node. */
export function getBlockedPermissions(tags: OsmTags): number {
  const barrier = tags.get("barrier");
  if (barrier === undefined) return 0;
  const isUnlocked = tags.get("locked") !== "yes";
  const isFootOnly = FOOT_ONLY_BARRIERS.includes(barrier);
  const admitsMotors = !MOTOR_BARRIERS.includes(barrier);
  const hasStep = barrier === "step" || tags.get("kerb") === "raised";

  const canWalk = hasAccess(tags, "foot", isUnlocked);
  const admitsWheelchairs =
    hasTagValue(tags, "wheelchair", "yes", "designated") ||
    !(isFootOnly || hasStep || tags.get("wheelchair") === "no");
  let blocked = 0;
  if (!canWalk) blocked |= Permission.walk;
  if (!canWalk || !admitsWheelchairs) blocked |= Permission.stepFreeWalk;
  if (getExplicitAccess(tags, "bicycle") !== true && (!canWalk || isFootOnly))
    blocked |= Permission.bike;
  if (!hasAccess(tags, "car", isUnlocked && admitsMotors)) blocked |= Permission.car;
  // A gate on a bus route opens for the bus, whatever its general access.
  if (!(getExplicitAccess(tags, "bus") ?? (admitsMotors || tags.get("bollard") === "rising")))
    blocked |= Permission.bus;
  return blocked;
}
