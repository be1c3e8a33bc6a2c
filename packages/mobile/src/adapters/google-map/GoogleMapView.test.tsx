import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { MAP_PALETTES } from "@/components/map/mapPalette";
import { ThemeContext } from "@/theme/ThemeContext";
import { darkTheme, lightTheme } from "@/theme/tokens";

import { nativeCommands } from "../../../../../test/app/reactNativeMapsMock";
import { GoogleMapView } from "./GoogleMapView";

let mockIsMotionReduced;
jest.mock("react-native-maps", () => require("../../../../../test/app/reactNativeMapsMock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => mockIsMotionReduced,
}));

const centre = { lat: 54.6, lon: -5.9 };
const nativeCentre = { latitude: 54.6, longitude: -5.9 };
const marker = {
  id: "bikes",
  position: centre,
  glyph: { type: "bikes", text: "7" },
  label: "City Hall",
  zIndex: 1,
  isPressable: true,
};

function createView({ theme = lightTheme, ...props } = {}) {
  return (
    <ThemeContext value={theme}>
      <GoogleMapView
        accessibilityLabel="Map"
        initialCamera={{ centre, zoom: 14 }}
        markers={[marker]}
        lines={[]}
        isInteractive
        {...props}
      />
    </ThemeContext>
  );
}

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const getMap = () => screen.getByTestId("google-map");
const isMarkerRedrawing = () => screen.getByTestId("marker").props.tracksViewChanges;

beforeEach(() => {
  jest.useFakeTimers();
  mockIsMotionReduced = false;
});

describe("GoogleMapView", () => {
  it("uses Google Maps, styled for the app's theme", () => {
    render(createView({ theme: darkTheme }));
    expect(getMap().props).toMatchObject({
      provider: "google",
      initialCamera: { center: nativeCentre, zoom: 14 },
    });
    expect(getMap().props.customMapStyle).toContainEqual({
      featureType: "water",
      elementType: "geometry",
      stylers: [{ color: MAP_PALETTES.dark.water }],
    });
  });

  it.each([
    ["glyph", { markers: [{ ...marker, glyph: { type: "bikes", text: "6" } }] }],
    ["theme", { theme: darkTheme }],
  ])("redraws a marker only briefly, after mounting and after its %s changes", (_, props) => {
    render(createView());
    expect(isMarkerRedrawing()).toBe(true);
    advanceTimers(500);
    expect(isMarkerRedrawing()).toBe(false);
    screen.rerender(createView(props));
    expect(isMarkerRedrawing()).toBe(true);
    advanceTimers(500);
    expect(isMarkerRedrawing()).toBe(false);
  });

  it("moves a marker through intermediate positions without redrawing it", () => {
    render(createView());
    advanceTimers(500);
    screen.rerender(
      createView({
        markers: [{ ...marker, glyph: { ...marker.glyph }, position: { lat: 54.7, lon: -5.9 } }],
      }),
    );
    expect(isMarkerRedrawing()).toBe(false);
    advanceTimers(2000);
    const latitudes = nativeCommands.setCoordinates.mock.calls.map(([{ latitude }]) => latitude);
    expect(latitudes.some((latitude) => latitude > 54.62 && latitude < 54.68)).toBe(true);
    expect(latitudes.at(-1)).toBeCloseTo(54.7, 6);
  });

  it("holds a camera move until the map is ready", () => {
    render(createView({ cameraTarget: { centre, durationMs: 300 } }));
    expect(nativeCommands.animateCamera).not.toHaveBeenCalled();
    fireEvent(getMap(), "mapReady");
    expect(nativeCommands.animateCamera.mock.calls).toStrictEqual([
      [{ center: nativeCentre }, { duration: 300 }],
    ]);
  });

  it("moves the camera without animation when motion is reduced", () => {
    mockIsMotionReduced = true;
    render(createView({ cameraTarget: { centre, zoom: 16, durationMs: 300 } }));
    fireEvent(getMap(), "mapReady");
    expect(nativeCommands.setCamera).toHaveBeenCalledWith({ center: nativeCentre, zoom: 16 });
    expect(nativeCommands.animateCamera).not.toHaveBeenCalled();
  });

  it("reports marker presses and long presses", () => {
    const handlers = { onMarkerPress: jest.fn(), onLongPress: jest.fn() };
    render(createView(handlers));
    fireEvent.press(screen.getByLabelText("City Hall"));
    fireEvent(getMap(), "longPress", { nativeEvent: { coordinate: nativeCentre } });
    expect(handlers.onMarkerPress).toHaveBeenCalledWith("bikes");
    expect(handlers.onLongPress).toHaveBeenCalledWith(centre);
  });

  it.each([
    ["android", true],
    ["ios", false],
  ])("on %s, gives a walk a dash pattern: %s", (platform, hasPattern) => {
    const platformProperty = jest.replaceProperty(Platform, "OS", platform);
    render(
      createView({
        lines: [
          {
            id: "walk",
            geometry: [
              [54.6, -5.9],
              [54.7, -5.8],
            ],
            colour: "#000000",
            isDotted: true,
          },
        ],
      }),
    );
    platformProperty.restore();
    const { coordinates, lineDashPattern } = screen.getByTestId("polyline").props;
    expect(coordinates[0]).toEqual(nativeCentre);
    expect(lineDashPattern !== undefined).toBe(hasPattern);
  });
});
