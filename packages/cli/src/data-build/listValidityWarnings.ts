import type { FeedValidity } from "@thonder/domain";

/** Returns a warning for each feed that does not cover `currentDate`. */
export function listValidityWarnings(
  feeds: readonly FeedValidity[],
  currentDate: string,
): string[] {
  return feeds.flatMap(({ sourceId, firstDate, lastDate, serviceTypes }) => {
    const subject = `the timetable of source "${sourceId}" (${serviceTypes.join(", ")})`;
    if (lastDate < currentDate) return `${subject} expired on ${lastDate}`;
    return firstDate > currentDate ? `${subject} does not start until ${firstDate}` : [];
  });
}
