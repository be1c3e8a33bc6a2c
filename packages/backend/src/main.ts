import { join } from "node:path";

import { initializeApp } from "firebase-admin/app";

import { systemClock } from "./clock/clock";
import { createFunctions } from "./createFunctions";
import { DATASET_FILE_NAME, openDatasetFile } from "./dataset/openDatasetFile";

export default createFunctions({
  firebaseApp: initializeApp(),
  clock: systemClock,
  dataset: openDatasetFile(join(import.meta.dirname, DATASET_FILE_NAME)),
});
