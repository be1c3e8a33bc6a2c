import type { Place } from "@thonder/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { LineBadge } from "@/components/transit";
import { Caption, ListRow, Row, Text } from "@/components/ui";
import { useIsAccessiblePlanning } from "@/hooks/useIsAccessiblePlanning";
import { formatDistance, joinDetails } from "@/lib/format";
import { spacing } from "@/theme";

import { describePlace, describeStepFreeAccess, isStopOrStation } from "./describePlace";
import { PlaceIcon } from "./PlaceIcon";
import { StepFreeStatus } from "./StepFreeStatus";
import { strings } from "./strings";

const MAX_LINE_COUNT = 5;

interface PlaceRowProps {
  place: Place;
  onPress: () => void;
}

export function PlaceRow({ place, onPress }: PlaceRowProps): ReactNode {
  const isAccessiblePlanning = useIsAccessiblePlanning();
  const showsAccess = isStopOrStation(place) && (isAccessiblePlanning || place.stepFree === false);
  const description = describePlace(place);
  const distance = place.distanceMetres === undefined ? null : formatDistance(place.distanceMetres);
  const formerNameNote = place.formerName && strings.formerName(place.formerName, place.name);
  const lines = place.lines?.slice(0, MAX_LINE_COUNT) ?? [];
  const label = joinDetails(
    [
      place.name,
      description,
      distance,
      formerNameNote,
      lines.length > 0 && strings.lines(lines.map(({ line }) => line)),
      showsAccess && describeStepFreeAccess(place.stepFree),
    ],
    ", ",
  );
  return (
    <ListRow
      title={place.name}
      subtitle={description}
      label={label}
      leading={<PlaceIcon place={place} />}
      trailing={distance && <Caption>{distance}</Caption>}
      onPress={onPress}
    >
      {formerNameNote ? (
        <Text variant="small" color="primary">
          {formerNameNote}
        </Text>
      ) : null}
      {(lines.length > 0 || showsAccess) && (
        <Row gap="xs" wrap style={styles.tags}>
          {lines.map((line) => (
            <LineBadge key={line.lineId} line={line} size="small" />
          ))}
          {showsAccess && <StepFreeStatus stepFree={place.stepFree} />}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ tags: { marginTop: spacing.xs } });
