import type { AppServices } from "@/services/AppServices";

import { NativeDateTimePicker } from "./NativeDateTimePicker";

/** The ports that the phone itself implements. */
export const deviceServices = {
  DateTimePicker: NativeDateTimePicker,
} satisfies Partial<AppServices>;
