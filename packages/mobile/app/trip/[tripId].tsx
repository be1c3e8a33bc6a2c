import { endpoints } from "@thonder/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TripView } from "@/features/departures/components/TripView";
import { TripNotices } from "@/features/updates/components/DisruptionNotices";

export default function TripRoute(): ReactNode {
  const request = endpoints.trip.request.safeParse(useLocalSearchParams()).data ?? null;
  return (
    <TripView
      key={request?.tripId}
      request={request}
      renderNotices={(trip) => <TripNotices trip={trip} />}
    />
  );
}
