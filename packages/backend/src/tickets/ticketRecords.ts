import { fareQuoteSchema, ticketSchema } from "@thonder/domain";
import * as z from "zod";

const recordSchema = z.object({ formatVersion: z.literal(1) });
const ownedRecordSchema = recordSchema.extend({ installId: z.uuid() });

export const quoteRecordSchema = ownedRecordSchema.extend({ quote: fareQuoteSchema });
export type QuoteRecord = z.infer<typeof quoteRecordSchema>;

/** An order copies its quote, whose own document is deleted soon after it expires. */
export const orderRecordSchema = quoteRecordSchema.extend({
  /** `charging`: the outcome of `attempt` is unknown. `paid`: the ticket document exists. */
  status: z.enum(["charging", "unpaid", "paid"]),
  attempt: z.int().positive(),
});
export type OrderRecord = z.infer<typeof orderRecordSchema>;

export const ticketRecordSchema = ticketSchema.extend({
  ...ownedRecordSchema.shape,
  status: ticketSchema.shape.status.exclude(["expired"]),
  chargeId: z.string(),
  /** True from the cancellation of the ticket until the processor confirms the refund. */
  refundDue: z.boolean(),
  collectionId: z.uuid().nullable(),
});
export type TicketRecord = z.infer<typeof ticketRecordSchema>;

/** Keyed by reference, which makes references unique. */
export const referenceRecordSchema = recordSchema.extend({ ticketId: z.uuid() });
export type ReferenceRecord = z.infer<typeof referenceRecordSchema>;
