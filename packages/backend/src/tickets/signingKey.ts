import {
  createHash,
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  type KeyObject,
} from "node:crypto";

/** The name of the function secret that holds the private key. */
export const SIGNING_KEY_SECRET_NAME = "TICKET_SIGNING_KEY";

const KEY_ID_LENGTH = 8;

/** Returns a new Ed25519 key pair in PEM form. */
export function generateSigningKeyPair(): { privateKey: string; publicKey: string } {
  return generateKeyPairSync("ed25519", {
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
    publicKeyEncoding: { type: "spki", format: "pem" },
  });
}

function parseKey(pem: string, createKey: (pem: string) => KeyObject): KeyObject | null {
  try {
    const key = createKey(pem);
    return key.asymmetricKeyType === "ed25519" ? key : null;
  } catch {
    return null;
  }
}

/** Returns null unless `pem` holds an Ed25519 private key. */
export function parsePrivateKey(pem: string): KeyObject | null {
  return parseKey(pem, createPrivateKey);
}

/** Returns null unless `pem` holds either half of an Ed25519 key pair. */
export function parsePublicKey(pem: string): KeyObject | null {
  return parseKey(pem, createPublicKey);
}

/** Returns the first hexadecimal digits of the SHA-256 hash of the key's SPKI DER encoding. */
export function getKeyId(publicKey: KeyObject): string {
  return createHash("sha256")
    .update(publicKey.export({ type: "spki", format: "der" }))
    .digest("hex")
    .slice(0, KEY_ID_LENGTH);
}
