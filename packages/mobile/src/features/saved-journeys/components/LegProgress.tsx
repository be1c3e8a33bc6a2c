import type { ReactNode } from "react";

import { Badge, Row } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { joinDetails } from "@/lib/format";
import { useSavedJourney } from "@/store/savedJourneysStore";

import { getJourneyState } from "../lib/journeyState";
import { problemStrings, progressStrings } from "../strings";

/** Marks the current leg of a saved journey, and the leg that cannot be taken. */
export function LegProgress({
  journeyId,
  legIndex,
}: {
  journeyId: string;
  legIndex: number;
}): ReactNode {
  const nowMs = useNow();
  const journey = useSavedJourney(journeyId);
  if (!journey) return null;

  const { problem, progress } = getJourneyState(journey, nowMs);
  if (problem?.legIndex === legIndex) {
    return (
      <Row>
        <Badge tone="danger" label={problemStrings.legBadges[problem.cause]} />
      </Row>
    );
  }
  if (progress?.legIndex !== legIndex || progress.phase === "upcoming") return null;
  const stopsLeft =
    progress.phase === "riding" && progressStrings.stopsLeft(progress.remainingStopCount);
  return (
    <Row>
      <Badge
        label={
          progress.phase === "waiting"
            ? progressStrings.next
            : joinDetails([progressStrings.now, stopsLeft])
        }
      />
    </Row>
  );
}
