import {
  addCalendarDays,
  DAY_MS,
  type EndpointInput,
  formatInstant,
  getRegionalDate,
  HOUR_MS,
  MINUTE_MS,
  resolveRegionalTime,
  type ServiceType,
  type Severity,
} from "@thonder/domain";
import {
  type Dataset,
  getLine,
  getStationIndex,
  getStopId,
  getStopName,
  getTripStopIndexes,
  listLineIndexes,
  tripPatternsSection,
} from "@thonder/transit";

const DISCLAIMER = "This is a simulated update, not for travel.";
const START_ROUNDING_MS = 5 * MINUTE_MS;

interface SeedTemplate {
  id: string;
  serviceType: ServiceType;
  /** Selects among the lines of `serviceType`, busiest first. */
  lineRank?: number;
  severity: Severity;
  isAtStop?: boolean;
  /** The start and end relative to now, or the whole of next Sunday. */
  offsetsMs: [start: number, end: number] | "nextSunday";
  buildText: (line: string, stop: string) => [title: string, body: string];
}

const TEMPLATES: SeedTemplate[] = [
  {
    id: "seed-signal-fault",
    serviceType: "nationalRail",
    lineRank: 2,
    severity: "severe",
    offsetsMs: [-40 * MINUTE_MS, 6 * HOUR_MS],
    buildText: (line, stop) => [
      `${line} line: signal fault at ${stop}`,
      `Trains through ${stop} may be delayed by up to 30 minutes or cancelled at short notice. Engineers are on site.\n\nRail tickets are being accepted on buses along the route.`,
    ],
  },
  {
    id: "seed-lift",
    serviceType: "nationalRail",
    severity: "minor",
    isAtStop: true,
    offsetsMs: [-DAY_MS, 5 * DAY_MS],
    buildText: (_line, stop) => [
      `Lift out of order at ${stop}`,
      "There is no step-free route between the platforms. Speak to staff or use the help point, and we will arrange a taxi to the nearest accessible station.",
    ],
  },
  {
    id: "seed-roadworks",
    serviceType: "cityBus",
    severity: "minor",
    offsetsMs: [-3 * HOUR_MS, 3 * DAY_MS],
    buildText: (line, stop) => [
      `${line}: roadworks near ${stop}`,
      "One lane is closed for gas main repairs. Allow an extra 10 minutes at busy times. All stops are being served.",
    ],
  },
  {
    id: "seed-extra-coaches",
    serviceType: "expressCoach",
    severity: "info",
    offsetsMs: [-2 * DAY_MS, 7 * DAY_MS],
    buildText: (line) => [
      `${line}: extra seats at busy times`,
      "A second coach is running with the busiest departures this week. Times are unchanged.",
    ],
  },
  {
    id: "seed-engineering-works",
    serviceType: "crossBorderRail",
    severity: "minor",
    offsetsMs: "nextSunday",
    buildText: (line, stop) => [
      `${line}: engineering works on Sunday`,
      `Buses replace trains on part of the route while track is renewed near ${stop}. Allow an extra 40 minutes. Only folding bikes can be carried.`,
    ],
  },
  {
    id: "seed-road-closure",
    serviceType: "regionalBus",
    severity: "minor",
    offsetsMs: "nextSunday",
    buildText: (line, stop) => [
      `${line}: diversion for resurfacing`,
      `The road near ${stop} is closed all day. Buses follow the signed diversion and may run up to 15 minutes late.`,
    ],
  },
];

function getPeriodMs({ offsetsMs }: SeedTemplate, nowMs: number): number[] {
  if (offsetsMs !== "nextSunday")
    return offsetsMs.map((offsetMs) => nowMs - (nowMs % START_ROUNDING_MS) + offsetMs);
  const today = getRegionalDate(nowMs);
  const sunday = addCalendarDays(today, 7 - new Date(today).getUTCDay());
  return ["06:00", "23:30"].map((time) => resolveRegionalTime(sunday, time));
}

function findMiddleStopIndex(dataset: Dataset, lineIndex: number): number {
  const { lineIndexes, tripOffsets } = dataset.getSection(tripPatternsSection);
  const stopIndexes = getTripStopIndexes(dataset, tripOffsets[lineIndexes.indexOf(lineIndex)]);
  return getStationIndex(dataset, stopIndexes[Math.floor(stopIndexes.length / 2)]);
}

/** Returns plausible disruptions on the dataset's own lines and stops. */
export function buildSeedDisruptions(
  dataset: Dataset,
  nowMs: number,
): EndpointInput<"publishDisruptions"> {
  const servedLineIndexes = new Set(dataset.getSection(tripPatternsSection).lineIndexes);
  const disruptions = TEMPLATES.flatMap((template) => {
    const { id, serviceType, lineRank = 0, severity, isAtStop } = template;
    const lineIndexes = listLineIndexes(dataset).filter(
      (index) =>
        servedLineIndexes.has(index) && getLine(dataset, index).serviceType === serviceType,
    );
    if (lineIndexes.length === 0) return [];
    const lineIndex = lineIndexes[lineRank % lineIndexes.length];
    const { line, lineId } = getLine(dataset, lineIndex);
    const stopIndex = findMiddleStopIndex(dataset, lineIndex);
    const [title, body] = template.buildText(line, getStopName(dataset, stopIndex));
    const [validFrom, validTo] = getPeriodMs(template, nowMs).map(formatInstant);
    const stops = isAtStop ? [getStopId(dataset, stopIndex)] : [];
    return {
      id,
      title,
      body: `${body}\n\n${DISCLAIMER}`,
      severity,
      lines: [lineId],
      stops,
      validFrom,
      validTo,
    };
  });
  const serviceTypes = dataset.metadata.feeds.flatMap((feed) => feed.serviceTypes);
  return { disruptions, reportedServiceTypes: [...new Set(serviceTypes)] };
}
