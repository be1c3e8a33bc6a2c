// A time mask summarises time spans in 32 bits: one for each hour of the day that they touch, and
// one for each day modulo 8. Spans can overlap only if their masks share a bit of each kind.

const HOUR_BIT_COUNT = 24;
const DAY_BIT_COUNT = 8;
const HOUR_BITS = (1 << HOUR_BIT_COUNT) - 1;
const HOUR_SECONDS = 3600;

/** The times are both of one view. A span and its reversed form have the same mask. */
export function createTimeMask(startSeconds: number, endSeconds: number): number {
  const firstHour = Math.floor(Math.max(0, startSeconds, -endSeconds) / HOUR_SECONDS);
  const lastHour = Math.floor(Math.max(endSeconds, -startSeconds) / HOUR_SECONDS);
  let mask = 0;
  for (let hour = firstHour; hour <= lastHour; hour++) {
    const day = Math.floor(hour / HOUR_BIT_COUNT);
    mask |= (1 << (hour % HOUR_BIT_COUNT)) | (1 << (HOUR_BIT_COUNT + (day % DAY_BIT_COUNT)));
  }
  return mask;
}

export function canOverlap(firstMask: number, secondMask: number): boolean {
  const sharedBits = firstMask & secondMask;
  return (sharedBits & HOUR_BITS) !== 0 && (sharedBits & ~HOUR_BITS) !== 0;
}
