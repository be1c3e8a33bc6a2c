import { FUNCTIONS_REGION } from "@thonder/domain";
import type { Auth } from "firebase-admin/auth";
import { type HttpsFunction, onRequest } from "firebase-functions/https";

import type { RecordingPushSender } from "./RecordingPushSender";

/** Stands in for a vendor's connection to the device: the app polls it for recorded pushes. */
export function createPushInboxFunction(
  auth: Auth,
  pushSender: RecordingPushSender,
): HttpsFunction {
  return onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
    const caller = await auth.verifyIdToken(String(request.body)).catch(() => null);
    if (caller) response.json(await pushSender.receiveAlerts(caller.uid));
    else response.sendStatus(401);
  });
}
