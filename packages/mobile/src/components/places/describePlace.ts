import { type Place, TRANSIT_MODE_BY_SERVICE_TYPE } from "@thonder/domain";

import { joinDetails } from "@/lib/format";

import { strings } from "./strings";

export function isStopOrStation({ kind }: Place): boolean {
  return kind === "stop" || kind === "station";
}

function describePlaceKind({ kind, category, serviceTypes = [] }: Place): string {
  if (kind === "bikeStation") return strings.bikeStation;
  if (kind === "address") return strings.categories[category ?? "house"];
  const modes = new Set(
    serviceTypes.map((serviceType) => TRANSIT_MODE_BY_SERVICE_TYPE[serviceType]),
  );
  if (modes.has("rail")) return modes.size > 1 ? strings.interchange : strings.railStation;
  return modes.size === 0 ? strings.kinds[kind] : strings.busKinds[kind];
}

/** Returns the kind and town of `place`. A stop's direction replaces its kind, which it implies. */
export function describePlace(place: Place): string {
  const { name, street, locality, towards } = place;
  return joinDetails([
    towards ? strings.towards(towards) : describePlaceKind(place),
    joinDetails([street, locality !== name && locality], ", "),
  ]);
}

export function describeStepFreeAccess(stepFree: boolean | null): string {
  if (stepFree === null) return strings.stepFreeUnconfirmed;
  return stepFree ? strings.stepFree : strings.notStepFree;
}
