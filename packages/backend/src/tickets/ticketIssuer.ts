import type { Ticket } from "@thonder/domain";

import { signBarcode } from "./barcode";
import { parsePrivateKey } from "./signingKey";

export interface TicketIssuer {
  /** Returns the barcode payload of `ticket`. It may be called more than once for a ticket. */
  issueBarcode(ticket: Ticket): Promise<string>;
}

/** `getPrivateKeyPem` is called on use, because a function secret has no value at deploy time. */
export function createSigningIssuer(getPrivateKeyPem: () => string): TicketIssuer {
  return {
    issueBarcode: async (ticket) => signBarcode(ticket, parsePrivateKey(getPrivateKeyPem())),
  };
}
