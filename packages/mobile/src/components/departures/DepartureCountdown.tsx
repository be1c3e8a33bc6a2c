import { type Departure, formatRegionalTime } from "@thonder/domain";
import type { ReactNode } from "react";

import { DurationText } from "../transit";
import { Text } from "../ui";
import { getCountdownMinutes } from "./describeDeparture";
import { getDepartureTime } from "./listCurrentDepartures";
import { strings } from "./strings";

interface DepartureCountdownProps {
  departure: Departure;
  nowMs: number;
}

/** "Due", the minutes to wait, or the clock time from an hour ahead. */
export function DepartureCountdown({ departure, nowMs }: DepartureCountdownProps): ReactNode {
  const minutes = getCountdownMinutes(departure, nowMs);
  if (minutes) return <DurationText minutes={minutes} />;
  return (
    <Text variant="numeral">
      {minutes === 0 ? strings.due : formatRegionalTime(getDepartureTime(departure))}
    </Text>
  );
}
