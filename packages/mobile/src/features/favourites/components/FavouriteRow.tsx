import type { Departure, Place } from "@thonder/domain";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  DepartureCountdown,
  describeDeparture,
  getDepartureTime,
  listCurrentDepartures,
  PlanStopButtons,
  useBoardQuery,
  useStopResolution,
} from "@/components/departures";
import { describePlace, PlaceIcon } from "@/components/places";
import { LiveStatus } from "@/components/transit";
import { Column, ListRow, Skeleton } from "@/components/ui";
import { useLiveDataAge } from "@/hooks/useLiveDataAge";
import { getStopHref } from "@/lib/departureLinks";
import { formatDayMarker, formatPlatform, joinDetails } from "@/lib/format";
import { spacing, useIsNarrow, useIsTextLarge } from "@/theme";

import { strings } from "../strings";

/** A train is known by its destination, and a bus by its line. */
function summarizeDeparture(departure: Departure, nowMs: number): string {
  const { mode, line, destination, platform } = departure;
  return joinDetails([
    formatDayMarker(getDepartureTime(departure), nowMs),
    strings.lineTo(mode === "rail" ? strings.train : line, destination),
    platform && formatPlatform(platform, mode),
  ]);
}

export function FavouriteRow({ place }: { place: Place }): ReactNode {
  const router = useRouter();
  const isStacked = useIsTextLarge();
  // Beside both the icon and the countdown, a long name would have one word on each line.
  const showsIcon = !useIsNarrow() && !isStacked;
  const { data, dataUpdatedAt, error, isLoading } = useBoardQuery({ stopId: place.id });
  const isRemoved = useStopResolution(place.id, error) === "removed";
  const age = useLiveDataAge(dataUpdatedAt);
  const { nowMs } = age;
  const departures = data && !isRemoved ? data.departures : [];
  const nextDeparture = listCurrentDepartures(departures, age).find(({ cancelled }) => !cancelled);

  function getSubtitle(): string {
    if (nextDeparture) return summarizeDeparture(nextDeparture, nowMs);
    if (isRemoved) return strings.stopRemoved;
    return data?.departures.length === 0 ? strings.noDepartures : describePlace(place);
  }

  const subtitle = getSubtitle();
  return (
    <View testID="favourite">
      <ListRow
        title={place.name}
        subtitle={subtitle}
        label={`${place.name}, ${nextDeparture ? describeDeparture(nextDeparture, nowMs) : subtitle}`}
        leading={showsIcon && <PlaceIcon place={place} />}
        trailing={
          nextDeparture ? (
            <Column align={isStacked ? "flex-start" : "flex-end"}>
              <DepartureCountdown departure={nextDeparture} nowMs={nowMs} />
              <LiveStatus scheduled={nextDeparture.scheduled} expected={nextDeparture.expected} />
            </Column>
          ) : (
            isLoading && <Skeleton width={56} height={24} />
          )
        }
        onPress={() => router.push(getStopHref(place.id))}
      />
      <View style={[styles.planButtons, showsIcon && styles.indented]}>
        <PlanStopButtons place={place} variant="ghost" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the first button's icon with the title, and tucks the buttons into the row's padding.
  planButtons: { marginLeft: -spacing.sm, marginTop: -spacing.md, marginRight: -spacing.lg },
  indented: { marginLeft: 44 },
});
