import { onDocumentWritten } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";

import {
  createDisruptionRepository,
  DISRUPTIONS_COLLECTION,
} from "../disruptions/disruptionRepository";
import { BASE_FUNCTION_OPTIONS, type FunctionContext } from "../firebase/functionContext";
import type { AlertContext } from "./alertContext";
import { createAlertRepository } from "./alertRepository";
import { drainOutbox } from "./deliveryService";
import { fanOutAlert } from "./fanOutService";
import type { PushSender } from "./pushSender";
import { createSubscriptionHandlers } from "./subscriptionHandlers";

const ALERT_ID_FIELD = "disruption.alertId";

export interface AlertDependencies {
  pushSender: PushSender;
}

export function createAlertFunctions(
  { firestore, clock, logger, defineEndpoints }: FunctionContext,
  { pushSender }: AlertDependencies,
): Record<string, unknown> {
  const context: AlertContext = {
    ...createAlertRepository(firestore),
    disruptions: createDisruptionRepository(firestore),
    pushSender,
    clock,
    logger,
  };
  const options = {
    ...BASE_FUNCTION_OPTIONS,
    timeoutSeconds: 540,
    secrets: pushSender.secretNames ?? [],
  };

  return {
    ...defineEndpoints(createSubscriptionHandlers(context)),
    fanOutAlert: onDocumentWritten(
      { ...options, document: `${DISRUPTIONS_COLLECTION}/{disruptionId}`, retry: true },
      async ({ data, params: { disruptionId } }) => {
        const alertId: unknown = data?.after.get(ALERT_ID_FIELD);
        if (typeof alertId !== "string" || alertId === data?.before.get(ALERT_ID_FIELD)) return;
        await fanOutAlert(context, { disruptionId, alertId });
      },
    ),
    sendDueAlerts: onSchedule({ ...options, schedule: "every 1 minutes", maxInstances: 1 }, () =>
      drainOutbox(context),
    ),
  };
}
