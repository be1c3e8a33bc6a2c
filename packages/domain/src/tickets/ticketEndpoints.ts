import * as z from "zod";

import type { EndpointTable } from "../api/endpointDefinition";
import { datasetStampSchema } from "../network/datasetStamp";
import { fareSchema, fareStationSchema, stationPairSchema } from "./fare";
import { fareQuoteSchema, ticketSelectionSchema } from "./fareQuote";
import { ticketSchema } from "./ticket";
import { typedReferenceSchema } from "./ticketReference";

/** The custom claim that `registerInstall` sets to the caller's install ID. */
export const INSTALL_ID_CLAIM = "installId";

/** Wallet tokens such as Apple Pay's carry a certificate chain of several kilobytes. */
const MAX_PAYMENT_TOKEN_LENGTH = 16 * 1024;
const MAX_BARCODE_LENGTH = 2048;

const installRequestSchema = z.object({ installId: z.uuid() });

/** A repeated request with the same `collectionId` succeeds, so that a machine can retry. */
const collectionRequestSchema = z.object({ collectionId: z.uuid().optional() });

export const ticketEndpoints = {
  fareStations: {
    summary: "List the stations that have a fare",
    method: "GET",
    path: "fareStations",
    request: z.object({}),
    response: datasetStampSchema.extend({ stations: z.array(fareStationSchema) }),
  },
  fare: {
    summary: "Get the price of each ticket type and passenger class between two stations",
    method: "GET",
    path: "fare",
    request: stationPairSchema,
    response: datasetStampSchema.extend({ fare: fareSchema.nullable() }),
  },
  registerInstall: {
    summary: "Bind an install ID to the caller, who then refreshes the ID token",
    method: "POST",
    path: "registerInstall",
    request: installRequestSchema.extend({ installSecret: z.uuid() }),
    response: z.object({}),
    requestsPerMinute: 30,
  },
  quote: {
    summary: "Hold the price of a ticket for 10 minutes",
    method: "POST",
    path: "quote",
    request: installRequestSchema.extend(ticketSelectionSchema.shape),
    response: fareQuoteSchema.extend(datasetStampSchema.shape),
  },
  pay: {
    summary: "Pay for a quote, at most once, and get its ticket",
    method: "POST",
    path: "pay",
    request: installRequestSchema.extend({
      quoteId: z.uuid(),
      paymentToken: z.string().min(1).max(MAX_PAYMENT_TOKEN_LENGTH),
    }),
    response: ticketSchema,
    requestsPerMinute: 60,
  },
  ticket: {
    summary: "Get the caller's ticket, or the outcome of its payment",
    method: "GET",
    path: "ticket/:id",
    request: installRequestSchema.extend({ id: z.uuid() }),
    response: ticketSchema,
  },
  redeemTicket: {
    summary: "Collect a valid ticket, exactly once",
    method: "POST",
    path: "redeemTicket",
    request: z.union(
      [
        collectionRequestSchema.extend({ barcodePayload: z.string().max(MAX_BARCODE_LENGTH) }),
        collectionRequestSchema.extend({ reference: typedReferenceSchema }),
      ],
      "expected barcodePayload, or reference as 8 Crockford base-32 characters",
    ),
    response: ticketSchema,
    role: "ticketMachine",
  },
  refundTicket: {
    summary: "Cancel a ticket that has not been collected, and refund its charge",
    method: "POST",
    path: "refundTicket",
    request: z.union(
      [z.object({ ticketId: z.uuid() }), z.object({ reference: typedReferenceSchema })],
      "expected ticketId as a UUID, or reference as 8 Crockford base-32 characters",
    ),
    response: ticketSchema,
    role: "operator",
  },
} as const satisfies EndpointTable;
