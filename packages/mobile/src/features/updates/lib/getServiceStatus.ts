import {
  type EndpointResponse,
  HOUR_MS,
  isDisruptionActive,
  type ServiceType,
} from "@thonder/domain";

/** An older stored list still shows its disruptions, but never gives the status `good`. */
const MAX_GOOD_SERVICE_AGE_MS = HOUR_MS;

export type ServiceStatus = "severe" | "minor" | "good" | "unknown";

export type DisruptionReport = EndpointResponse<"disruptions"> & { fetchedAtMs: number };

export function getServiceStatus(
  { disruptions, reportedServiceTypes, fetchedAtMs }: DisruptionReport,
  serviceType: ServiceType,
  nowMs: number,
): ServiceStatus {
  const severities = disruptions
    .filter(
      (disruption) =>
        disruption.serviceTypes.includes(serviceType) && isDisruptionActive(disruption, nowMs),
    )
    .map(({ severity }) => severity);
  if (severities.includes("severe")) return "severe";
  if (severities.includes("minor")) return "minor";
  const isRecent = nowMs - fetchedAtMs <= MAX_GOOD_SERVICE_AGE_MS;
  return isRecent && reportedServiceTypes.includes(serviceType) ? "good" : "unknown";
}
