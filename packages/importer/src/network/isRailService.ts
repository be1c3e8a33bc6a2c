import { type ServiceType, TRANSIT_MODE_BY_SERVICE_TYPE } from "@thonder/domain";

export function isRailService(serviceType: ServiceType): boolean {
  return TRANSIT_MODE_BY_SERVICE_TYPE[serviceType] === "rail";
}
