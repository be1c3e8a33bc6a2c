import { type Departure, getRegionalDate } from "@thonder/domain";

import { getDepartureTime } from "@/components/departures/listCurrentDepartures";

/** Groups by the regional date on which each departure leaves, which is not its service date. */
export function groupDeparturesByDay(departures: Departure[]): [date: string, Departure[]][] {
  const departuresByDate = new Map<string, Departure[]>();
  for (const departure of departures) {
    const date = getRegionalDate(getDepartureTime(departure));
    departuresByDate.set(date, [...(departuresByDate.get(date) ?? []), departure]);
  }
  return [...departuresByDate];
}
