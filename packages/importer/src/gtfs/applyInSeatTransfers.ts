import type { NetworkTrip } from "../network/network";
import type { BuildReport } from "../report";
import type { TableRow } from "../table";

/** A row of `transfers.txt` with `transfer_type` 4 or 5. */
export interface InSeatTransfer {
  fromTrip: NetworkTrip;
  toTrip: NetworkTrip;
  isAllowed: boolean;
  row: TableRow<"to_trip_id">;
}

function joinBlocks({ fromTrip, toTrip, row }: InSeatTransfer, report: BuildReport): void {
  (fromTrip.inSeatTripIds ??= []).push(toTrip.id);
  fromTrip.blockId ??= toTrip.blockId ?? `${fromTrip.id}#linked`;
  toTrip.blockId ??= fromTrip.blockId;
  if (fromTrip.blockId !== toTrip.blockId)
    report.addSkip(row.createIssue("to_trip_id", "has a different block_id from from_trip_id"));
}

/** Starts a new block at each trip onto which travellers may not stay on board. */
function splitBlocks(transfers: readonly InSeatTransfer[], trips: readonly NetworkTrip[]): void {
  const splitTimesByBlock = new Map<string | null, number[]>();
  for (const { fromTrip, toTrip } of transfers) {
    if (toTrip.blockId === null || fromTrip.blockId !== toTrip.blockId) continue;
    const splitTimes = splitTimesByBlock.get(toTrip.blockId) ?? [];
    splitTimes.push(toTrip.departureSeconds[0]);
    splitTimesByBlock.set(toTrip.blockId, splitTimes);
  }
  if (splitTimesByBlock.size === 0) return;
  for (const trip of trips) {
    const earlierSplits = splitTimesByBlock
      .get(trip.blockId)
      ?.filter((seconds) => seconds <= trip.departureSeconds[0]);
    if (earlierSplits?.length) trip.blockId += `#${earlierSplits.length}`;
  }
}

/** Joins and splits blocks, since the router follows a vehicle only along its block. */
export function applyInSeatTransfers(
  transfers: readonly InSeatTransfer[],
  trips: readonly NetworkTrip[],
  report: BuildReport,
): void {
  const allowedTransfers = transfers
    .filter(({ isAllowed }) => isAllowed)
    .sort((a, b) => a.fromTrip.departureSeconds[0] - b.fromTrip.departureSeconds[0]);
  for (const transfer of allowedTransfers) joinBlocks(transfer, report);
  splitBlocks(
    transfers.filter(({ isAllowed }) => !isAllowed),
    trips,
  );
}
