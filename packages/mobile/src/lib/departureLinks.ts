import type { EndpointInput } from "@thonder/domain";
import type { Href } from "expo-router";

export function getStopHref(stopId: string): Href {
  return { pathname: "/stop/[stopId]", params: { stopId } };
}

/** With the line, stop and time of a departure, the link still works after trips are renumbered. */
export function getTripHref({
  tripId,
  serviceDate,
  lineId,
  stopId,
  scheduled,
}: EndpointInput<"trip">): Href {
  const departure = scheduled === undefined ? {} : { lineId, stopId, scheduled };
  return { pathname: "/trip/[tripId]", params: { tripId, serviceDate, ...departure } };
}

export function getVehicleHref(vehicleId: string): Href {
  return { pathname: "/map", params: { vehicleId } };
}
