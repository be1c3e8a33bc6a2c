import {
  type DirectionStep,
  formatRegionalTime,
  type Place,
  type StreetLeg,
} from "@thonder/domain";

import { joinDetails } from "@/lib/format";

import { detailStrings as strings } from "../strings";

export function describeDirection(
  { turn, streetName, hasSteps }: DirectionStep,
  mode: StreetLeg["mode"],
): string {
  return joinDetails([
    `${strings.turns[turn]} ${streetName ?? strings.unnamedWay[mode]}`,
    hasSteps && strings.steps,
  ]);
}

/** Returns null unless the count comes from a feed, since a bundled count says nothing about today. */
function describeDockCount(
  { bikeAvailability }: Place,
  field: "freeBikes" | "emptyDocks",
): string | null {
  if (!bikeAvailability?.updatedAt || bikeAvailability[field] === null) return null;
  return `${strings[field](bikeAvailability[field])} ${strings.countsAt(formatRegionalTime(bikeAvailability.updatedAt))}`;
}

/** Lists what to do with the car or bike on the leg at `legIndex`. */
export function listVehicleInstructions(
  { carPark, bikeShare, ownBike, toName }: StreetLeg,
  legIndex: number,
): string[] {
  if (carPark) return [legIndex === 0 ? strings.parkAt(carPark.name) : strings.collectCar];
  if (ownBike === "parked") return [strings.leaveBikeAt(toName)];
  if (ownBike === "onTrain" && legIndex === 0) return [strings.takeBikeOnTrain];
  if (!bikeShare) return [];
  const { pickUp, dropOff } = bikeShare;
  return [
    joinDetails([strings.pickUpBike, describeDockCount(pickUp, "freeBikes")]),
    joinDetails([strings.dropOffBike(dropOff.name), describeDockCount(dropOff, "emptyDocks")]),
  ];
}
