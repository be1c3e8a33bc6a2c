import type { Ticket } from "@thonder/domain";

import { ServerError } from "../logging/ServerError";
import { signBarcode } from "./barcode";
import { parsePrivateKey, SIGNING_KEY_SECRET_NAME } from "./signingKey";

export interface TicketIssuer {
  /** Returns the barcode payload of `ticket`. It may be called more than once for a ticket. */
  issueBarcode(ticket: Ticket): Promise<string>;
}

/** `getPrivateKeyPem` is called on use, because a function secret has no value at deploy time. */
export function createSigningIssuer(getPrivateKeyPem: () => string): TicketIssuer {
  return {
    async issueBarcode(ticket) {
      const privateKey = parsePrivateKey(getPrivateKeyPem());
      if (privateKey === null)
        throw new ServerError(
          `${SIGNING_KEY_SECRET_NAME} is not an Ed25519 private key in PEM form`,
        );
      return signBarcode(ticket, privateKey);
    },
  };
}
