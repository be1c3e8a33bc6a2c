import { join } from "node:path";

import { createFunctions, DATASET_FILE_NAME, openDatasetFile } from "@thonder/backend";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { SIGNING_KEY_FILE_NAME } from "../ticketConfig";
import { AdjustableClock } from "./AdjustableClock";
import { createPushInboxFunction } from "./createPushInboxFunction";
import { createTicketStandIns } from "./createTicketStandIns";
import { RecordingPushSender } from "./RecordingPushSender";

const firebaseApp = initializeApp();
const firestore = getFirestore(firebaseApp);
const clock = new AdjustableClock(firestore);
const pushSender = new RecordingPushSender(firestore);

const functions = createFunctions({
  firebaseApp,
  clock,
  pushSender,
  dataset: openDatasetFile(join(import.meta.dirname, DATASET_FILE_NAME)),
  ...createTicketStandIns(firestore, clock, join(import.meta.dirname, SIGNING_KEY_FILE_NAME)),
});

export default {
  ...functions,
  pushInbox: createPushInboxFunction(getAuth(firebaseApp), pushSender),
};
