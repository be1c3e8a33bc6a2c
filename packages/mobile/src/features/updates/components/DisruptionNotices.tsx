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
import { Fragment, type ReactNode } from "react";

import { Banner, Column } from "@/components/ui";
import { useNow } from "@/hooks/useNow";

import { useDisruptions } from "../hooks/useDisruptions";
import { STATUS_APPEARANCES } from "../lib/statusAppearance";
import { strings } from "../strings";
import { ExpandableList } from "./ExpandableList";

const MAX_NOTICE_LENGTH = 100;

interface DisruptionNoticesProps {
  isRelevant: (disruption: Disruption) => boolean;
  /** The number of notices above the expander. */
  collapsedCount?: number;
}

function DisruptionNotices({ isRelevant, collapsedCount = 2 }: DisruptionNoticesProps): ReactNode {
  const router = useRouter();
  const disruptions = useDisruptions().data?.disruptions.filter(isRelevant) ?? [];
  if (disruptions.length === 0) return null;
  const banners = disruptions.map(({ id, title, severity }) => (
    <Banner
      key={id}
      message={truncateText(title, MAX_NOTICE_LENGTH)}
      {...STATUS_APPEARANCES[severity]}
      onPress={() => router.push(getDisruptionPath(id))}
    />
  ));
  return (
    <Column gap="sm" testID="disruption-notices">
      <ExpandableList
        rows={banners}
        collapsedCount={collapsedCount}
        formatHiddenCount={strings.moreUpdates}
        Container={Fragment}
      />
    </Column>
  );
}

interface LegNoticesProps extends Pick<DisruptionNoticesProps, "collapsedCount"> {
  legs: readonly Leg[];
}

export function LegNotices({ legs, collapsedCount }: LegNoticesProps): ReactNode {
  const transitLegs = legs.filter(isTransitLeg);
  if (transitLegs.length === 0) return null;
  return (
    <DisruptionNotices
      collapsedCount={collapsedCount}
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
