import type { AppServices } from "@/services/AppServices";

import { createDeviceDisplay } from "./createDeviceDisplay";
import { createDeviceNotifications } from "./createDeviceNotifications";
import { requestExactAlarms } from "./exactAlarms";
import { GoogleMapView } from "./google-map/GoogleMapView";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { openShareSheet } from "./openShareSheet";

/** The ports that the phone itself implements. */
export const deviceServices = {
  DateTimePicker: NativeDateTimePicker,
  MapView: GoogleMapView,
  display: createDeviceDisplay(),
  notifications: createDeviceNotifications(),
  requestExactAlarms,
  shareText: openShareSheet,
} satisfies Partial<AppServices>;
