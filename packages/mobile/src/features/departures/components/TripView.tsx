import {
  BOARD_REFRESH_INTERVAL_MS,
  type EndpointRequest,
  formatRegionalTime,
  getRegionalDate,
  isLiveDataExpired,
  type Trip,
} from "@thonder/domain";
import { useRouter } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";

import { getErrorCode } from "@/api/RequestError";
import { useApiQuery } from "@/api/useApiQuery";
import { ErrorState } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { Banner, Button, SkeletonList } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { getVehicleHref } from "@/lib/departureLinks";
import { formatDay } from "@/lib/format";
import { correctDeviceTime } from "@/store/clockStore";

import { buildTripTimeline } from "../lib/buildTripTimeline";
import { tripStrings as strings } from "../strings";
import { FindStopState } from "./FindStopState";
import { LiveDataNotice } from "./LiveDataNotice";
import { TripCard } from "./TripCard";

interface TripViewProps {
  /** Null for a malformed link. */
  request: EndpointRequest<"trip"> | null;
  /** Content above the stops. */
  renderNotices?: (trip: Trip) => ReactNode;
}

export function TripView({ request, renderNotices }: TripViewProps): ReactNode {
  const router = useRouter();
  const nowMs = useNow();
  const { data, dataUpdatedAt, error, refetch } = useApiQuery("trip", request, {
    pollIntervalMs: BOARD_REFRESH_INTERVAL_MS,
  });

  if (request === null || getErrorCode(error) === "trip_not_found") {
    return (
      <Screen title={strings.title} showBack>
        <FindStopState
          icon={CalendarOff}
          title={strings.notFoundTitle}
          message={strings.notFoundMessage}
        />
      </Screen>
    );
  }
  if (!data) {
    return (
      <Screen title={strings.title} showBack>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={8} />}
      </Screen>
    );
  }

  const { trip, realtimeStatus } = data;
  const { vehicleId } = trip;
  const isLive = !isLiveDataExpired(correctDeviceTime(dataUpdatedAt), nowMs);
  const timeline = buildTripTimeline(trip, request, { nowMs, isLive });
  const { name, scheduled } = timeline.stops.find((stop) => stop.isSelected) ?? timeline.stops[0];
  return (
    <Screen
      title={strings.headsign(trip.headsign)}
      eyebrow={strings.departure(
        formatDay(getRegionalDate(scheduled), nowMs),
        formatRegionalTime(scheduled),
        name,
      )}
      showBack
      onRefresh={refetch}
      footer={
        vehicleId !== null && (
          <Button
            label={strings.track}
            icon={Navigation}
            onPress={() => router.push(getVehicleHref(vehicleId))}
          />
        )
      }
    >
      <LiveDataNotice
        realtimeStatus={realtimeStatus}
        error={error}
        updatedAtMs={dataUpdatedAt}
        onRetry={refetch}
      />
      {trip.cancelled && <Banner tone="danger" message={strings.cancelled} />}
      {renderNotices?.(trip)}
      <TripCard trip={trip} timeline={timeline} />
    </Screen>
  );
}
