import { type FareQuote, getTicketValidity, type Ticket } from "@thonder/domain";

export const TEST_NOW_MS = Date.parse("2027-01-13T08:00:00Z");

/** An adult day return from Botanic to Bangor, quoted at `TEST_NOW_MS`. */
export function buildTestQuote(fields: Partial<FareQuote> = {}): FareQuote {
  return {
    quoteId: crypto.randomUUID(),
    originStationId: "sample:botanic",
    destStationId: "sample:bangor",
    origin: "Botanic",
    destination: "Bangor",
    type: "dayReturn",
    passenger: "adult",
    travelDate: "2027-01-13",
    amountMinor: 1200,
    currency: "GBP",
    sample: true,
    expiresAt: "2027-01-13T08:10:00.000Z",
    ...fields,
  };
}

/** The issued ticket of `buildTestQuote`. */
export function buildTestTicket(fields: Partial<Ticket> = {}): Ticket {
  const { expiresAt, ...selection } = buildTestQuote(fields);
  return {
    id: selection.quoteId,
    orderRef: "7K2M9QXD",
    ...getTicketValidity(selection.type, selection.travelDate),
    barcodePayload: fields.status === "pending" ? "" : "TH1|test",
    status: "active",
    purchasedAt: "2027-01-13T08:00:00.000Z",
    usedAt: null,
    ...selection,
  };
}
