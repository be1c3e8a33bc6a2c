import type { BikeAvailability, Position } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { TripPrediction } from "./realtimeOverlay";
import type { TripRun } from "./tripRun";

export type SkipReason =
  | "unknownTrip"
  | "ambiguousTrip"
  | "tripNotRunning"
  | "addedTrip"
  | "unknownStop"
  | "implausibleTime"
  | "invalidPosition"
  | "invalidVehicleId"
  | "unknownStation"
  | "invalidStation"
  | "unknownEntity"
  | "missingText"
  | "duplicate";

export interface ReportedPrediction {
  prediction: TripPrediction;
  updatedAtMs: number;
}

export interface LocatedVehicle extends Position, TripRun {
  vehicleId: string;
  bearing: number;
  nextPatternStopIndex: number;
  updatedAtMs: number;
  estimated: boolean;
}

export interface ReportedBikeStation {
  placeId: string;
  availability: BikeAvailability;
}

export interface MatchedEntities<Item> {
  items: Item[];
  skippedCounts: Partial<Record<SkipReason, number>>;
}

interface Feed<Type, Item> extends MatchedEntities<Item> {
  type: Type;
  sourceId: string;
  timestampMs: number;
}

/** One feed message, matched against a dataset. */
export type RealtimeFeed =
  | Feed<"tripUpdates", ReportedPrediction>
  | Feed<"vehiclePositions", LocatedVehicle>
  | Feed<"stationStatus", ReportedBikeStation>;

/** The message that an entity belongs to. */
export interface FeedContext {
  dataset: Dataset;
  sourceId: string;
  timestampMs: number;
}
