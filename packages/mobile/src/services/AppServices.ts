import type { ComponentType } from "react";

import type { MapViewProps } from "@/components/map/mapModel";

import type { BackendConnection } from "./BackendConnection";
import type { DateTimePickerProps } from "./dateTimePicker";

/** The ports that an entry point passes to `createApp`. */
export interface AppServices {
  backend: BackendConnection;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  /** Views that a port draws above every screen, such as a payment sheet. */
  overlays?: readonly ComponentType[];
}
