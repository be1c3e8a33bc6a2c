import { type Place, type PlaceCategory, TRANSIT_MODE_BY_SERVICE_TYPE } from "@thonder/domain";
import type { LucideIcon } from "lucide-react-native";
import Building from "lucide-react-native/icons/building-complex";
import House from "lucide-react-native/icons/house";
import Mailbox from "lucide-react-native/icons/mailbox";
import MapPin from "lucide-react-native/icons/map-pin";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactNode } from "react";

import { MODE_ICONS } from "@/components/transit";
import { IconTile } from "@/components/ui";
import { getLineColors, useTheme } from "@/theme";

const ICON_BY_CATEGORY: Record<PlaceCategory, LucideIcon> = {
  town: Building,
  street: Signpost,
  house: House,
  postcode: Mailbox,
  poi: MapPin,
  parkAndRide: MODE_ICONS.parkAndRide,
  position: MapPin,
};

export function PlaceIcon({ place }: { place: Place }): ReactNode {
  const theme = useTheme();
  const { kind, category, serviceTypes = [] } = place;
  const modes = serviceTypes.map((serviceType) => TRANSIT_MODE_BY_SERVICE_TYPE[serviceType]);
  if (kind === "bikeStation") return <IconTile icon={MODE_ICONS.bike} />;
  if (kind === "address" || modes.length === 0) {
    return <IconTile icon={ICON_BY_CATEGORY[category ?? "position"]} tone="neutral" />;
  }
  if (modes.includes("rail")) return <IconTile icon={MODE_ICONS.rail} />;
  const { stroke } = getLineColors({ serviceType: serviceTypes[0], lineColour: null }, theme);
  return <IconTile icon={MODE_ICONS[modes[0]]} accentColor={stroke} />;
}
