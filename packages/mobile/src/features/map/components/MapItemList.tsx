import { SECOND_MS } from "@thonder/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PlaceIcon, PlaceRow } from "@/components/places";
import { LineBadge } from "@/components/transit";
import { BottomSheet, ListRow, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { joinDetails } from "@/lib/format";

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
  if (isVehicle(item)) {
    const state = getVehicleState(item, nowMs);
    const details = [
      strings.list.nextStop(item.nextStopName),
      state !== "live" && strings.markers.vehicleStates[state],
    ];
    return (
      <ListRow
        trailing={null}
        leading={<LineBadge line={item} />}
        title={item.headsign}
        subtitle={joinDetails(details)}
        label={joinDetails([strings.markers.vehicle(item.line, item.headsign), ...details], ", ")}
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
      subtitle={formatBikeCounts(item)}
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
