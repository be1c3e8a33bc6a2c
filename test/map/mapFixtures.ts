import { type Place, REGION_CENTRE, type VehiclePosition } from "@thonder/domain";

import { buildPlace } from "../app/buildPlace";

export const REPORT_TIME_MS = Date.parse("2027-01-13T08:00:00Z");

export function buildVehicle(overrides: Partial<VehiclePosition> = {}): VehiclePosition {
  return {
    ...REGION_CENTRE,
    vehicleId: "sample:3201",
    lineId: "GDR:G1",
    line: "G1",
    operator: "Glider",
    serviceType: "rapidTransit",
    lineColour: null,
    bearing: 90,
    updatedAt: new Date(REPORT_TIME_MS).toISOString(),
    estimated: false,
    tripId: "sample:g1",
    serviceDate: "2027-01-13",
    headsign: "Dundonald",
    nextStopId: "sample:city-hall",
    nextStopName: "City Hall",
    scheduledArrival: "2027-01-13T08:03:00.000Z",
    expectedArrival: "2027-01-13T08:04:00.000Z",
    ...overrides,
  };
}

export function buildMapPlace(overrides: Partial<Place> = {}): Place {
  return buildPlace("City Hall", { ...REGION_CENTRE, ...overrides });
}
