import * as z from "zod";

import { idSchema } from "../network/line";

/** The order of both lists is part of the dataset format, which stores prices in that order. */
export const TICKET_TYPES = ["single", "dayReturn", "threeDaySelect"] as const;
export const PASSENGER_CLASSES = ["adult", "child"] as const;

export const ticketTypeSchema = z.enum(TICKET_TYPES);
export type TicketType = z.infer<typeof ticketTypeSchema>;

export const passengerClassSchema = z.enum(PASSENGER_CLASSES);
export type PassengerClass = z.infer<typeof passengerClassSchema>;

export const CURRENCY = "GBP";
export const amountMinorSchema = z.int().positive();

export const fareStationSchema = z.object({ id: idSchema, name: z.string() });
export type FareStation = z.infer<typeof fareStationSchema>;

export const stationPairSchema = z.object({ originStationId: idSchema, destStationId: idSchema });
export type StationPair = z.infer<typeof stationPairSchema>;

/** Pence by ticket type; null where that type is not sold. */
const ticketPricesSchema = z.record(ticketTypeSchema, amountMinorSchema.nullable());
export type TicketPrices = z.infer<typeof ticketPricesSchema>;

export const fareSchema = z.object({
  origin: fareStationSchema,
  destination: fareStationSchema,
  prices: z.record(passengerClassSchema, ticketPricesSchema),
});
export type Fare = z.infer<typeof fareSchema>;

/** Returns `amountMinor` as pounds and pence, such as "£12.00". */
export function formatPrice(amountMinor: number): string {
  return `£${(amountMinor / 100).toFixed(2)}`;
}
