import Radio from "lucide-react-native/icons/radio";
import type { ReactNode } from "react";

import { Badge, Icon, Row, Text } from "@/components/ui";

import { describeLiveStatus, type LiveTimes } from "./describeLiveStatus";

interface LiveStatusProps extends LiveTimes {
  /** Replaces "3 min late" or "1 min early", for example with the expected time. */
  deviationText?: string;
}

export function LiveStatus({ deviationText, ...times }: LiveStatusProps): ReactNode {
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
        {isOnTime ? text : (deviationText ?? text)}
      </Text>
    </Row>
  );
}
