import type { ComponentType } from "react";

import type { MapViewProps } from "@/components/map/mapModel";

import type { BackendConnection } from "./BackendConnection";
import type { DateTimePickerProps } from "./dateTimePicker";
import type { DisplayControl } from "./DisplayControl";
import type { LocalNotifications } from "./localNotifications";
import type { PaymentGateway } from "./paymentGateway";
import type { PushGateway } from "./PushGateway";

/** The ports that an entry point passes to `createApp`. */
export interface AppServices {
  backend: BackendConnection;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  display: DisplayControl;
  notifications: LocalNotifications;
  /** Opens Android's exact-alarm setting and resolves on return. Null where none is needed. */
  requestExactAlarms: (() => Promise<void>) | null;
  /** Offers `text` to other apps. Closing the share sheet is not an error. */
  shareText: (text: string) => Promise<void>;
  pushGateway: PushGateway;
  /** Null until a card processor is connected. */
  paymentGateway: PaymentGateway | null;
  /** Views that a port draws above every screen, such as a payment sheet. */
  overlays?: readonly ComponentType[];
}
