import { REGION_CENTRE } from "@thonder/domain";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { useState } from "react";

import { GoogleMapView } from "@/adapters/google-map/GoogleMapView";

import { mockFunctions } from "../../../../../../test/app/mockFunctions";
import { nativeCommands } from "../../../../../../test/app/reactNativeMapsMock";
import { renderWithServices } from "../../../../../../test/app/renderWithServices";
import { buildMapPlace, buildVehicle } from "../../../../../../test/map/mapFixtures";
import { LiveMapView } from "./LiveMapView";

jest.mock("react-native-maps", () => require("../../../../../../test/app/reactNativeMapsMock"));

const STAMP = { datasetVersion: "1", sample: false, realtimeStatus: "live" };
const onOpenStop = jest.fn();
const onChoosePlace = jest.fn();

function TestMap({ initialVehicleId }) {
  const [vehicleId, setVehicleId] = useState(initialVehicleId);
  return (
    <LiveMapView
      trackedVehicleId={vehicleId}
      onTrackVehicle={setVehicleId}
      onOpenStop={onOpenStop}
      onOpenTrip={jest.fn()}
      onChoosePlace={onChoosePlace}
    />
  );
}

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const buildCurrentVehicle = (overrides?) =>
  buildVehicle({ updatedAt: new Date().toISOString(), ...overrides });
const getMap = () => screen.getByTestId("google-map");

async function renderMap({
  getVehicles = () => [],
  places = [],
  vehicleId = null,
  realtimeStatus = "live",
}) {
  mockFunctions({
    vehicles: () => ({ ...STAMP, realtimeStatus, vehicles: getVehicles(), bikeStations: [] }),
    findNearbyPlaces: () => ({ ...STAMP, places }),
  });
  await renderWithServices(<TestMap initialVehicleId={vehicleId} />, { MapView: GoogleMapView });
  fireEvent(screen.getByTestId("live-map"), "layout", {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  fireEvent(getMap(), "mapReady");
  await advanceTimers(10);
}

beforeEach(() => jest.clearAllMocks());

describe("LiveMapView on the phone's map", () => {
  it("zooms into a pressed cluster, which then splits into stops that open", async () => {
    await renderMap({
      places: [
        buildMapPlace(),
        buildMapPlace({ id: "may-street", name: "May Street", lat: REGION_CENTRE.lat - 0.001 }),
      ],
    });
    fireEvent.press(screen.getByLabelText("2 stops"));
    const [camera] = nativeCommands.animateCamera.mock.lastCall;
    expect(camera.zoom).toBe(16.5);

    nativeCommands.getCamera.mockResolvedValue(camera);
    fireEvent(getMap(), "regionChangeComplete");
    await advanceTimers(10);
    fireEvent.press(screen.getByLabelText("May Street stop"));
    expect(onOpenStop).toHaveBeenCalledWith("may-street");
  });

  it("distinguishes unavailable live data from an area without vehicles", async () => {
    await renderMap({ realtimeStatus: "unavailable" });
    expect(screen.getByText("Live positions are unavailable just now")).toBeOnTheScreen();
  });

  it("follows a pressed vehicle until the sheet is dismissed", async () => {
    let lon = -5.93;
    await renderMap({ getVehicles: () => [buildCurrentVehicle({ lon })] });
    fireEvent.press(screen.getByLabelText("G1 to Dundonald, live position"));
    await advanceTimers(10);
    expect(screen.getByText("City Hall")).toBeOnTheScreen();
    expect(screen.getByText("Expected 08:04")).toBeOnTheScreen();

    lon = -5.928;
    await advanceTimers(15_000);
    expect(nativeCommands.animateCamera.mock.lastCall[0].center.longitude).toBe(-5.928);

    fireEvent.press(screen.getByLabelText("Stop tracking"));
    lon = -5.926;
    await advanceTimers(15_000);
    expect(nativeCommands.animateCamera.mock.lastCall[0].center.longitude).toBe(-5.928);
  });

  it("greys out a vehicle at 120 s and ends tracking at 300 s, even with no connection", async () => {
    jest.useFakeTimers({ now: Date.parse("2027-01-13T08:00:00Z") });
    await renderMap({
      getVehicles: () => [buildCurrentVehicle()],
      vehicleId: buildVehicle().vehicleId,
    });
    mockFunctions();
    await advanceTimers(119_000);
    expect(screen.getByLabelText("G1 to Dundonald, live position")).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    await advanceTimers(1000);
    expect(screen.getByLabelText("G1 to Dundonald, no recent signal")).toBeOnTheScreen();
    await advanceTimers(179_000);
    expect(screen.queryByText("Tracking ended")).toBeNull();
    await advanceTimers(1000);
    expect(screen.getByText("Tracking ended")).toBeOnTheScreen();
    expect(screen.queryByTestId("marker")).toBeNull();
  });

  it("never calls an estimated position live", async () => {
    await renderMap({
      getVehicles: () => [buildCurrentVehicle({ estimated: true, expectedArrival: null })],
      vehicleId: buildVehicle().vehicleId,
    });
    expect(screen.getByText("Estimated from the timetable")).toBeOnTheScreen();
    expect(screen.getByText("Timetabled 08:03")).toBeOnTheScreen();
    expect(screen.queryByText(/live/i)).toBeNull();
  });

  it("explains a link to a vehicle that does not exist", async () => {
    await renderMap({ vehicleId: "unknown" });
    expect(screen.getByText(/We can't find this vehicle/)).toBeOnTheScreen();
  });

  it("offers a long-pressed position even when it cannot be named", async () => {
    await renderMap({});
    fireEvent(getMap(), "longPress", {
      nativeEvent: { coordinate: { latitude: 54.6, longitude: -5.92 } },
    });
    await advanceTimers(10);
    fireEvent.press(screen.getByText("From here"));
    expect(onChoosePlace).toHaveBeenCalledWith(
      "from",
      expect.objectContaining({ name: "Dropped pin", lat: 54.6, lon: -5.92 }),
    );
  });
});
