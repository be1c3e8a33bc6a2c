import { Agent } from "node:https";

import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { expect, it } from "vitest";

import { createIdTokenVerifier } from "./createIdTokenVerifier";

const projectId = "demo-verifier";
/** Fails every request without opening a socket. */
const httpAgent = Object.assign(new Agent(), {
  createConnection: (_options, callback) => void callback(new Error("simulated outage")),
});
const credential = { getAccessToken: async () => ({ access_token: "unused", expires_in: 3600 }) };
const app = initializeApp({ projectId, httpAgent, credential }, projectId);
const verifyIdToken = createIdTokenVerifier(getAuth(app));

it("reports a malformed token as invalid", async () => {
  expect(await verifyIdToken("a.b.c", { checkRevoked: false })).toBeNull();
});

it("reports a failed download of the public keys as a server failure", async () => {
  const idToken = [
    { alg: "RS256", kid: "key", typ: "JWT" },
    { aud: projectId, iss: `https://securetoken.google.com/${projectId}`, sub: "alice" },
    "signature",
  ]
    .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
    .join(".");
  await expect(verifyIdToken(idToken, { checkRevoked: false })).rejects.toThrow(
    /^ID tokens cannot be verified: .*simulated outage/,
  );
});
