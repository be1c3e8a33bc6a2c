import type { FeedValidity, Geometry, Position, ServiceType } from "@thonder/domain";

/** Selects one trip, or without `tripId` the trips of one route. Ids have their source prefix. */
export interface TripScope {
  routeId?: string;
  tripId?: string;
}

/** A boarding point, or a station that groups boarding points. */
export interface NetworkStop extends Position {
  /** `<source id>:<stop_id>`. */
  id: string;
  name: string;
  /** True for a parent station, and for a rail stop without a parent, which trips call at. */
  isStation: boolean;
  /** Index of the parent station in `Network.stops`, or -1. */
  parentIndex: number;
  /** The bare platform or stand code, such as "4". */
  platform: string | null;
  /** The stop's own value; null inherits from the parent station. */
  stepFree: boolean | null;
  locality: string | null;
  /** The main destination, set where it tells two stops of one name apart. */
  towards: string | null;
  /** Set on a copy of `stopIndex` at which only the trips in the scope call. */
  alias?: TripScope & { stopIndex: number };
}

export interface NetworkRoute {
  /** `<source id>:<route_id>`. */
  id: string;
  operatorCode: string;
  operatorName: string;
  /** The line name. Empty in a feed without `route_short_name`, until names are cleaned. */
  shortName: string;
  longName: string;
  serviceType: ServiceType;
  /** `#RRGGBB`. */
  colour: string | null;
}

export interface NetworkService {
  /** The day of `activeDays[0]`, in days since 1970-01-01. */
  firstDay: number;
  /** One entry per day: 1 when the service runs. */
  activeDays: Uint8Array;
}

/** One run of a vehicle. Its arrays have one entry per stop time and may be shared by trips. */
export interface NetworkTrip {
  /** `<source id>:<trip_id>`, followed by `@HH:MM:SS` for each run of a frequency-based trip. */
  id: string;
  routeIndex: number;
  serviceIndex: number;
  /** Index in `Network.shapes`, or -1. */
  shapeIndex: number;
  headsign: string;
  /** Replaces `headsign` at the stops of a circular trip before `turningIndex`. */
  outward?: { headsign: string; turningIndex: number };
  /** `<source id>:<block_id>`. */
  blockId: string | null;
  /** The trips onto which `transfers.txt` says that travellers can stay on board. */
  inSeatTripIds?: string[];
  wheelchairAccessible: boolean | null;
  bikesAllowed: boolean | null;
  stopIndexes: Int32Array;
  /** Non-decreasing seconds from noon minus 12 hours on the service date. */
  arrivalSeconds: Int32Array;
  departureSeconds: Int32Array;
  /** `StopTimeFlag` bits. */
  stopTimeFlags: Uint8Array;
  /** The `stop_sequence` values; absent when they count from 1. */
  stopSequences?: Int32Array;
}

/** A row of `transfers.txt`. An index may name a station, meaning all of its stops. */
export interface TransferRule {
  fromStopIndex: number;
  toStopIndex: number;
  type: "recommended" | "timed" | "minimumTime" | "forbidden";
  minTransferSeconds: number;
  /** Absent when the rule applies to every trip at that end. */
  fromScope?: TripScope;
  toScope?: TripScope;
}

/** All timetable feeds merged in memory: the model that the import stages read and refine. */
export interface Network {
  timeZone: string;
  feeds: FeedValidity[];
  stops: NetworkStop[];
  /** Station entrances (`location_type` 2). */
  entrances: (Position & { stationIndex: number; stepFree: boolean | null })[];
  routes: NetworkRoute[];
  services: NetworkService[];
  trips: NetworkTrip[];
  shapes: Geometry[];
  transferRules: TransferRule[];
}

/** A directed walk between two boarding points, or a change at one (`from` equals `to`). */
export interface Footpath {
  fromStopIndex: number;
  toStopIndex: number;
  distanceMetres: number;
  /** Null when every path in range has steps. */
  stepFreeDistanceMetres: number | null;
  /** The feed's lower bound on the whole change; 0 without one, Infinity when forbidden. */
  minTransferSeconds: number;
}
