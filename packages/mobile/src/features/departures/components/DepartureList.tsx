import { type Departure, getRegionalDate } from "@thonder/domain";
import { Fragment, type ReactNode } from "react";

import { ListCard, Section } from "@/components/ui";
import { formatDay } from "@/lib/format";

import { groupDeparturesByDay } from "../lib/groupDeparturesByDay";
import { DepartureRow } from "./DepartureRow";

interface DepartureListProps {
  departures: Departure[];
  nowMs: number;
}

export function DepartureList({ departures, nowMs }: DepartureListProps): ReactNode {
  const today = getRegionalDate(nowMs);
  return groupDeparturesByDay(departures).map(([date, dayDepartures]) => (
    <Fragment key={date}>
      {date !== today && <Section title={formatDay(date, nowMs)} />}
      <ListCard>
        {dayDepartures.map((departure) => (
          <DepartureRow
            key={`${departure.tripId} ${departure.stopId} ${departure.scheduled}`}
            departure={departure}
            nowMs={nowMs}
          />
        ))}
      </ListCard>
    </Fragment>
  ));
}
