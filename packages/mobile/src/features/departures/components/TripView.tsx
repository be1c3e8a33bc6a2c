import {
  BOARD_REFRESH_INTERVAL_MS,
  type EndpointRequest,
  formatRegionalTime,
  getRegionalDate,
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
import { useLiveDataAge } from "@/hooks/useLiveDataAge";
import { getVehicleHref } from "@/lib/departureLinks";
import { formatDay } from "@/lib/format";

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
  const { data, dataUpdatedAt, error, refetch } = useApiQuery("trip", request, {
    pollIntervalMs: BOARD_REFRESH_INTERVAL_MS,
  });
  const { nowMs, isExpired } = useLiveDataAge(dataUpdatedAt);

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
  const timeline = buildTripTimeline(trip, request, { nowMs, isLive: !isExpired });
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
