import { createPublicKey, type KeyObject } from "node:crypto";
import { readFile } from "node:fs/promises";

import {
  generateSigningKeyPair,
  getKeyId,
  parsePublicKey,
  SIGNING_KEY_SECRET_NAME,
  verifyBarcode,
} from "@thonder/backend/handlers";
import { formatPrice, getValidityState, REFERENCE_LENGTH, type Ticket } from "@thonder/domain";
import { Command } from "commander";

import {
  connectClient,
  createCredentialsOption,
  type CredentialsOptions,
} from "./clientCredentials";
import { writeSecretFile } from "./writeSecretFile";

function describeTicket({
  orderRef,
  passenger,
  type,
  origin,
  destination,
  travelDate,
  amountMinor,
}: Ticket): string {
  return `${orderRef}: ${passenger} ${type}, ${origin} to ${destination}, ${travelDate}, ${formatPrice(amountMinor)}`;
}

/** Accepts a mistyped reference too, so that its refusal describes a reference. */
function isReference(text: string): boolean {
  return text.trim().length <= 2 * REFERENCE_LENGTH;
}

async function readPublicKey(path: string): Promise<KeyObject> {
  const publicKey = parsePublicKey(await readFile(path, "utf8"));
  if (publicKey === null) throw new Error(`${path} is not an Ed25519 key in PEM form`);
  return publicKey;
}

export const createSigningKeyCommand = new Command("create-signing-key")
  .description("write a new barcode signing key to a file, and print its public key")
  .requiredOption("--output <file>", "the private key file to create")
  .action(async ({ output }: { output: string }) => {
    const { privateKey, publicKey } = generateSigningKeyPair();
    await writeSecretFile(output, privateKey);
    process.stdout.write(publicKey);
    console.error(
      `Created key ${getKeyId(createPublicKey(publicKey))}. Store ${output} as the function secret ${SIGNING_KEY_SECRET_NAME}, then delete the file.`,
    );
  });

export const verifyTicketCommand = new Command("verify-ticket")
  .description("check a barcode's signature and validity offline, and print its content")
  .argument("<barcode>", "the scanned text")
  .requiredOption("--key <files...>", "the PEM files of the trusted keys")
  .action(async (barcode: string, { key: keyPaths }: { key: string[] }) => {
    const content = verifyBarcode(barcode.trim(), await Promise.all(keyPaths.map(readPublicKey)));
    console.log(JSON.stringify(content));
    if (getValidityState(content, Date.now()) !== "active")
      throw new Error(`ticket is valid only from ${content.validFrom} to ${content.validTo}`);
  });

export const redeemTicketCommand = new Command("redeem-ticket")
  .description("collect a ticket, as a ticket machine does")
  .argument("<barcode-or-reference>")
  .addOption(createCredentialsOption())
  .action(async (text: string, { credentials }: CredentialsOptions) => {
    const client = await connectClient(credentials);
    const ticket = await client.call(
      "redeemTicket",
      isReference(text) ? { reference: text } : { barcodePayload: text.trim() },
    );
    console.log(`Collected ${describeTicket(ticket)}`);
  });

export const refundTicketCommand = new Command("refund-ticket")
  .description("cancel a ticket that has not been collected, and refund its charge")
  .argument("<reference-or-id>")
  .addOption(createCredentialsOption())
  .action(async (text: string, { credentials }: CredentialsOptions) => {
    const client = await connectClient(credentials);
    const ticket = await client.call(
      "refundTicket",
      isReference(text) ? { reference: text } : { ticketId: text.trim() },
    );
    console.log(`Refunded ${describeTicket(ticket)}`);
  });
