import { SECOND_MS, type VehiclePosition } from "@thonder/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { describeError } from "@/components/feedback";
import { LineBadge } from "@/components/transit";
import { Button, Row, Skeleton, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { spacing } from "@/theme";

import type { Tracking } from "../lib/tracking";
import { strings } from "../strings";
import { MapSheet } from "./MapSheet";
import { NextStopCard } from "./NextStopCard";
import { VehicleStatus } from "./VehicleStatus";

interface TrackingSheetProps {
  tracking: Tracking;
  /** The failure of the latest request for vehicles. */
  error: Error | null;
  onOpenTrip: (vehicle: VehiclePosition) => void;
  onOpenStop: (stopId: string) => void;
  onClose: () => void;
}

export function TrackingSheet({
  tracking,
  error,
  onOpenTrip,
  onOpenStop,
  onClose,
}: TrackingSheetProps): ReactNode {
  const nowMs = useNow(SECOND_MS);
  const sheetProps = { label: strings.tracking.label, onClose };

  if (tracking.status === "locating") {
    return (
      <MapSheet
        {...sheetProps}
        title={strings.tracking.locating}
        closeLabel={strings.tracking.stop}
      >
        {error ? (
          <Text color="textSecondary">{describeError(error).message}</Text>
        ) : (
          <>
            <Skeleton height={80} />
            <Skeleton width="55%" />
          </>
        )}
      </MapSheet>
    );
  }

  if (tracking.status === "ended") {
    const { reason, lastVehicle } = tracking;
    return (
      <MapSheet
        {...sheetProps}
        title={lastVehicle ? strings.tracking.endedTitle : strings.tracking.notFoundTitle}
        leading={lastVehicle && <LineBadge line={lastVehicle} />}
      >
        <Text role="alert" color="textSecondary">
          {strings.tracking.endReasons[reason]}
        </Text>
        {lastVehicle && (
          <Button
            variant="secondary"
            size="small"
            label={strings.tracking.departuresFrom(lastVehicle.nextStopName)}
            onPress={() => onOpenStop(lastVehicle.nextStopId)}
          />
        )}
      </MapSheet>
    );
  }

  const { vehicle } = tracking;
  return (
    <MapSheet
      {...sheetProps}
      title={vehicle.headsign}
      leading={<LineBadge line={vehicle} />}
      closeLabel={strings.tracking.stop}
    >
      <NextStopCard vehicle={vehicle} nowMs={nowMs} />
      <Row wrap justify="space-between" style={styles.status}>
        <VehicleStatus vehicle={vehicle} nowMs={nowMs} />
        <Button
          variant="ghost"
          size="small"
          label={strings.tracking.allStops}
          style={styles.link}
          onPress={() => onOpenTrip(vehicle)}
        />
      </Row>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  status: { rowGap: 0 },
  link: { paddingHorizontal: spacing.xs },
});
