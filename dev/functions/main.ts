import { join } from "node:path";

import { createFunctions, DATASET_FILE_NAME, openDatasetFile } from "@thonder/backend";
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { AdjustableClock } from "./AdjustableClock";

const firebaseApp = initializeApp();
const firestore = getFirestore(firebaseApp);

export default createFunctions({
  firebaseApp,
  clock: new AdjustableClock(firestore),
  dataset: openDatasetFile(join(import.meta.dirname, DATASET_FILE_NAME)),
});
