import { REGION_TIME_ZONE } from "@thonder/domain";
import { onSchedule } from "firebase-functions/scheduler";

import { BASE_FUNCTION_OPTIONS, type FunctionContext } from "../firebase/functionContext";
import { checkTimetableExpiry } from "./checkTimetableExpiry";
import { createNetworkHandlers } from "./networkHandlers";

export function createNetworkFunctions(context: FunctionContext): Record<string, unknown> {
  const { dataset, clock, logger } = context;
  return {
    ...context.defineEndpoints(createNetworkHandlers(dataset)),
    checkTimetableExpiry: onSchedule(
      { ...BASE_FUNCTION_OPTIONS, schedule: "every day 09:00", timeZone: REGION_TIME_ZONE },
      async () => checkTimetableExpiry(dataset.metadata.feeds, await clock.getNowMs(), logger),
    ),
  };
}
