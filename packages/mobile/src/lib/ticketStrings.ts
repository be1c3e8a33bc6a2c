import type { PassengerClass, PricedSelection, TicketSelection, TicketType } from "@thonder/domain";

const typeNames: Record<TicketType, string> = {
  single: "Single",
  dayReturn: "Day return",
  threeDaySelect: "Three-day select",
};
const passengerNames: Record<PassengerClass, string> = { adult: "Adult", child: "Child" };

/** The words that the buy and wallet features share. */
export const ticketStrings = {
  typeNames,
  passengerNames,
  product: ({ passenger, type }: Pick<TicketSelection, "passenger" | "type">): string =>
    `${passengerNames[passenger]} ${typeNames[type].toLowerCase()}`,
  route: (
    { origin, destination }: Pick<PricedSelection, "origin" | "destination">,
    separator = " ",
  ): string => `${origin}${separator}to ${destination}`,
} as const;
