import { TICKET_TYPES, type TicketPrices, type TicketType } from "./fare";
import { VALID_DAY_COUNT_BY_TYPE } from "./ticket";

export interface TicketOption {
  type: TicketType;
  ticketCount: number;
  totalMinor: number;
}

function countTickets(type: TicketType, dailyTripCounts: readonly number[]): number {
  if (type === "threeDaySelect")
    return Math.ceil(dailyTripCounts.length / VALID_DAY_COUNT_BY_TYPE[type]);
  const tripsPerTicket = type === "dayReturn" ? 2 : 1;
  return dailyTripCounts.reduce((sum, tripCount) => sum + Math.ceil(tripCount / tripsPerTicket), 0);
}

/**
 * Returns the cost of each type on sale, cheapest first and then by fewest tickets.
 * `dailyTripCounts` holds the number of one-way trips on each consecutive day of travel.
 */
export function rankTicketOptions(
  prices: TicketPrices,
  dailyTripCounts: readonly number[],
): TicketOption[] {
  return TICKET_TYPES.flatMap((type) => {
    const amountMinor = prices[type];
    if (amountMinor === null) return [];
    const ticketCount = countTickets(type, dailyTripCounts);
    return { type, ticketCount, totalMinor: ticketCount * amountMinor };
  }).sort((a, b) => a.totalMinor - b.totalMinor || a.ticketCount - b.ticketCount);
}
