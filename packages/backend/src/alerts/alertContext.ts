import type { Clock } from "../clock/clock";
import type { DisruptionRepository } from "../disruptions/disruptionRepository";
import type { Logger } from "../logging/logger";
import type { AlertRepository } from "./alertRepository";
import type { PushSender } from "./pushSender";

/** The dependencies of the alert services. */
export interface AlertContext extends AlertRepository {
  disruptions: DisruptionRepository;
  pushSender: PushSender;
  clock: Clock;
  logger: Logger;
}
