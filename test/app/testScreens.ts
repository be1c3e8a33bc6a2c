import { planRequestSchema } from "@thonder/domain";
import { fireEvent, screen } from "expo-router/testing-library";
import { TextInput } from "react-native";

import { redactJourney } from "@/features/share/lib/redactJourney";
import { encodeShareToken } from "@/features/share/lib/shareToken";
import { encodePlanSearch } from "@/lib/planLink";
import { addRecentSearch } from "@/store/recentsStore";

import { formatQuery } from "./formatQuery";
import { advanceTime, launchApp, pressText } from "./testApp";
import { disruption, findPlace, getResponseBody } from "./testFunctions";

const openLink = (pathname, params) => launchApp(`${pathname}?${formatQuery(params)}`);

/** Returns the next train from Botanic to Bangor. */
export async function planTestJourney() {
  const request = planRequestSchema.parse({
    from: await findPlace("Botanic station"),
    to: await findPlace("Bangor station"),
    time: new Date().toISOString(),
    modes: ["rail"],
  });
  return { request, itinerary: (await getResponseBody("plan", request)).itineraries[0] };
}

async function typeSearchText(text) {
  fireEvent.changeText(screen.UNSAFE_getByType(TextInput), text);
  await advanceTime(300);
}

/**
 * The screens that need the functions and no device record. `content` appears only after a
 * response. `polls` marks a screen that refreshes by itself.
 */
export const SCREENS = {
  placeSearch: {
    content: "Portrush",
    async open() {
      // With a recent search, Home needs no response, so every fault shown is the picker's.
      addRecentSearch((await planTestJourney()).request);
      await launchApp("/");
      await pressText("Choose a destination");
      await typeSearchText("portr");
    },
  },
  results: {
    content: /CO₂ saved/,
    polls: true,
    async open() {
      const { request } = await planTestJourney();
      await openLink("/plan", encodePlanSearch({ ...request, time: null }));
    },
  },
  itinerary: {
    content: "Buy rail ticket",
    polls: true,
    async open() {
      const { request, itinerary } = await planTestJourney();
      await openLink("/itinerary", { ...encodePlanSearch(request), id: itinerary.id });
    },
  },
  sharedJourney: {
    content: "Buy rail ticket",
    polls: true,
    async open() {
      const { request, itinerary } = await planTestJourney();
      await openLink("/itinerary", {
        shared: encodeShareToken(redactJourney(request, itinerary, [])),
      });
    },
  },
  stopSearch: {
    content: "Portrush",
    open: () => launchApp("/departures").then(() => typeSearchText("portr")),
  },
  board: { content: /Grand Central/, polls: true, open: () => launchApp("/stop/sample:bangor") },
  trip: {
    content: "Holywood",
    polls: true,
    async open() {
      const { departures } = await getResponseBody("departures", {
        stopId: "sample:bangor",
        mode: "rail",
      });
      const { tripId, serviceDate } = departures.at(-1);
      await openLink(`/trip/${encodeURIComponent(tripId)}`, { serviceDate });
    },
  },
  tracking: {
    content: "Next stop",
    polls: true,
    async open() {
      const { vehicles } = await getResponseBody("vehicles", { bbox: "-5.92,54.58,-5.87,54.61" });
      await openLink("/map", { vehicleId: vehicles.find(({ line }) => line === "G1").vehicleId });
    },
  },
  updates: { content: disruption.title, polls: true, open: () => launchApp("/updates") },
  update: {
    content: disruption.body,
    polls: true,
    open: () => launchApp(`/update/${disruption.id}`),
  },
  lineSearch: {
    content: "Glider",
    open: () => launchApp("/find-line").then(() => typeSearchText("G1")),
  },
  buy: {
    content: /^Pay £/,
    open: () =>
      openLink("/buy", { originStationId: "sample:botanic", destStationId: "sample:bangor" }),
  },
};
