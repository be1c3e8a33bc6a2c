import { generateSigningKeyPair } from "@thonder/backend/handlers";
import { expect, it } from "vitest";

import { listSigningKeyProblems } from "./listSigningKeyProblems";

const { privateKey, publicKey } = generateSigningKeyPair();

it.each([
  ["a private key", privateKey, []],
  ["no secret", null, [expect.stringContaining("is missing")]],
  ["a public key", publicKey, [expect.stringContaining("not an Ed25519 private key")]],
])("checks %s", async (_description, secret, expected) => {
  expect(await listSigningKeyProblems("example", async () => secret)).toEqual(expected);
});
