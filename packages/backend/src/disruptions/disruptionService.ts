import { randomUUID } from "node:crypto";

import {
  ApiError,
  compareSeverities,
  type Disruption,
  SERVICE_TYPES,
  type ServiceType,
  toEpochMs,
} from "@thonder/domain";

import type { DisruptionRecord, PublicationState } from "./disruptionRecords";
import type { DisruptionRepository, DisruptionSnapshot } from "./disruptionRepository";

/** Keeps the list inside the app's offline cache, and each disruption inside a Firestore document. */
const MAX_LIST_BYTES = 800_000;

interface Publication {
  state: PublicationState;
  changedRecords: DisruptionRecord[];
}

/** Returns the current and upcoming disruptions: the most severe first, then the latest. */
export function listDisruptions(records: Iterable<DisruptionRecord>, nowMs: number): Disruption[] {
  return [...records]
    .filter(({ endsAtMs }) => endsAtMs > nowMs)
    .map(({ disruption }) => disruption)
    .sort(
      (first, second) =>
        compareSeverities(second.severity, first.severity) ||
        toEpochMs(second.validFrom) - toEpochMs(first.validFrom),
    );
}

export function listReportedServiceTypes(state: PublicationState, nowMs: number): ServiceType[] {
  return SERVICE_TYPES.filter((serviceType) => (state.reportedUntilMs[serviceType] ?? 0) > nowMs);
}

export function extendReports(
  state: PublicationState,
  serviceTypes: readonly ServiceType[],
  untilMs: number,
): PublicationState {
  const reportedUntilMs = { ...state.reportedUntilMs };
  for (const serviceType of serviceTypes)
    reportedUntilMs[serviceType] = Math.max(reportedUntilMs[serviceType] ?? 0, untilMs);
  return { ...state, reportedUntilMs };
}

function assertListSize(
  { recordsById }: DisruptionSnapshot,
  changedRecords: readonly DisruptionRecord[],
  nowMs: number,
): void {
  const nextRecordsById = new Map(recordsById);
  for (const record of changedRecords) nextRecordsById.set(record.disruption.id, record);
  const byteCount = Buffer.byteLength(
    JSON.stringify(listDisruptions(nextRecordsById.values(), nowMs)),
  );
  if (byteCount <= MAX_LIST_BYTES) return;
  throw new ApiError(
    "payload_too_large",
    `disruptions: the current list would have ${byteCount} bytes, the limit is ${MAX_LIST_BYTES}`,
  );
}

/** Writes the result of `buildPublication`, which runs again after a conflict. Returns the changed ids. */
export async function commitPublication(
  disruptions: DisruptionRepository,
  nowMs: number,
  buildPublication: (snapshot: DisruptionSnapshot) => Publication,
): Promise<string[]> {
  for (;;) {
    const snapshot = await disruptions.readSnapshot(nowMs);
    const { state, changedRecords } = buildPublication(snapshot);
    assertListSize(snapshot, changedRecords, nowMs);
    const revision = changedRecords.length > 0 ? randomUUID() : state.revision;
    if (await snapshot.commit({ ...state, revision }, changedRecords))
      return changedRecords.map(({ disruption }) => disruption.id);
  }
}
