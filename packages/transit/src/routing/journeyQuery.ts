/** A way between one end of the journey and a boarding point. */
export interface StopAccess {
  stopIndex: number;
  /** A whole number. */
  durationSeconds: number;
}

export interface TripFilter {
  /** Keys the schedule cache: filters with equal keys must accept the same trips. */
  key: string;
  acceptsTrip(tripIndex: number, serviceDay: number): boolean;
}

export interface TransferRules {
  walkMetresPerSecond: number;
  maxWalkMetres: number;
  /** Added to the walk of every change. */
  changeSeconds: number;
  /** The lower bound on a whole change, including its walk. */
  minChangeSeconds: number;
  /** Uses the step-free distance of each walk. */
  requiresStepFreeWalks: boolean;
  /** Forbids boarding and alighting where `stepFree` is false. */
  requiresStepFreeStops: boolean;
}

export interface JourneyQuery<Access extends StopAccess = StopAccess> {
  access: readonly Access[];
  egress: readonly Access[];
  /** The earliest departure, or with `timeMode: "arrive"` the latest arrival. */
  timeMs: number;
  timeMode: "depart" | "arrive";
  /** Journeys depart at most this long after `timeMs`, or arrive at most this long before it. */
  windowSeconds: number;
  /** No part of a journey is further than this from `timeMs`. */
  horizonSeconds: number;
  maxChangeCount: number;
  transferRules: TransferRules;
  tripFilter?: TripFilter;
  /** Omits journeys that save changes by losing more than this against the fastest one. */
  maxTimeLossSeconds?: number;
}

/** The part of a journey on one trip. Times are expected times where there is a prediction. */
export interface Ride {
  tripIndex: number;
  serviceDay: number;
  fromPatternStopIndex: number;
  toPatternStopIndex: number;
  fromStopIndex: number;
  toStopIndex: number;
  departureMs: number;
  arrivalMs: number;
  /** True when the vehicle of the previous ride continues as this trip. */
  staysOnBoard: boolean;
  /** The length of the walk from the previous ride. */
  transferMetres: number;
}

export interface Journey<Access extends StopAccess = StopAccess> {
  departureMs: number;
  arrivalMs: number;
  changeCount: number;
  access: Access;
  rides: Ride[];
  egress: Access;
}
