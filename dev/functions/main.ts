import { join } from "node:path";

import { createFunctions, DATASET_FILE_NAME, openDatasetFile } from "@thonder/backend";
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { SIGNING_KEY_FILE_NAME } from "../ticketConfig";
import { AdjustableClock } from "./AdjustableClock";
import { createTicketStandIns } from "./createTicketStandIns";

const firebaseApp = initializeApp();
const firestore = getFirestore(firebaseApp);
const clock = new AdjustableClock(firestore);

export default createFunctions({
  firebaseApp,
  clock,
  dataset: openDatasetFile(join(import.meta.dirname, DATASET_FILE_NAME)),
  ...createTicketStandIns(firestore, clock, join(import.meta.dirname, SIGNING_KEY_FILE_NAME)),
});
