import type { Itinerary, PlanRequest } from "@thonder/domain";
import { createURL } from "expo-linking";
import Share from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";

import { useNetwork } from "@/api/useNetwork";
import { IconButton } from "@/components/ui";
import { hasRide } from "@/lib/rides";
import { useServices } from "@/services/ServicesContext";
import { useSavedPlacesStore } from "@/store/savedPlacesStore";
import { showToast } from "@/store/toastStore";

import { formatShareText } from "../lib/formatShareText";
import { redactJourney } from "../lib/redactJourney";
import { encodeShareToken } from "../lib/shareToken";
import { strings } from "../strings";

export function ShareButton({
  request,
  itinerary,
}: {
  request: PlanRequest;
  itinerary: Itinerary;
}): ReactNode {
  const { shareText } = useServices();
  const { home, work } = useSavedPlacesStore();
  const isSample = useNetwork().data?.sample === true;
  if (!hasRide(itinerary)) return null;

  function shareJourney(): void {
    const journey = redactJourney(request, itinerary, [home, work]);
    const url = createURL("itinerary", { queryParams: { shared: encodeShareToken(journey) } });
    shareText(formatShareText(journey, url, isSample)).catch(() =>
      showToast({ message: strings.failed }),
    );
  }

  return <IconButton icon={Share} label={strings.share} onPress={shareJourney} />;
}
