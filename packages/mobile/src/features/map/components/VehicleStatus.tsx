import type { VehiclePosition } from "@thonder/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Radio from "lucide-react-native/icons/radio";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { IconLabel } from "@/components/ui";

import { formatAge } from "../lib/formatAge";
import { getVehicleState } from "../lib/vehicleState";
import { strings } from "../strings";

const APPEARANCE_BY_STATE = {
  live: { icon: Radio, color: "success" },
  stale: { icon: TriangleAlert, color: "warning" },
  estimated: { icon: CalendarClock, color: "textSecondary" },
} as const;

export function VehicleStatus({
  vehicle,
  nowMs,
}: {
  vehicle: VehiclePosition;
  nowMs: number;
}): ReactNode {
  const state = getVehicleState(vehicle, nowMs);
  const label =
    state === "estimated"
      ? strings.tracking.estimated
      : strings.tracking[state](formatAge(vehicle.updatedAt, nowMs));
  return <IconLabel {...APPEARANCE_BY_STATE[state]} label={label} tabular />;
}
