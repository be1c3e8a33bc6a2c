import { randomUUID } from "node:crypto";

import {
  createPositionPlace,
  DAY_MS,
  formatInstant,
  getRegionalDate,
  isTransitLeg,
  toRideReference,
} from "@thonder/domain";

import { encodeFeedMessage } from "../../dev/simulator/encodeFeedMessage";
import { simulateFeeds } from "../../dev/simulator/simulateFeeds";
import { TEST_PAYMENT_TOKENS } from "../fakes/testPaymentTokens";
import { buildFeedAlert } from "../updates/buildFeedAlert";

/** The request values that must never reach a log. */
export const PRIVATE_VALUES = {
  q: "stranmillis",
  lat: 54.58317,
  lon: -5.93641,
  paymentToken: TEST_PAYMENT_TOKENS.approved,
  pushToken: "private-push-token",
};
const { q, lat, lon, paymentToken, pushToken } = PRIVATE_VALUES;
const bbox = "-6.1,54.5,-5.75,54.7";

async function buildPlanningRequests(callEndpoint, nowMs) {
  const from = createPositionPlace({ lat, lon }, "Pin");
  const { id, kind, name, ...stop } = (
    await callEndpoint("departures", { stopId: "sample:bangor" })
  ).stop;
  const to = { ...createPositionPlace(stop, name), id, kind };
  const preferences = {
    accessible: false,
    maxWalkMetres: 1000,
    walkSpeedKph: 4.8,
    extraChangeMinutes: 0,
    modes: ["bus", "rail", "parkAndRide", "bike"],
  };
  const plan = { from, to, time: formatInstant(nowMs), timeMode: "depart", ...preferences };
  const { itineraries } = await callEndpoint("plan", { ...plan, modes: ["rail"] });
  const leg = itineraries[0].legs.find(isTransitLeg);
  const { tripId, serviceDate, lineId, fromStopId: stopId, depart } = leg;
  const rides = [toRideReference(leg)];
  return {
    network: [{}],
    places: [{ q, lat, lon, scope: "all" }],
    findNearbyPlaces: [
      { lat, lon, limit: 10 },
      { bbox, limit: 10 },
    ],
    reverseGeocode: [{ lat, lon }],
    resolvePlace: [{ place: { ...to, id: "sample:removed" } }],
    plan: [plan, { from: to, to: from, time: plan.time, modes: plan.modes, parkedAt: from }],
    departures: [{ stopId, mode: "rail" }],
    trip: [{ tripId, serviceDate, lineId, stopId, scheduled: depart }],
    vehicles: [
      { bbox },
      { vehicleId: (await callEndpoint("vehicles", { bbox })).vehicles[0].vehicleId },
    ],
    findLastJourney: [{ from, to, serviceDate, ...preferences }],
    findFallbacks: [{ to, missedDepartures: [{ stopId, departAt: depart }], ...preferences }],
    refreshRides: [{ rides }],
    resolveItinerary: [{ from, to, rides, ...preferences }],
    lines: [{ q }],
    suggestLines: [{ stops: [to], journeys: [{ from, to }] }],
  };
}

async function buildTicketRequests(callEndpoint, nowMs, install) {
  const { installId } = install;
  const stationPair = { originStationId: "sample:botanic", destStationId: "sample:bangor" };
  const travelDate = getRegionalDate(nowMs);
  const quote = { installId, ...stationPair, type: "single", passenger: "adult", travelDate };
  async function buyTicket() {
    const { quoteId } = await callEndpoint("quote", quote);
    await callEndpoint("pay", { installId, quoteId, paymentToken });
    return callEndpoint("ticket", { installId, id: quoteId });
  }
  const [collected, refunded] = await Promise.all([buyTicket(), buyTicket()]);
  const collectionId = randomUUID();
  return {
    fareStations: [{}],
    fare: [stationPair],
    registerInstall: [install],
    quote: [quote],
    pay: [{ installId, quoteId: collected.id, paymentToken }],
    ticket: [{ installId, id: collected.id }],
    redeemTicket: [
      { barcodePayload: collected.barcodePayload, collectionId },
      { reference: collected.orderRef, collectionId },
    ],
    refundTicket: [{ ticketId: refunded.id }, { reference: refunded.orderRef }],
  };
}

function buildUpdateRequests(dataset, nowMs) {
  const disruption = {
    id: "works",
    title: "Engineering works",
    body: "Allow extra time.",
    url: "https://example.com/works",
    severity: "minor",
    operators: ["NIR"],
    lines: ["NIR:Bangor"],
    stops: ["sample:bangor"],
    validFrom: formatInstant(nowMs),
    validTo: formatInstant(nowMs + DAY_MS),
  };
  const alert = buildFeedAlert("Diversion", {
    informedEntity: [{ routeId: "g1" }],
    activePeriod: [{ start: 1, end: 2 ** 35 }],
  });
  return {
    publishRealtimeFeed: [
      ...simulateFeeds(dataset, 1, nowMs),
      { sourceId: "sample", feed: "alerts", message: encodeFeedMessage(nowMs, [alert]) },
    ],
    publishDisruptions: [
      { disruptions: [disruption], reportedServiceTypes: ["cityBus"] },
      { endIds: [disruption.id] },
    ],
    disruptions: [{}],
    updateSubscription: [
      {
        followedLines: ["NIR:Bangor"],
        pushEnabled: true,
        quietStart: "22:00",
        quietEnd: "07:00",
        pushToken,
      },
    ],
  };
}

/** Returns, by endpoint name, requests that succeed on the sample dataset at `nowMs`. */
export async function buildValidRequests({ callEndpoint, dataset, nowMs, install }) {
  return {
    ...(await buildPlanningRequests(callEndpoint, nowMs)),
    ...(await buildTicketRequests(callEndpoint, nowMs, install)),
    ...buildUpdateRequests(dataset, nowMs),
  };
}
