import { SECOND_MS } from "@thonder/domain";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PlaceIcon, PlaceRow } from "@/components/places";
import { BottomSheet, IconTile, ListRow, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { joinDetails } from "@/lib/format";
import { getLineColors, useTheme } from "@/theme";

import { formatBikeCounts } from "../lib/formatBikeCounts";
import { getItemKey, isVehicle, type MapItem } from "../lib/mapItem";
import { getVehicleState } from "../lib/vehicleState";
import { strings } from "../strings";

interface MapItemListProps {
  title: string;
  items: readonly MapItem[];
  onSelect: (item: MapItem) => void;
  onClose: () => void;
}

function MapItemRow({
  item,
  nowMs,
  onPress,
}: {
  item: MapItem;
  nowMs: number;
  onPress: () => void;
}): ReactNode {
  const theme = useTheme();
  if (isVehicle(item)) {
    const title = strings.markers.vehicle(item.line, item.headsign);
    const state = getVehicleState(item, nowMs);
    const details = [
      strings.list.nextStop(item.nextStopName),
      state !== "live" && strings.markers.vehicleStates[state],
    ];
    return (
      <ListRow
        trailing={null}
        leading={<IconTile icon={Navigation} accentColor={getLineColors(item, theme).stroke} />}
        title={title}
        subtitle={joinDetails(details)}
        label={joinDetails([title, ...details], ", ")}
        onPress={onPress}
      />
    );
  }
  if (item.kind !== "bikeStation") return <PlaceRow place={item} onPress={onPress} />;
  return (
    <ListRow
      trailing={null}
      leading={<PlaceIcon place={item} />}
      title={item.name}
      subtitle={joinDetails([strings.bikes.station, formatBikeCounts(item)])}
      onPress={onPress}
    />
  );
}

export function MapItemList({ title, items, onSelect, onClose }: MapItemListProps): ReactNode {
  const nowMs = useNow(10 * SECOND_MS);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {items.length === 0 && <Text color="textSecondary">{strings.list.empty}</Text>}
        {items.map((item) => (
          <MapItemRow
            key={getItemKey(item)}
            item={item}
            nowMs={nowMs}
            onPress={() => onSelect(item)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
