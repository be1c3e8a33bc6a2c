import { fireEvent, screen } from "expo-router/testing-library";

/** Gives each live map a size, since the test renderer emits no layout event. */
export function layOutMaps() {
  for (const map of screen.queryAllByTestId("live-map"))
    fireEvent(map, "layout", { nativeEvent: { layout: { width: 390, height: 700 } } });
}
