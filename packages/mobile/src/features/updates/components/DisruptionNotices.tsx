import {
  affectsBoard,
  affectsLeg,
  affectsTrip,
  type DepartureBoard,
  type Disruption,
  getDisruptionPath,
  isTransitLeg,
  type Leg,
  type Trip,
  truncateText,
} from "@thonder/domain";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";

import { Banner, Column, Expander, Row } from "@/components/ui";
import { useNow } from "@/hooks/useNow";

import { useDisruptions } from "../hooks/useDisruptions";
import { STATUS_APPEARANCES } from "../lib/statusAppearance";
import { strings } from "../strings";

const COLLAPSED_NOTICE_COUNT = 2;
const MAX_NOTICE_LENGTH = 100;

function DisruptionNotices({
  isRelevant,
}: {
  isRelevant: (disruption: Disruption) => boolean;
}): ReactNode {
  const router = useRouter();
  const [isExpanded, setIsExpanded] = useState(false);
  const disruptions = useDisruptions().data?.disruptions.filter(isRelevant) ?? [];
  if (disruptions.length === 0) return null;
  const hiddenCount = disruptions.length - COLLAPSED_NOTICE_COUNT;
  const shownDisruptions = isExpanded ? disruptions : disruptions.slice(0, COLLAPSED_NOTICE_COUNT);
  return (
    <Column gap="sm" testID="disruption-notices">
      {shownDisruptions.map(({ id, title, severity }) => (
        <Banner
          key={id}
          message={truncateText(title, MAX_NOTICE_LENGTH)}
          {...STATUS_APPEARANCES[severity]}
          onPress={() => router.push(getDisruptionPath(id))}
        />
      ))}
      {hiddenCount > 0 && (
        <Row justify="center">
          <Expander
            label={isExpanded ? strings.showFewer : strings.moreUpdates(hiddenCount)}
            expanded={isExpanded}
            onChange={setIsExpanded}
          />
        </Row>
      )}
    </Column>
  );
}

export function LegNotices({ legs }: { legs: readonly Leg[] }): ReactNode {
  const transitLegs = legs.filter(isTransitLeg);
  if (transitLegs.length === 0) return null;
  return (
    <DisruptionNotices
      isRelevant={(disruption) => transitLegs.some((leg) => affectsLeg(disruption, leg))}
    />
  );
}

export function BoardNotices({ board }: { board: DepartureBoard }): ReactNode {
  const nowMs = useNow();
  return <DisruptionNotices isRelevant={(disruption) => affectsBoard(disruption, board, nowMs)} />;
}

export function TripNotices({ trip }: { trip: Trip }): ReactNode {
  return <DisruptionNotices isRelevant={(disruption) => affectsTrip(disruption, trip)} />;
}
