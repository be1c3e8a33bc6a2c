import { groupBy } from "@thonder/transit";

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
  const splitsByBlock = groupBy(
    transfers.filter(
      ({ fromTrip, toTrip }) => toTrip.blockId !== null && fromTrip.blockId === toTrip.blockId,
    ),
    ({ toTrip }) => toTrip.blockId,
  );
  for (const trip of trips) {
    const earlierSplits = splitsByBlock
      .get(trip.blockId)
      ?.filter(({ toTrip }) => toTrip.departureSeconds[0] <= trip.departureSeconds[0]);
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
