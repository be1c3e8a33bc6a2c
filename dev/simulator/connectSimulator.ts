import { openDatasetFile } from "@thonder/backend/handlers";
import { getFirestore } from "firebase-admin/firestore";

import { createFunctionsClient } from "../../packages/cli/src/operator/createFunctionsClient";
import { getFunctionsUrl } from "../emulatorConfig";
import { createTestLogin } from "../emulators/createTestLogin";
import { getEmulatorApp } from "../emulators/getEmulatorApp";
import { AdjustableClock } from "../functions/AdjustableClock";
import { Simulator } from "./Simulator";

/** Returns a paused simulator of the dataset at `datasetPath`, signed in to the emulators. */
export async function connectSimulator(datasetPath: string, seed = 1): Promise<Simulator> {
  const operator = await createTestLogin("operator");
  return new Simulator({
    dataset: openDatasetFile(datasetPath),
    clock: new AdjustableClock(getFirestore(getEmulatorApp())),
    client: createFunctionsClient(getFunctionsUrl(), () => operator.getIdToken()),
    seed,
  });
}
