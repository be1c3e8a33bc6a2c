import {
  findTravelDateError,
  getRegionalDate,
  type TicketSelection,
  ticketSelectionSchema,
} from "@thonder/domain";
import { z } from "zod";

/** Returns the form's initial values. A missing or unusable parameter takes its default. */
export function parseBuyLink(params: Record<string, unknown>, nowMs: number): TicketSelection {
  const { originStationId, destStationId, type, passenger, travelDate } =
    ticketSelectionSchema.shape;
  return z
    .object({
      originStationId: originStationId.catch(""),
      destStationId: destStationId.catch(""),
      type: type.catch("single"),
      passenger: passenger.catch("adult"),
      travelDate: travelDate
        .refine((date) => findTravelDateError(date, nowMs) === null)
        .catch(getRegionalDate(nowMs)),
    })
    .parse(params);
}
