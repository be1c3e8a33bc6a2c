import {
  DAY_MS,
  formatEpochDay,
  HOUR_MS,
  resolveRegionalTime,
  SECOND_MS,
  TRANSIT_MODE_BY_SERVICE_TYPE,
  TRANSIT_MODES,
  type TransitMode,
} from "@thonder/domain";
import { LRUCache } from "lru-cache";

import { type Dataset, memoizePerDataset } from "../dataset";
import { servicesSection, tripsSection } from "./timetableSections";

export const DAY_SECONDS = 86_400;

const MAX_CACHED_DAY_COUNT = 256;

const getDayStartCache = memoizePerDataset(
  ({ metadata }) =>
    new LRUCache<number, number>({
      max: MAX_CACHED_DAY_COUNT,
      memoMethod: (serviceDay) =>
        resolveRegionalTime(formatEpochDay(serviceDay), "12:00", metadata.timeZone) - 12 * HOUR_MS,
    }),
);

/**
 * Returns the epoch milliseconds from which the stop times of `serviceDay` count: noon minus 12
 * hours, which is not midnight on a day when the clocks change.
 */
export function getServiceDayStartMs(dataset: Dataset, serviceDay: number): number {
  return getDayStartCache(dataset).memo(serviceDay);
}

/** Returns the last service day that starts at or before `epochMs`, in days since 1970-01-01. */
export function getServiceDay(dataset: Dataset, epochMs: number): number {
  const utcDay = Math.floor(epochMs / DAY_MS);
  if (epochMs < getServiceDayStartMs(dataset, utcDay)) return utcDay - 1;
  return epochMs < getServiceDayStartMs(dataset, utcDay + 1) ? utcDay : utcDay + 1;
}

const getServiceExtent = memoizePerDataset((dataset) => ({
  endSeconds: dataset
    .getSection(servicesSection)
    .endSeconds.reduce((latest, seconds) => Math.max(latest, seconds), 0),
}));

/** Returns the first service day whose timetable can have a stop time at or after `epochMs`. */
export function getFirstRunningServiceDay(dataset: Dataset, epochMs: number): number {
  return getServiceDay(dataset, epochMs - getServiceExtent(dataset).endSeconds * SECOND_MS - 1) + 1;
}

export function isServiceActive(
  dataset: Dataset,
  serviceIndex: number,
  serviceDay: number,
): boolean {
  const { firstDays, dayOffsets, activeDays } = dataset.getSection(servicesSection);
  const dayIndex = dayOffsets[serviceIndex] + serviceDay - firstDays[serviceIndex];
  return (
    dayIndex >= dayOffsets[serviceIndex] &&
    dayIndex < dayOffsets[serviceIndex + 1] &&
    activeDays[dayIndex] === 1
  );
}

export function isTripActive(dataset: Dataset, tripIndex: number, serviceDay: number): boolean {
  const { serviceIndexes } = dataset.getSection(tripsSection);
  return isServiceActive(dataset, serviceIndexes[tripIndex], serviceDay);
}

/** Returns the modes with a service type that some feed has, but no feed valid on `serviceDay`. */
export function listModesWithoutTimetable(dataset: Dataset, serviceDay: number): TransitMode[] {
  const { feeds } = dataset.metadata;
  const date = formatEpochDay(serviceDay);
  const coveredTypes = feeds
    .filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate)
    .flatMap(({ serviceTypes }) => serviceTypes);
  const uncoveredModes = feeds
    .flatMap(({ serviceTypes }) => serviceTypes)
    .filter((serviceType) => !coveredTypes.includes(serviceType))
    .map((serviceType) => TRANSIT_MODE_BY_SERVICE_TYPE[serviceType]);
  return TRANSIT_MODES.filter((mode) => uncoveredModes.includes(mode));
}
