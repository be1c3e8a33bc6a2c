import type { EndpointHandlers } from "../http/endpointHandler";
import { listDisruptions, listReportedServiceTypes } from "./disruptionService";
import { type DisruptionDependencies, publishDisruptions } from "./publishService";

export function createDisruptionHandlers(
  dependencies: DisruptionDependencies,
): EndpointHandlers<"disruptions" | "publishDisruptions"> {
  return {
    async disruptions(_request, { nowMs }) {
      const { state, recordsById } = await dependencies.disruptions.readSnapshot(nowMs);
      return {
        ...dependencies.dataset.stamp,
        disruptions: listDisruptions(recordsById.values(), nowMs),
        reportedServiceTypes: listReportedServiceTypes(state, nowMs),
      };
    },
    publishDisruptions: async (request, { nowMs }) => ({
      changedIds: await publishDisruptions(dependencies, request, nowMs),
    }),
  };
}
