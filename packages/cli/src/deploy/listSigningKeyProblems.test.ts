import { generateSigningKeyPair } from "@thonder/backend/handlers";
import { expect, it } from "vitest";

import { listSigningKeyProblems } from "./listSigningKeyProblems";

const { privateKey, publicKey } = generateSigningKeyPair();

it.each([
  ["a private key", privateKey, []],
  [
    "no secret",
    { cause: "not signed in" },
    [expect.stringContaining("is missing or unreadable (not signed in)")],
  ],
  ["a public key", publicKey, [expect.stringContaining("not an Ed25519 private key")]],
])("checks %s", async (_description, secret, expected) => {
  expect(await listSigningKeyProblems("example", async () => secret)).toEqual(expected);
});
