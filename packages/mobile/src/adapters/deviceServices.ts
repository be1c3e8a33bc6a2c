import type { AppServices } from "@/services/AppServices";

import { createDeviceDisplay } from "./createDeviceDisplay";
import { createDeviceNotifications } from "./createDeviceNotifications";
import { GoogleMapView } from "./google-map/GoogleMapView";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

/** The ports that the phone itself implements. */
export const deviceServices = {
  DateTimePicker: NativeDateTimePicker,
  MapView: GoogleMapView,
  display: createDeviceDisplay(),
  notifications: createDeviceNotifications(),
} satisfies Partial<AppServices>;
