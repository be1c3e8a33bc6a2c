import type { ReactNode } from "react";

import { Screen } from "@/components/layout";
import { ItineraryMap } from "@/components/map/ItineraryMap";
import { StepFreeStatus } from "@/components/places";
import { Row } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { formatDayMarker, formatDuration, joinDetails } from "@/lib/format";

import { describeChanges, formatTimeRange, getItineraryMinutes } from "../lib/summarizeItinerary";
import type { ItineraryContext, LegContext } from "../types";
import { Co2Saving } from "./Co2Saving";
import { ItineraryActions } from "./ItineraryActions";
import { ItineraryTimeline } from "./ItineraryTimeline";

export interface ItinerarySlots {
  renderHeaderAction?: (context: ItineraryContext) => ReactNode;
  /** Banners above the map. */
  renderNotices?: (context: ItineraryContext) => ReactNode;
  /** Content at the foot of a leg in the timeline. */
  renderLegContent?: (context: LegContext) => ReactNode;
  /** Small buttons in the row of "Save to recents". */
  renderActions?: (context: ItineraryContext) => ReactNode;
  renderFooter?: (context: ItineraryContext) => ReactNode;
}

interface ItineraryDetailProps extends ItineraryContext, ItinerarySlots {
  notices?: ReactNode;
}

/** Draws a given itinerary, and makes no request. */
export function ItineraryDetail({
  request,
  itinerary,
  notices,
  ...slots
}: ItineraryDetailProps): ReactNode {
  const nowMs = useNow();
  const context = { request, itinerary };
  return (
    <Screen
      showBack
      title={joinDetails(
        [formatDayMarker(itinerary.departAt, nowMs), formatTimeRange(itinerary)],
        ", ",
      )}
      eyebrow={joinDetails([
        formatDuration(getItineraryMinutes(itinerary)),
        describeChanges(itinerary),
      ])}
      action={slots.renderHeaderAction?.(context)}
    >
      {notices}
      {slots.renderNotices?.(context)}
      <ItineraryMap itinerary={itinerary} />
      {request.accessible && (
        <Row justify="center">
          <StepFreeStatus stepFree={itinerary.stepFree} />
        </Row>
      )}
      <ItineraryTimeline
        legs={itinerary.legs}
        renderLegContent={(leg, legIndex) =>
          slots.renderLegContent?.({ ...context, leg, legIndex })
        }
      />
      <Row justify="center">
        <Co2Saving grams={itinerary.co2SavedGrams} />
      </Row>
      <ItineraryActions {...context}>{slots.renderActions?.(context)}</ItineraryActions>
      {slots.renderFooter?.(context)}
    </Screen>
  );
}
