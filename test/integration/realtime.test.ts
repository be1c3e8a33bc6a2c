import {
  type Departure,
  endpoints,
  formatInstant,
  type Itinerary,
  isTransitLeg,
  MAX_FEED_MESSAGE_BYTES,
} from "@thonder/domain";
import { beforeEach, describe, expect, it } from "vitest";

import { createTestLogin } from "../../dev/emulators/createTestLogin";
import { encodeFeedMessage } from "../../dev/simulator/encodeFeedMessage";
import { callFunction } from "../support/callFunction";
import {
  connectTestSimulator,
  OVERLAY_CACHE_TTL_MS,
  publishTripUpdates,
} from "../support/liveFeeds";
import { advanceToNextTestDay, serverClock } from "../support/serverClock";

const BELFAST_BBOX = "-6.1,54.5,-5.75,54.7";
const [traveller, operator] = await Promise.all([createTestLogin(), createTestLogin("operator")]);
let startMs = 0;

beforeEach(async () => {
  startMs = await advanceToNextTestDay();
});

async function getBoard(stopId: string) {
  const { body } = await callFunction(traveller, "departures", { stopId });
  return endpoints.departures.response.parse(body);
}

async function getVehicles(request: object = { bbox: BELFAST_BBOX }) {
  return endpoints.vehicles.response.parse(
    (await callFunction(traveller, "vehicles", request)).body,
  );
}

describe("trip updates", () => {
  it("reach the board and the trip", async () => {
    const board = await getBoard("sample:cultra");
    const [first, second] = board.departures;
    expect([board.realtimeStatus, board.departures.length]).toEqual(["none", 20]);

    await publishTripUpdates([
      [first, "cancelled"],
      [second, 180],
    ]);
    await serverClock.advanceBy(OVERLAY_CACHE_TTL_MS);

    const { realtimeStatus, departures } = await getBoard("sample:cultra");
    const findRow = ({ tripId }: Departure) => departures.find((row) => row.tripId === tripId);
    const expected = formatInstant(Date.parse(second.scheduled) + 180_000);
    expect(realtimeStatus).toBe("live");
    expect(findRow(first)).toMatchObject({ cancelled: true, expected: null });
    expect(findRow(second)).toMatchObject({ cancelled: false, expected });
    const { tripId, serviceDate } = second;
    const { body } = await callFunction(traveller, "trip", { tripId, serviceDate });
    expect(body.trip.stops).toContainEqual(
      expect.objectContaining({ name: "Cultra", expectedDepart: expected }),
    );
  });

  it("take a cancelled trip out of plans", async () => {
    const { stop: from } = await getBoard("sample:cultra");
    const { stop: to } = await getBoard("sample:bangor");
    const planRides = async () => {
      const { body } = await callFunction(traveller, "plan", {
        from,
        to,
        time: formatInstant(startMs),
      });
      return (body.itineraries as Itinerary[]).flatMap(({ legs }) => legs.filter(isTransitLeg));
    };
    const [firstRide] = await planRides();

    await publishTripUpdates([[firstRide, "cancelled"]]);
    await serverClock.advanceBy(OVERLAY_CACHE_TTL_MS);

    const tripIds = (await planRides()).map(({ tripId }) => tripId);
    expect(tripIds.length).toBeGreaterThan(0);
    expect(tripIds).not.toContain(firstRide.tripId);
  });
});

describe("vehicles", () => {
  it("are estimated, then reported, then removed when the feed goes silent", async () => {
    const estimated = await getVehicles();
    expect(new Set(estimated.vehicles.map((vehicle) => vehicle.estimated))).toEqual(
      new Set([true]),
    );
    expect(estimated.bikeStations[0].bikeAvailability?.updatedAt).toBeNull();

    await (await connectTestSimulator()).publishFeeds();
    await serverClock.advanceBy(OVERLAY_CACHE_TTL_MS);
    const { vehicles, bikeStations } = await getVehicles();
    expect(
      new Set(vehicles.map((vehicle) => `${vehicle.serviceType} ${vehicle.estimated}`)),
    ).toEqual(new Set(["cityBus false", "rapidTransit false"]));
    expect((await getVehicles({ vehicleId: vehicles[0].vehicleId })).vehicles).toEqual([
      vehicles[0],
    ]);

    const { id, name, bikeAvailability } = bikeStations[0];
    expect(bikeAvailability?.updatedAt).toEqual(expect.any(String));
    expect((await callFunction(traveller, "places", { q: name })).body.places).toContainEqual(
      expect.objectContaining({ id, bikeAvailability }),
    );

    await serverClock.advanceBy(300_000);
    expect(await getVehicles()).toMatchObject({ realtimeStatus: "stale", vehicles: [] });
  });
});

describe("refusals", () => {
  it.each([
    ["departures", { stopId: "sample:nowhere" }, 404, "stop_not_found"],
    ["trip", { tripId: "sample:none", serviceDate: "2027-01-13" }, 404, "trip_not_found"],
    ["vehicles", { bbox: "-5,54,-6,55" }, 400, "invalid_request"],
    ["vehicles", {}, 400, "invalid_request"],
  ] as const)("%s answers %o with %i", async (name, request, status, code) => {
    expect(await callFunction(traveller, name, request)).toMatchObject({ status, body: { code } });
  });

  it("publishRealtimeFeed names each fault", async () => {
    const publish = async (message: Uint8Array, user = operator) => {
      const request = { sourceId: "sample", feed: "tripUpdates", message } as const;
      const { status, body } = await callFunction(user, "publishRealtimeFeed", request);
      return [status, body.code];
    };
    const message = encodeFeedMessage(startMs, []);
    expect(await publish(message, traveller)).toEqual([403, "forbidden"]);
    expect(await publish(message)).toEqual([200, undefined]);
    expect(await publish(message.subarray(0, -1))).toEqual([400, "feed_malformed"]);
    expect(await publish(encodeFeedMessage(startMs - 1000, []))).toEqual([
      409,
      "feed_out_of_order",
    ]);
    expect(await publish(new Uint8Array(MAX_FEED_MESSAGE_BYTES + 1))).toEqual([
      413,
      "payload_too_large",
    ]);
  });
});
