import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";

import type { ApiQueryResult } from "@/api/useApiQuery";
import { RefreshButton } from "@/components/feedback";
import { Banner, SkeletonList } from "@/components/ui";
import { strings as sharedStrings } from "@/lib/strings";

import type { Board } from "../hooks/useBoard";
import { strings } from "../strings";
import { DepartureList } from "./DepartureList";
import { FindStopState } from "./FindStopState";

interface BoardDeparturesProps {
  board: Board;
  query: ApiQueryResult<"departures">;
  nowMs: number;
}

export function BoardDepartures({ board, query, nowMs }: BoardDeparturesProps): ReactNode {
  const { departures, modesWithoutTimetable } = board;
  const timetableNotice =
    modesWithoutTimetable.length > 0 ? sharedStrings.noTimetable(modesWithoutTimetable) : null;

  if (departures.length === 0) {
    if (!query.data) return query.isPending && <SkeletonList />;
    return (
      <FindStopState
        icon={CalendarOff}
        title={timetableNotice ?? strings.noDeparturesTitle}
        message={strings.noDeparturesMessage}
      />
    );
  }
  return (
    <>
      {timetableNotice && <Banner tone="warning" message={timetableNotice} />}
      <DepartureList departures={departures} nowMs={nowMs} />
      <RefreshButton onPress={query.refetch} />
    </>
  );
}
