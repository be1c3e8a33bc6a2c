import Radio from "lucide-react-native/icons/radio";
import type { ReactNode } from "react";

import { Badge, Caption, IconLabel } from "@/components/ui";
import { joinDetails } from "@/lib/format";

import { describeLiveStatus, type LiveTimes } from "./describeLiveStatus";

interface LiveStatusProps extends LiveTimes {
  /** Replaces "3 min late" or "1 min early", for example with the expected time. */
  deviationText?: string;
  /** Names the line that a live status concerns, where several are shown together. */
  lineName?: string;
}

export function LiveStatus({ deviationText, lineName, ...times }: LiveStatusProps): ReactNode {
  const { status, text } = describeLiveStatus(times);
  if (status === "cancelled") return <Badge label={text} tone="danger" />;
  if (status === "timetable") return <Caption>{text}</Caption>;
  const isOnTime = status === "onTime";
  return (
    <IconLabel
      icon={Radio}
      color={isOnTime ? "success" : "warning"}
      label={joinDetails([lineName, isOnTime ? text : (deviationText ?? text)], ": ")}
    />
  );
}
