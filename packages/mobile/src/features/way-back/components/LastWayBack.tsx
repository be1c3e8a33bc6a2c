import type { Itinerary, PlanRequest } from "@thonder/domain";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { hasRide } from "@/lib/rides";

import { useWayBack } from "../hooks/useWayBack";

interface WayBackBannerProps {
  request: PlanRequest;
  itinerary: Itinerary;
  /** Limits the banner to one case, where a screen shows the two in different positions. */
  only?: "warning" | "information";
}

function WayBackBanner({ request, itinerary, only }: WayBackBannerProps): ReactNode {
  const { advice, planReturn } = useWayBack(request, itinerary);
  if (!advice || only === (advice.isWarning ? "information" : "warning")) return null;
  return (
    <Banner
      tone={advice.isWarning ? "warning" : "primary"}
      icon={Moon}
      message={advice.message}
      detail={advice.detail}
      onPress={planReturn}
    />
  );
}

/** Describes the way back after the first of `itineraries` that has a ride. */
export function LastWayBack({
  itineraries,
  ...bannerProps
}: Omit<WayBackBannerProps, "itinerary"> & { itineraries: Itinerary[] }): ReactNode {
  const itinerary = itineraries.find(hasRide);
  return itinerary && <WayBackBanner {...bannerProps} itinerary={itinerary} />;
}
