import { type Place, SECOND_MS } from "@thonder/domain";
import type { ReactNode } from "react";

import { Caption, Column, Row, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import type { JourneyEnd } from "@/lib/rides";
import { createStyleHook, radius, spacing } from "@/theme";

import { formatAge } from "../lib/formatAge";
import { strings } from "../strings";
import { JourneyEndButtons } from "./JourneyEndButtons";
import { MapSheet } from "./MapSheet";

interface BikeStationSheetProps {
  station: Place;
  onChoose: (end: JourneyEnd, place: Place) => void;
  onClose: () => void;
}

function CountTile({ label, count }: { label: string; count: number | null }): ReactNode {
  const styles = useStyles();
  return (
    <Column accessible fill style={styles.tile}>
      <Text variant="numeral" color={count === 0 ? "danger" : "text"}>
        {count ?? strings.bikes.unknownCount}
      </Text>
      <Caption>{label}</Caption>
    </Column>
  );
}

export function BikeStationSheet({ station, onChoose, onClose }: BikeStationSheetProps): ReactNode {
  const nowMs = useNow(10 * SECOND_MS);
  const { freeBikes = null, emptyDocks = null, updatedAt = null } = station.bikeAvailability ?? {};
  const bundledNote = freeBikes === null ? strings.bikes.unknown : strings.bikes.notLive;
  return (
    <MapSheet eyebrow={strings.bikes.station} title={station.name} onClose={onClose}>
      <Row align="stretch">
        <CountTile label={strings.bikes.freeBikes} count={freeBikes} />
        <CountTile label={strings.bikes.emptyDocks} count={emptyDocks} />
      </Row>
      <Text variant="small" color="textSecondary">
        {updatedAt ? strings.bikes.updated(formatAge(updatedAt, nowMs)) : bundledNote}
      </Text>
      <JourneyEndButtons onPress={(end) => onChoose(end, station)} />
    </MapSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
}));
