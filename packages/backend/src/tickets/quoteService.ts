import { randomUUID } from "node:crypto";

import {
  ApiError,
  countDaysUntil,
  CURRENCY,
  type EndpointRequest,
  type FareQuote,
  formatInstant,
  MAX_DAYS_AHEAD,
  QUOTE_LIFETIME_MS,
} from "@thonder/domain";
import { type Dataset, findFare, listFareStations } from "@thonder/transit";

import type { TicketContext } from "./ticketContext";

function assertTravelDate(travelDate: string, nowMs: number): void {
  const dayCount = countDaysUntil(travelDate, nowMs);
  if (dayCount < 0) throw new ApiError("date_in_past", `travelDate ${travelDate} is in the past`);
  if (dayCount > MAX_DAYS_AHEAD)
    throw new ApiError(
      "date_too_far",
      `travelDate ${travelDate} is more than ${MAX_DAYS_AHEAD} days ahead`,
    );
}

/** Prices `request` from the fare table of `dataset`, and stores the quote for its install. */
export async function createQuote(
  { quotes }: TicketContext,
  dataset: Dataset,
  request: EndpointRequest<"quote">,
  nowMs: number,
): Promise<FareQuote> {
  const { installId, originStationId, destStationId, type, passenger, travelDate } = request;
  if (originStationId === destStationId)
    throw new ApiError("same_station", "originStationId and destStationId must differ");
  assertTravelDate(travelDate, nowMs);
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
