import { getVehicleFreshness } from "@thonder/domain";
import fc from "fast-check";
import { expect, it } from "vitest";

import { buildVehicle, REPORT_TIME_MS } from "../../../../../../test/map/mapFixtures";
import { getLastFreshnessChangeMs } from "./vehicleState";

it("getLastFreshnessChangeMs gives each vehicle the freshness that it has now", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -60, max: 400 })), (agesSeconds) => {
      const vehicles = agesSeconds.map((ageSeconds) =>
        buildVehicle({ updatedAt: new Date(REPORT_TIME_MS - ageSeconds * 1000).toISOString() }),
      );
      const listFreshness = (timeMs) =>
        vehicles.map(({ updatedAt }) => getVehicleFreshness(updatedAt, timeMs));
      expect(listFreshness(getLastFreshnessChangeMs(vehicles, REPORT_TIME_MS))).toEqual(
        listFreshness(REPORT_TIME_MS),
      );
    }),
  );
});
