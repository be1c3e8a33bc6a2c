import { getFunctionsUrl } from "../../dev/emulatorConfig";
import { createTestLogin } from "../../dev/emulators/createTestLogin";
import { RecordingPushSender } from "../../dev/functions/RecordingPushSender";
import { callFunction } from "./callFunction";
import { firestore } from "./serverClock";

export const pushSender = new RecordingPushSender(firestore);

/** By default each disruption is minor, on the sample's Bangor line. */
export async function publishDisruptions(...fieldSets) {
  const disruptions = fieldSets.map((fields) => ({
    severity: "minor",
    lines: ["NIR:Bangor"],
    ...fields,
  }));
  const operator = await createTestLogin("operator");
  const { status, body } = await callFunction(operator, "publishDisruptions", { disruptions });
  if (status !== 200) throw new Error(`disruptions were not accepted: ${JSON.stringify(body)}`);
}

export async function sendDueAlerts() {
  await fetch(`${getFunctionsUrl()}/sendDueAlerts-0`, { method: "POST" });
}

export async function listOutboxStatuses(uid) {
  const { docs } = await firestore.collection("alertOutbox").where("uid", "==", uid).get();
  return docs.map((document) => document.get("status")).sort();
}

/** Disruptions and subscriptions outlast a test day, so a test that makes them deletes them. */
export async function deleteTravelUpdates() {
  for (const name of ["disruptions", "disruptionPublications", "alertSubscriptions", "alertOutbox"])
    await firestore.recursiveDelete(firestore.collection(name));
}
