import { describe, expect, it } from "vitest";

import { buildVehicle, REPORT_TIME_MS } from "../../../../../../test/map/mapFixtures";
import { updateTracking } from "./tracking";

const vehicle = buildVehicle();
const { vehicleId } = vehicle;
const following = { vehicleId, status: "following", vehicle };

function update(previous, vehicles, { ageMs = 0, requestedVehicleId = vehicleId } = {}) {
  return updateTracking(
    previous,
    vehicleId,
    { vehicles, requestedVehicleId },
    REPORT_TIME_MS + ageMs,
  );
}

describe("updateTracking", () => {
  it("follows a vehicle that is already on the map, before its own request is answered", () => {
    expect(update(null, [vehicle], { requestedVehicleId: null })).toEqual(following);
  });

  it("reports an absent vehicle as not found only after a request for it", () => {
    expect(update(null, [], { requestedVehicleId: null })).toMatchObject({ status: "locating" });
    expect(update(null, [])).toMatchObject({ status: "ended", reason: "notFound" });
  });

  it("returns the same object while nothing changes", () => {
    expect(update(following, [vehicle], { ageMs: 299_999 })).toBe(following);
    const ended = update(following, []);
    expect(update(ended, [])).toBe(ended);
  });

  it.each([[[vehicle]], [[]]])(
    "ends after 300 s without a position, with or without a response",
    (vehicles) => {
      expect(update(following, vehicles, { ageMs: 300_000 })).toMatchObject({
        status: "ended",
        reason: "signalLost",
        lastVehicle: vehicle,
      });
    },
  );

  it("ends when a recently reported vehicle leaves the response", () => {
    expect(update(following, [], { ageMs: 15_000 })).toMatchObject({
      status: "ended",
      reason: "finished",
    });
  });

  it("resumes when a new position arrives after the device was suspended", () => {
    const ended = update(following, [vehicle], { ageMs: 600_000 });
    const laterVehicle = buildVehicle({ updatedAt: "2027-01-13T08:10:00.000Z" });
    expect(update(ended, [laterVehicle], { ageMs: 600_000 })).toMatchObject({
      status: "following",
    });
  });

  it("starts again for another vehicle id", () => {
    expect(
      update({ ...following, vehicleId: "other" }, [], { requestedVehicleId: "other" }),
    ).toEqual({ vehicleId, status: "locating" });
  });
});
