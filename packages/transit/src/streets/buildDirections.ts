import {
  type DirectionStep,
  getBearingDegrees,
  getDistanceMetres,
  type Position,
} from "@thonder/domain";

/** A shorter stretch, such as a road crossing, gets no instruction of its own. */
const MIN_STEP_METRES = 20;
/** A bearing is taken over this distance, so that a flared junction does not hide a turn. */
const BEARING_BASE_METRES = 15;
const MAX_STRAIGHT_DEGREES = 25;
const MAX_SLIGHT_TURN_DEGREES = 55;
const MAX_TURN_DEGREES = 160;

/** A part of a route that has one name. */
export interface RouteStretch {
  streetName: string | null;
  hasSteps: boolean;
  distanceMetres: number;
  points: Position[];
}

function getInitialBearing(points: readonly Position[]): number {
  const target = points.find((point) => getDistanceMetres(points[0], point) >= BEARING_BASE_METRES);
  return getBearingDegrees(points[0], target ?? points[points.length - 1]);
}

function getTurn(from: RouteStretch, to: RouteStretch): DirectionStep["turn"] {
  const backBearing = getInitialBearing([...from.points].reverse());
  const clockwiseDegrees = ((getInitialBearing(to.points) - backBearing + 360) % 360) - 180;
  const degrees = Math.abs(clockwiseDegrees);
  if (degrees <= MAX_STRAIGHT_DEGREES) return "straight";
  if (degrees > MAX_TURN_DEGREES) return "uTurn";
  if (degrees <= MAX_SLIGHT_TURN_DEGREES)
    return clockwiseDegrees > 0 ? "slightRight" : "slightLeft";
  return clockwiseDegrees > 0 ? "right" : "left";
}

function isContinuation(previous: RouteStretch, next: RouteStretch): boolean {
  if (previous.streetName !== next.streetName || previous.hasSteps !== next.hasSteps) return false;
  // Without a name to follow, each turn needs an instruction.
  return (
    next.streetName !== null ||
    next.hasSteps ||
    !["left", "right"].includes(getTurn(previous, next))
  );
}

function joinContinuations(stretches: readonly RouteStretch[]): RouteStretch[] {
  const result: RouteStretch[] = [];
  for (const stretch of stretches) {
    const previous = result.at(-1);
    if (previous !== undefined && isContinuation(previous, stretch)) {
      previous.distanceMetres += stretch.distanceMetres;
      previous.points.push(...stretch.points);
    } else result.push({ ...stretch, points: [...stretch.points] });
  }
  return result;
}

/** Drops the short stretches, adding the length of each to the next one that is kept. */
function dropShortStretches(stretches: readonly RouteStretch[]): RouteStretch[] {
  const minMetres = Math.min(
    MIN_STEP_METRES,
    Math.max(...stretches.map(({ distanceMetres }) => distanceMetres)),
  );
  const result: RouteStretch[] = [];
  let distanceMetres = 0;
  for (const stretch of stretches) {
    distanceMetres += stretch.distanceMetres;
    if (stretch.distanceMetres < minMetres && !stretch.hasSteps) continue;
    result.push({ ...stretch, distanceMetres });
    distanceMetres = 0;
  }
  return result;
}

/**
 * Returns one instruction per street. The first includes `leadInMetres`, the way to the first
 * stretch, and the last takes the remainder, so that the distances add up to `totalMetres`.
 */
export function buildDirections(
  stretches: readonly RouteStretch[],
  leadInMetres: number,
  totalMetres: number,
): DirectionStep[] {
  const steps = joinContinuations(dropShortStretches(joinContinuations(stretches)));
  let endMetres = leadInMetres;
  return steps.map((step, index) => {
    const startMetres = index === 0 ? 0 : endMetres;
    endMetres = index === steps.length - 1 ? totalMetres : endMetres + step.distanceMetres;
    return {
      turn: index === 0 ? "start" : getTurn(steps[index - 1], step),
      streetName: step.streetName,
      distanceMetres: Math.round(endMetres) - Math.round(startMetres),
      hasSteps: step.hasSteps,
    };
  });
}
