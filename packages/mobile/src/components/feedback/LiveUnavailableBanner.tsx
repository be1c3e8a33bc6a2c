import type { RealtimeStatus } from "@thonder/domain";
import RadioOff from "lucide-react-native/icons/radio-off";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui";

import { strings } from "./strings";

/** Draws nothing while the feed works, or where there has never been one. */
export function LiveUnavailableBanner({ status }: { status: RealtimeStatus }): ReactNode {
  if (status === "live" || status === "none") return null;
  return <Banner tone="neutral" icon={RadioOff} message={strings.liveUnavailable} />;
}
