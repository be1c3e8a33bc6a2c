import type { ReactNode } from "react";
import { View } from "react-native";

import { ErrorBanner, StaleDataBanner } from "@/components/feedback";
import { Text } from "@/components/ui";
import { createStyleHook, radius, spacing } from "@/theme";

import type { MapData } from "../hooks/useMapData";
import { strings } from "../strings";

function getVehicleNotice({ vehicles, realtimeStatus }: MapData): string | null {
  if (realtimeStatus === null) return strings.notices.loading;
  if (vehicles.some(({ estimated }) => estimated)) {
    return vehicles.every(({ estimated }) => estimated)
      ? strings.notices.estimated
      : strings.notices.partlyEstimated;
  }
  if (realtimeStatus === "stale") return strings.notices.feedStale;
  if (realtimeStatus === "unavailable") return strings.notices.feedUnavailable;
  return vehicles.length === 0 ? strings.notices.noVehicles : null;
}

/** Explains a failed request, or why the map has no live vehicles. */
export function MapNotice({
  data,
  showsVehicles,
}: {
  data: MapData;
  showsVehicles: boolean;
}): ReactNode {
  const styles = useStyles();
  const { error, updatedAtMs, retry } = data;
  if (error && updatedAtMs !== null)
    return <StaleDataBanner error={error} updatedAtMs={updatedAtMs} onRetry={retry} />;
  if (error) return <ErrorBanner error={error} onRetry={retry} />;
  const notice = showsVehicles ? getVehicleNotice(data) : null;
  if (notice === null) return null;
  return (
    <View role="status" style={styles.notice}>
      <Text variant="small" color="textSecondary">
        {notice}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, overlayShadow }) => ({
  notice: {
    alignSelf: "flex-start",
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: overlayShadow,
  },
}));
