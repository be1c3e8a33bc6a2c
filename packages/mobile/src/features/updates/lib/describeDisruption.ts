import {
  type Disruption,
  formatRegionalTime,
  getRegionalDate,
  hasPeriodEnded,
  type Line,
  selectsOperatorOf,
  toEpochMs,
  type ValidityPeriod,
} from "@thonder/domain";

import { formatDay, formatTimeWithDay } from "@/lib/format";

import { strings } from "../strings";

export function formatLineName({ operator, line }: Line): string {
  return operator === line ? line : `${operator} ${line}`;
}

/** Returns "Today, 08:05" or "Sat 9 Jan, 08:05". */
export function formatDayAndTime(instant: string, nowMs: number): string {
  return `${formatDay(getRegionalDate(instant), nowMs)}, ${formatRegionalTime(instant)}`;
}

/** Returns "08:05", "tomorrow, 08:05" or "Sat 9 Jan, 08:05". */
export function formatTimeInSentence(instant: string, nowMs: number): string {
  return formatTimeWithDay(instant, nowMs).replace(/^\w+,/, (day) => day.toLowerCase());
}

export function describeEnd({ validTo }: ValidityPeriod, nowMs: number): string {
  return validTo ? strings.until(formatTimeInSentence(validTo, nowMs)) : strings.untilFurtherNotice;
}

/** A period that has started is described by its end alone. */
export function describePeriod(period: ValidityPeriod, nowMs: number): string {
  const { validFrom, validTo } = period;
  if (toEpochMs(validFrom) <= nowMs) return describeEnd(period, nowMs);
  if (validTo === null) return strings.from(formatTimeInSentence(validFrom, nowMs));
  const isOneDay = getRegionalDate(validFrom) === getRegionalDate(validTo);
  return strings.period(
    formatDayAndTime(validFrom, nowMs),
    isOneDay ? formatRegionalTime(validTo) : formatTimeInSentence(validTo, nowMs),
  );
}

export function listRemainingPeriods({ periods }: Disruption, nowMs: number): ValidityPeriod[] {
  return periods.filter((period) => !hasPeriodEnded(period, nowMs));
}

/** Returns the names of the operators that are affected as a whole. */
export function listWholeOperators({ operators, lineDetails, selectors }: Disruption): string[] {
  const partlyAffected = lineDetails.filter(
    ({ lineId }) => !selectors.some((selector) => selectsOperatorOf(selector, lineId)),
  );
  return operators.filter((name) => !partlyAffected.some(({ operator }) => operator === name));
}
