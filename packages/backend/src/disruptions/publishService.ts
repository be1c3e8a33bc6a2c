import { ApiError, DAY_MS, type EndpointRequest, toEpochMs } from "@thonder/domain";
import { type Dataset, type DisruptionDraft, resolveDisruptionInput } from "@thonder/transit";

import type { DisruptionRepository } from "./disruptionRepository";
import { commitPublication, extendReports } from "./disruptionService";
import { mergeDisruption } from "./mergeDisruption";
import { cleanDisruptionText } from "./plainText";

/** Staff report when something changes, so their report holds for longer than a feed's. */
const REPORT_VALIDITY_MS = DAY_MS;

type PublishRequest = EndpointRequest<"publishDisruptions">;

export interface DisruptionDependencies {
  dataset: Dataset;
  disruptions: DisruptionRepository;
}

function resolveDrafts(
  dataset: Dataset,
  request: PublishRequest,
  nowMs: number,
): DisruptionDraft[] {
  const usedIds = new Set(request.endIds);
  return request.disruptions.map((input, index) => {
    const path = `disruptions.${index}`;
    if (usedIds.has(input.id))
      throw new ApiError(
        "invalid_request",
        `${path}.id: "${input.id}" occurs twice in the request`,
      );
    usedIds.add(input.id);
    if (input.validFrom === null && input.validTo !== null && toEpochMs(input.validTo) <= nowMs)
      throw new ApiError("invalid_request", `${path}.validTo: expected a time in the future`);
    const draft = cleanDisruptionText(resolveDisruptionInput(dataset, input, path));
    if (draft.title === "") throw new ApiError("invalid_request", `${path}.title: expected text`);
    return draft;
  });
}

/** Creates, replaces and ends disruptions in one write. Returns the ids of those that changed. */
export function publishDisruptions(
  { dataset, disruptions }: DisruptionDependencies,
  request: PublishRequest,
  nowMs: number,
): Promise<string[]> {
  const drafts = resolveDrafts(dataset, request, nowMs);
  return commitPublication(disruptions, nowMs, ({ state, recordsById }) => {
    const namedRecords = request.endIds.map((id, index) => {
      const record = recordsById.get(id);
      if (record) return record;
      throw new ApiError(
        "invalid_request",
        `endIds.${index}: ${JSON.stringify(id)} is not a current disruption`,
      );
    });
    const endedRecords = [...new Set(namedRecords)]
      .filter(({ endsAtMs }) => endsAtMs > nowMs)
      .map((record) => ({ ...record, endsAtMs: nowMs }));
    const mergedRecords = drafts.flatMap(
      (draft) => mergeDisruption(recordsById.get(draft.id), draft, null, nowMs) ?? [],
    );
    const serviceTypes = [
      ...request.reportedServiceTypes,
      ...drafts.flatMap(({ scope }) => scope.serviceTypes),
      ...endedRecords.flatMap(({ disruption }) => disruption.serviceTypes),
    ];
    return {
      state: extendReports(state, serviceTypes, nowMs + REPORT_VALIDITY_MS),
      changedRecords: [...mergedRecords, ...endedRecords],
    };
  });
}
