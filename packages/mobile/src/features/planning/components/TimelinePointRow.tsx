import { formatRegionalTime, getRegionalDate } from "@thonder/domain";
import type { ReactNode } from "react";

import { type RailStyle, TimelineRow, TimelineTime } from "@/components/transit";
import { Text } from "@/components/ui";
import { formatShortDate, joinDetails } from "@/lib/format";

import type { TimelinePoint } from "../lib/buildTimeline";
import { detailStrings } from "../strings";

interface TimelinePointRowProps {
  point: TimelinePoint;
  startsNewDay: boolean;
  markerColor: string;
  rail?: RailStyle;
}

export function TimelinePointRow({
  point,
  startsNewDay,
  markerColor,
  rail,
}: TimelinePointRowProps): ReactNode {
  const time = formatRegionalTime(point.time);
  const scheduledTime = formatRegionalTime(point.scheduledTime);
  const hasDeviation = time !== scheduledTime;
  const details = joinDetails([
    startsNewDay && formatShortDate(getRegionalDate(point.time)),
    point.platform,
  ]);
  return (
    <TimelineRow
      label={joinDetails(
        [time, hasDeviation && detailStrings.scheduledTime(scheduledTime), point.name, details],
        ", ",
      )}
      rail={rail}
      marker={{ color: markerColor, size: "major" }}
      time={<TimelineTime time={time} scheduledTime={scheduledTime} />}
    >
      <Text variant="bodyStrong">{point.name}</Text>
      {details !== "" && (
        <Text variant="label" color="textSecondary">
          {details}
        </Text>
      )}
    </TimelineRow>
  );
}
