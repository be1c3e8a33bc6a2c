import bindings from "gtfs-realtime-bindings";

const { TripDescriptor, TripUpdate, VehiclePosition } = bindings.transit_realtime;

export const { ADDED, CANCELED } = TripDescriptor.ScheduleRelationship;
export const { NO_DATA, SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;
export const { STOPPED_AT } = VehiclePosition.VehicleStopStatus;
