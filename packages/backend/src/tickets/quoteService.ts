import { randomUUID } from "node:crypto";

import {
  ApiError,
  CURRENCY,
  type EndpointRequest,
  type FareQuote,
  findSelectionError,
  formatInstant,
  MAX_DAYS_AHEAD,
  QUOTE_LIFETIME_MS,
  type SelectionErrorCode,
} from "@thonder/domain";
import { type Dataset, findFare, listFareStations } from "@thonder/transit";

import type { TicketContext } from "./ticketContext";

const MESSAGE_BY_ERROR_CODE: Record<SelectionErrorCode, string> = {
  same_station: "originStationId and destStationId must differ",
  date_in_past: "travelDate is in the past",
  date_too_far: `travelDate is more than ${MAX_DAYS_AHEAD} days ahead`,
};

/** Prices `request` from the fare table of `dataset`, and stores the quote for its install. */
export async function createQuote(
  { quotes }: TicketContext,
  dataset: Dataset,
  request: EndpointRequest<"quote">,
  nowMs: number,
): Promise<FareQuote> {
  const { installId, originStationId, destStationId, type, passenger, travelDate } = request;
  const errorCode = findSelectionError(request, nowMs);
  if (errorCode !== null) throw new ApiError(errorCode, MESSAGE_BY_ERROR_CODE[errorCode]);
  if (listFareStations(dataset).length === 0)
    throw new ApiError("fares_unavailable", 'the dataset has no source of type "fares"');

  const fare = findFare(dataset, request);
  const amountMinor = fare?.prices[passenger][type];
  if (!fare || !amountMinor) {
    throw new ApiError(
      "fare_not_found",
      `no ${passenger} ${type} fare from "${originStationId}" to "${destStationId}"`,
    );
  }

  const quote: FareQuote = {
    quoteId: randomUUID(),
    originStationId: fare.origin.id,
    destStationId: fare.destination.id,
    origin: fare.origin.name,
    destination: fare.destination.name,
    type,
    passenger,
    travelDate,
    amountMinor,
    currency: CURRENCY,
    sample: dataset.stamp.sample,
    expiresAt: formatInstant(nowMs + QUOTE_LIFETIME_MS),
  };
  await quotes.create(quote.quoteId, { formatVersion: 1, installId, quote });
  return quote;
}
