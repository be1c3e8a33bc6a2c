import { join } from "node:path";

import { initializeApp } from "firebase-admin/app";
import { defineSecret } from "firebase-functions/params";

import { noVendorPushSender } from "./alerts/pushSender";
import { systemClock } from "./clock/clock";
import { createFunctions } from "./createFunctions";
import { DATASET_FILE_NAME, openDatasetFile } from "./dataset/openDatasetFile";
import { SIGNING_KEY_SECRET_NAME } from "./tickets/signingKey";
import { createSigningIssuer } from "./tickets/ticketIssuer";

const signingKey = defineSecret(SIGNING_KEY_SECRET_NAME);

export default createFunctions({
  firebaseApp: initializeApp(),
  clock: systemClock,
  dataset: openDatasetFile(join(import.meta.dirname, DATASET_FILE_NAME)),
  pushSender: noVendorPushSender,
  paymentProcessor: null,
  ticketIssuer: createSigningIssuer(() => signingKey.value()),
  ticketSecrets: [signingKey],
});
