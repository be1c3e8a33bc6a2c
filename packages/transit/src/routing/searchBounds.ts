/** A time span in the seconds of one `ScheduleView`, and a number of vehicles boarded. */
export interface SearchBounds {
  startSeconds: number;
  endSeconds: number;
  rideCount: number;
}

export function reverseBounds({ startSeconds, endSeconds, rideCount }: SearchBounds): SearchBounds {
  return { startSeconds: 0 - endSeconds, endSeconds: 0 - startSeconds, rideCount };
}
