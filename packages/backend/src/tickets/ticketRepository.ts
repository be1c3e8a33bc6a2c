import { DAY_MS, toEpochMs } from "@thonder/domain";
import type { Firestore } from "firebase-admin/firestore";

import { createFirestoreRepository } from "../storage/createFirestoreRepository";
import type { DocumentRepository } from "../storage/documentRepository";
import {
  type OrderRecord,
  orderRecordSchema,
  type QuoteRecord,
  quoteRecordSchema,
  type ReferenceRecord,
  referenceRecordSchema,
  type TicketRecord,
  ticketRecordSchema,
} from "./ticketRecords";

const QUOTE_RETENTION_MS = DAY_MS;
const UNPAID_ORDER_RETENTION_MS = 30 * DAY_MS;

export interface TicketRepository {
  quotes: DocumentRepository<QuoteRecord>;
  orders: DocumentRepository<OrderRecord>;
  tickets: DocumentRepository<TicketRecord>;
  references: DocumentRepository<ReferenceRecord>;
}

function getDeleteAt({ quote }: QuoteRecord, retentionMs: number): Date {
  return new Date(toEpochMs(quote.expiresAt) + retentionMs);
}

/** Paid orders, tickets and references are sales records, and have no TTL. */
export function createTicketRepository(firestore: Firestore): TicketRepository {
  return {
    quotes: createFirestoreRepository(firestore.collection("quotes"), quoteRecordSchema, (record) =>
      getDeleteAt(record, QUOTE_RETENTION_MS),
    ),
    orders: createFirestoreRepository(firestore.collection("orders"), orderRecordSchema, (order) =>
      order.status === "unpaid" ? getDeleteAt(order, UNPAID_ORDER_RETENTION_MS) : null,
    ),
    tickets: createFirestoreRepository(firestore.collection("tickets"), ticketRecordSchema),
    references: createFirestoreRepository(
      firestore.collection("ticketReferences"),
      referenceRecordSchema,
    ),
  };
}
