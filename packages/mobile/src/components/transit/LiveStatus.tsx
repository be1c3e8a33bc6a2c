import Radio from "lucide-react-native/icons/radio";
import type { ReactNode } from "react";

import { Badge, Icon, Row, Text } from "@/components/ui";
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
  if (status === "timetable")
    return (
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    );
  const isOnTime = status === "onTime";
  const color = isOnTime ? "success" : "warning";
  return (
    <Row gap="xs">
      <Icon icon={Radio} size={14} color={color} />
      <Text variant="small" color={color}>
        {joinDetails([lineName, isOnTime ? text : (deviationText ?? text)], ": ")}
      </Text>
    </Row>
  );
}
