import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildPlace } from "../../../../../../test/app/buildPlace";
import { mockFunctions } from "../../../../../../test/app/mockFunctions";
import { renderWithServices } from "../../../../../../test/app/renderWithServices";
import { ItineraryView } from "./ItineraryView";

function buildBusLeg(line, fromName, toName, depart, arrive) {
  return {
    mode: "bus",
    line,
    lineId: line,
    tripId: line,
    operator: "Metro",
    serviceType: "cityBus",
    lineColour: null,
    serviceDate: "2027-01-13",
    headsign: toName,
    fromName,
    fromStopId: fromName,
    fromPlaceId: fromName,
    fromPlatform: null,
    toName,
    toStopId: toName,
    toPlaceId: toName,
    toPlatform: null,
    depart: `2027-01-13T${depart}:00Z`,
    arrive: `2027-01-13T${arrive}:00Z`,
    expectedDepart: null,
    expectedArrive: null,
    distanceKm: 2,
    geometry: [
      [54.58, -5.93],
      [54.6, -5.93],
    ],
    intermediateStops: [],
    vehicleId: null,
    staysOnBoard: false,
  };
}

it("marks a through service, and offers Track only on the leg that has a vehicle", async () => {
  const legs = [
    { ...buildBusLeg("8A", "Malone", "City Hall", "08:00", "08:10"), vehicleId: "bus-1" },
    { ...buildBusLeg("1A", "City Hall", "Glengormley", "08:12", "08:40"), staysOnBoard: true },
  ];
  const itinerary = {
    id: "through",
    departAt: legs[0].depart,
    arriveAt: legs[1].arrive,
    legs,
    changes: 0,
    walkMinutes: 0,
    distanceKm: 4,
    co2SavedGrams: 280,
    stepFree: null,
  };
  mockFunctions({
    plan: () => ({
      datasetVersion: "1",
      sample: false,
      realtimeStatus: "live",
      modesWithoutTimetable: [],
      itineraries: [itinerary],
    }),
  });
  const pushRoute = jest.spyOn(router, "push").mockImplementation(() => {});
  const search = {
    from: buildPlace("Malone"),
    to: buildPlace("Glengormley"),
    time: legs[0].depart,
    modes: ["bus"],
  };
  await renderWithServices(<ItineraryView search={search} itineraryId="through" />);

  expect(await screen.findByText("The same vehicle carries on as 1A.")).toBeOnTheScreen();
  expect(screen.queryByText(/to change/)).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: /^Track/ }));
  expect(pushRoute).toHaveBeenCalledWith({ pathname: "/map", params: { vehicleId: "bus-1" } });
});
