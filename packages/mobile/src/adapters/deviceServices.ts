import type { AppServices } from "@/services/AppServices";

import { GoogleMapView } from "./google-map/GoogleMapView";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

/** The ports that the phone itself implements. */
export const deviceServices = {
  DateTimePicker: NativeDateTimePicker,
  MapView: GoogleMapView,
} satisfies Partial<AppServices>;
