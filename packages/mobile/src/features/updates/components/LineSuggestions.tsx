import { HOUR_MS, MAX_SUGGESTION_SOURCE_COUNT } from "@thonder/domain";
import type { ReactNode } from "react";

import { useApiQuery } from "@/api/useApiQuery";
import { useNetwork } from "@/api/useNetwork";
import { Section, SkeletonList } from "@/components/ui";
import { useFavouritesStore } from "@/store/favouritesStore";
import { useRecentsStore } from "@/store/recentsStore";

import { useFollowedLineIds } from "../hooks/useFollowedLineIds";
import { strings } from "../strings";
import { ExpandableList } from "./ExpandableList";
import { LineRow } from "./LineRow";

interface LineSuggestionsProps {
  hidesFollowed?: boolean;
  /** Shown when there is nothing to suggest. */
  fallback?: ReactNode;
}

/** Suggests lines from favourites and recent searches, or else from the main stations. */
export function LineSuggestions({ hidesFollowed, fallback }: LineSuggestionsProps): ReactNode {
  const { favourites } = useFavouritesStore();
  const { recents } = useRecentsStore();
  const mainStations = useNetwork().data?.mainStations ?? [];
  const followedLineIds = useFollowedLineIds();
  const isPersonal = favourites.length + recents.length > 0;
  const places = isPersonal ? favourites.map(({ place }) => place) : mainStations;
  const stops = places.slice(0, MAX_SUGGESTION_SOURCE_COUNT);
  const journeys = recents
    .slice(0, MAX_SUGGESTION_SOURCE_COUNT)
    .map(({ from, to }) => ({ from, to }));
  const { data, isLoading } = useApiQuery(
    "suggestLines",
    stops.length + journeys.length > 0 ? { stops, journeys } : null,
    {
      staleTimeMs: HOUR_MS,
    },
  );

  const lines = (data?.lines ?? []).filter(
    ({ lineId }) => !hidesFollowed || !followedLineIds.includes(lineId),
  );
  if (isLoading) return <SkeletonList rowCount={3} />;
  if (lines.length === 0) return fallback;
  return (
    <Section title={isPersonal ? strings.suggested : strings.popular}>
      <ExpandableList
        rows={lines.map((line) => (
          <LineRow key={line.lineId} line={line} />
        ))}
      />
    </Section>
  );
}
