import {
  addCalendarDays,
  formatInstant,
  formatRegionalTime,
  getRegionalDate,
  HOUR_MS,
  MAX_DAYS_AHEAD,
  MINUTE_MS,
  resolveRegionalTime,
} from "@thonder/domain";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { DateTimeField, IconButton, Row, SegmentedControl } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { formatTimeWithDay } from "@/lib/format";
import { type PlanDraft, updatePlanDraft, usePlanDraftStore } from "@/store/planDraftStore";

import { strings } from "../strings";

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const TIME_MODE_OPTIONS = (["depart", "arrive"] as const).map((value) => ({
  value,
  label: strings.timeModes[value],
}));

export function TimeFields(): ReactNode {
  const { time, timeMode } = usePlanDraftStore();
  const nowMs = useNow();
  const today = getRegionalDate(nowMs);

  function changeTimeMode(nextTimeMode: PlanDraft["timeMode"]): void {
    // Nobody can arrive by now, so that mode starts from a round time about an hour ahead.
    const arrivalTime = formatInstant(
      Math.ceil((nowMs + HOUR_MS) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS,
    );
    updatePlanDraft({
      timeMode: nextTimeMode,
      time: nextTimeMode === "arrive" ? (time ?? arrivalTime) : time,
    });
  }

  return (
    <Row wrap>
      <SegmentedControl
        label={strings.timeMode}
        options={TIME_MODE_OPTIONS}
        value={timeMode}
        onChange={changeTimeMode}
        style={styles.field}
      />
      <Row style={styles.field}>
        <DateTimeField
          label={strings.timeLabel[timeMode]}
          mode="datetime"
          value={{ date: getRegionalDate(time ?? nowMs), time: formatRegionalTime(time ?? nowMs) }}
          valueText={time === null ? strings.now : formatTimeWithDay(time, nowMs)}
          minDate={today}
          maxDate={addCalendarDays(today, MAX_DAYS_AHEAD)}
          onChange={(value) =>
            updatePlanDraft({ time: formatInstant(resolveRegionalTime(value.date, value.time)) })
          }
          style={styles.field}
        />
        {time !== null && (
          <IconButton
            icon={X}
            label={strings.leaveNow}
            variant="sunken"
            onPress={() => updatePlanDraft({ time: null, timeMode: "depart" })}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });
