import { isTransitLeg } from "@thonder/domain";
import { useLocalSearchParams } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

import { InvalidLinkRedirect } from "@/components/feedback";
import { LegTicketActions } from "@/features/buy/components/LegTicketActions";
import { TightChangeNotice } from "@/features/changes/components/TightChangeNotice";
import {
  ItineraryDetail,
  type ItinerarySlots,
} from "@/features/planning/components/ItineraryDetail";
import { ItineraryView } from "@/features/planning/components/ItineraryView";
import { LegProgress } from "@/features/saved-journeys/components/LegProgress";
import { SavedJourneyActions } from "@/features/saved-journeys/components/SavedJourneyActions";
import { SavedJourneyView } from "@/features/saved-journeys/components/SavedJourneyView";
import { ShareButton } from "@/features/share/components/ShareButton";
import { SharedJourneyView } from "@/features/share/components/SharedJourneyView";
import { LegNotices } from "@/features/updates/components/DisruptionNotices";
import { FollowLineChips } from "@/features/updates/components/FollowLineChips";
import { LastWayBack } from "@/features/way-back/components/LastWayBack";
import { decodePlanSearch } from "@/lib/planLink";

const SLOTS: ItinerarySlots = {
  renderHeaderAction: (context) => <ShareButton {...context} />,
  renderNotices: ({ request, itinerary }) => (
    <LastWayBack request={request} itineraries={[itinerary]} only="warning" />
  ),
  renderLegContent: ({ request, itinerary, leg, legIndex }) => (
    <>
      <LegProgress journeyId={itinerary.id} legIndex={legIndex} />
      <LegNotices legs={[leg]} />
      <LegTicketActions itinerary={itinerary} legIndex={legIndex} />
      <TightChangeNotice request={request} itinerary={itinerary} leg={leg} />
    </>
  ),
  renderActions: (context) => <SavedJourneyActions {...context} />,
  renderFooter: ({ request, itinerary }) => (
    <>
      <LastWayBack request={request} itineraries={[itinerary]} only="information" />
      <FollowLineChips lines={itinerary.legs.filter(isTransitLeg)} />
    </>
  ),
};

function renderDetail(props: ComponentProps<typeof ItineraryDetail>): ReactNode {
  return <ItineraryDetail {...SLOTS} {...props} />;
}

export default function ItineraryRoute(): ReactNode {
  const params = useLocalSearchParams();
  const { id, saved, shared } = params;
  if (typeof saved === "string")
    return <SavedJourneyView key={saved} id={saved} renderDetail={renderDetail} />;
  if (shared !== undefined) return <SharedJourneyView token={shared} renderDetail={renderDetail} />;

  const search = decodePlanSearch(params);
  if (!search || typeof id !== "string") return <InvalidLinkRedirect />;
  return <ItineraryView key={id} search={search} itineraryId={id} {...SLOTS} />;
}
