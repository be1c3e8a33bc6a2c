import {
  type FeedValidity,
  formatEpochDay,
  SERVICE_TYPES,
  TRANSIT_MODE_BY_SERVICE_TYPE,
  type TransitMode,
} from "@thonder/domain";

import type { Network } from "../network/network";

/** A mode that runs only on some weekdays starts or ends up to this far inside its feed's range. */
const MAX_WEEKLY_GAP_DAYS = 6;

/**
 * Returns the dates that a feed's calendars cover. Bus and rail timetables change on different
 * dates, so a mode with a shorter range gets its own entry and can be reported as missing.
 */
export function calculateValidity(
  sourceId: string,
  { trips, routes, services }: Pick<Network, "trips" | "routes" | "services">,
): FeedValidity[] {
  const rangesByMode = new Map<TransitMode, { firstDay: number; lastDay: number }>();
  for (const { routeIndex, serviceIndex } of trips) {
    const mode = TRANSIT_MODE_BY_SERVICE_TYPE[routes[routeIndex].serviceType];
    const { firstDay, activeDays } = services[serviceIndex];
    const range = rangesByMode.get(mode) ?? { firstDay, lastDay: firstDay };
    range.firstDay = Math.min(range.firstDay, firstDay);
    range.lastDay = Math.max(range.lastDay, firstDay + activeDays.length - 1);
    rangesByMode.set(mode, range);
  }
  const feedFirstDay = Math.min(...Array.from(rangesByMode.values(), ({ firstDay }) => firstDay));
  const feedLastDay = Math.max(...Array.from(rangesByMode.values(), ({ lastDay }) => lastDay));
  const formatLimit = (modeDay: number, feedDay: number): string =>
    formatEpochDay(Math.abs(modeDay - feedDay) <= MAX_WEEKLY_GAP_DAYS ? feedDay : modeDay);

  const usedTypes = new Set(trips.map(({ routeIndex }) => routes[routeIndex].serviceType));
  const validities: FeedValidity[] = [];
  for (const serviceType of SERVICE_TYPES) {
    const range = rangesByMode.get(TRANSIT_MODE_BY_SERVICE_TYPE[serviceType]);
    if (!range || !usedTypes.has(serviceType)) continue;
    const firstDate = formatLimit(range.firstDay, feedFirstDay);
    const lastDate = formatLimit(range.lastDay, feedLastDay);
    const validity = validities.find(
      (other) => other.firstDate === firstDate && other.lastDate === lastDate,
    );
    if (validity) validity.serviceTypes.push(serviceType);
    else validities.push({ sourceId, firstDate, lastDate, serviceTypes: [serviceType] });
  }
  return validities;
}
