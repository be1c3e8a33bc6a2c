import { useQueryClient } from "@tanstack/react-query";
import { toEpochMs } from "@thonder/domain";
import type { ReactNode } from "react";

import { isTransientError } from "@/api/RequestError";
import { useSettledError } from "@/api/useSettledError";
import { useBoardQuery } from "@/components/departures";
import { LastUpdated } from "@/components/feedback";
import { useIsOnline } from "@/hooks/useIsOnline";
import { correctDeviceTime } from "@/store/clockStore";
import type { Favourite } from "@/store/favouritesStore";

/** Dates the list while it cannot be refreshed. Its rows refresh together, so one stands for all. */
export function FavouritesAge({ favourite }: { favourite: Favourite }): ReactNode {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useBoardQuery({ stopId: favourite.placeId }, { isPolling: false });
  const { data, dataUpdatedAt } = query;
  const error = useSettledError(query);
  if (isOnline && !(error && isTransientError(error))) return null;
  return (
    <LastUpdated
      updatedAtMs={data ? correctDeviceTime(dataUpdatedAt) : toEpochMs(favourite.addedAt)}
      onRetry={() => queryClient.refetchQueries({ queryKey: ["departures"], type: "active" })}
    />
  );
}
