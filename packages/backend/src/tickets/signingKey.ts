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

function assertEd25519(key: KeyObject): KeyObject {
  if (key.asymmetricKeyType !== "ed25519")
    throw new Error(`${key.type} key has type "${key.asymmetricKeyType}", expected "ed25519"`);
  return key;
}

export function parsePrivateKey(pem: string): KeyObject {
  return assertEd25519(createPrivateKey(pem));
}

/** Returns the public key of `pem`, which holds either half of a key pair. */
export function parsePublicKey(pem: string): KeyObject {
  return assertEd25519(createPublicKey(pem));
}

/** Returns the first hexadecimal digits of the SHA-256 hash of the key's SPKI DER encoding. */
export function getKeyId(publicKey: KeyObject): string {
  return createHash("sha256")
    .update(publicKey.export({ type: "spki", format: "der" }))
    .digest("hex")
    .slice(0, KEY_ID_LENGTH);
}
