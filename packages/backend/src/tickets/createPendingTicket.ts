import { randomInt } from "node:crypto";

import {
  formatInstant,
  getTicketValidity,
  REFERENCE_ALPHABET,
  REFERENCE_LENGTH,
} from "@thonder/domain";

import type { OrderRecord } from "./ticketRecords";
import type { TicketRepository } from "./ticketRepository";

/** A reference is enough to collect a ticket, so it is random and not derived from the id. */
async function reserveReference(
  { references }: TicketRepository,
  ticketId: string,
): Promise<string> {
  for (;;) {
    const reference = Array.from(
      { length: REFERENCE_LENGTH },
      () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)],
    ).join("");
    if (await references.create(reference, { formatVersion: 1, ticketId })) return reference;
  }
}

/** Creates the ticket of a charged `order`. An existing ticket is left unchanged. */
export async function createPendingTicket(
  repository: TicketRepository,
  { installId, quote }: OrderRecord,
  chargeId: string,
  nowMs: number,
): Promise<void> {
  const { expiresAt, ...selection } = quote;
  await repository.tickets.create(quote.quoteId, {
    ...selection,
    ...getTicketValidity(quote.type, quote.travelDate),
    formatVersion: 1,
    id: quote.quoteId,
    installId,
    orderRef: await reserveReference(repository, quote.quoteId),
    status: "pending",
    barcodePayload: "",
    purchasedAt: formatInstant(nowMs),
    usedAt: null,
    chargeId,
    refundDue: false,
    collectionId: null,
  });
}
