import { formatPrice, formatRegionalTime, getRegionalDate } from "@thonder/domain";

import { formatShortDate, joinDetails } from "@/lib/format";
import { ticketStrings } from "@/lib/ticketStrings";

import { strings } from "../strings";
import type { WalletItem } from "./walletItem";

/** Returns "Thu 7 Jan, 23:59". */
export function formatDateAndTime(instant: string): string {
  return `${formatShortDate(getRegionalDate(instant))}, ${formatRegionalTime(instant)}`;
}

function formatDayInSentence(instant: string, nowMs: number): string {
  const date = getRegionalDate(instant);
  return date === getRegionalDate(nowMs) ? strings.today : formatShortDate(date);
}

export function describeProduct({ details }: WalletItem): string {
  return joinDetails([ticketStrings.product(details), details.sample && strings.sample]);
}

/** Returns the date that matters in the item's state, such as "Valid today until 23:59". */
export function describeTiming({ state, details, ticket }: WalletItem, nowMs: number): string {
  const { validTo, travelDate } = details;
  if (state === "active") {
    return getRegionalDate(validTo) === getRegionalDate(nowMs)
      ? strings.validToday(formatRegionalTime(validTo))
      : strings.validUntil(formatDateAndTime(validTo));
  }
  if (state === "expired") return strings.expiredOn(formatDayInSentence(validTo, nowMs));
  if (ticket?.usedAt) return strings.usedOn(formatDayInSentence(ticket.usedAt, nowMs));
  return formatShortDate(travelDate);
}

/** Returns the sentence that a screen reader announces for the item's card. */
export function describeWalletItem(item: WalletItem, nowMs: number): string {
  const { details, state } = item;
  return joinDetails(
    [
      ticketStrings.product(details),
      ticketStrings.route(details),
      formatPrice(details.amountMinor),
      state !== "used" && state !== "expired" && strings.states[state],
      describeTiming(item, nowMs),
      details.sample && strings.sampleTicket,
    ],
    ", ",
  );
}
