import type { BikeAvailability, RealtimeStatus } from "@thonder/domain";

export const StopTimeState = { noData: 0, predicted: 1, skipped: 2 } as const;

/** The live state of one trip on one service day. Arrays have one entry per stop of the trip. */
export interface TripPrediction {
  tripIndex: number;
  /** The service date in days since 1970-01-01. */
  serviceDay: number;
  cancelled: boolean;
  /** Non-decreasing seconds from the start of the service day; timetable values where `noData`. */
  arrivalSeconds: Int32Array;
  departureSeconds: Int32Array;
  /** `StopTimeState` values. */
  stopTimeStates: Uint8Array;
  /** By index within the trip: the platform that replaces the timetable's. Absent without any. */
  assignedStopIndexes?: ReadonlyMap<number, number>;
}

/** An immutable view of all live data at one time. */
export interface RealtimeOverlay {
  status: RealtimeStatus;
  /** The array's identity changes only when its content does, so it can key derived caches. */
  predictions: readonly TripPrediction[];
  findPrediction(tripIndex: number, serviceDay: number): TripPrediction | undefined;
  /** Returns the id under which `vehicles` locates the trip's vehicle. */
  findVehicleId(tripIndex: number, serviceDay: number): string | null;
  /** Returns the counts that a feed reported for the bike station `placeId`. */
  findBikeAvailability(placeId: string): BikeAvailability | undefined;
}

export const EMPTY_OVERLAY: RealtimeOverlay = {
  status: "none",
  predictions: [],
  findPrediction: () => undefined,
  findVehicleId: () => null,
  findBikeAvailability: () => undefined,
};
