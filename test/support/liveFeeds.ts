import { DATASET_FILE_NAME } from "@thonder/backend/handlers";
import type { Departure } from "@thonder/domain";

import { createTestLogin } from "../../dev/emulators/createTestLogin";
import { getTestBundlePath } from "../../dev/launcher/startBackend";
import { connectSimulator } from "../../dev/simulator/connectSimulator";
import { createTripDescriptor } from "../../dev/simulator/createTripDescriptor";
import { encodeFeedMessage } from "../../dev/simulator/encodeFeedMessage";
import { CANCELED } from "../realtime/feedEnums";
import { callFunction } from "./callFunction";
import { serverClock } from "./serverClock";

// A function that has already been called sees a new message once the clock has moved by this much.
export { OVERLAY_CACHE_TTL_MS } from "@thonder/backend/handlers";

/** Returns a paused simulator of the test server's dataset. */
export function connectTestSimulator() {
  return connectSimulator(getTestBundlePath(DATASET_FILE_NAME));
}

/** Replaces the sample's trip updates. Each trip is a `Departure`, a `Trip` or a transit leg. */
export async function publishTripUpdates(
  updates: [trip: Pick<Departure, "tripId" | "serviceDate">, delaySeconds: number | "cancelled"][],
) {
  const entities = updates.map(([{ tripId, serviceDate }, delay]) => {
    const trip = createTripDescriptor(tripId, serviceDate);
    return {
      tripUpdate:
        delay === "cancelled"
          ? { trip: { ...trip, scheduleRelationship: CANCELED } }
          : { trip, delay },
    };
  });
  const message = encodeFeedMessage(await serverClock.getNowMs(), entities);
  const { body } = await callFunction(await createTestLogin("operator"), "publishRealtimeFeed", {
    sourceId: "sample",
    feed: "tripUpdates",
    message,
  });
  if (body.acceptedCount !== updates.length)
    throw new Error(`trip updates were not accepted: ${JSON.stringify(body)}`);
}
