import { aborted } from "node:util";

import { LauncherError } from "./LauncherError";
import { Supervisor } from "./Supervisor";

/** Calls `startServices`, then keeps them running until a termination signal or a child's exit. */
export async function runUntilInterrupted(
  startServices: (supervisor: Supervisor) => Promise<void>,
): Promise<void> {
  const supervisor = new Supervisor();
  let isInterrupted = false;
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => {
      if (!isInterrupted && signal === "SIGINT") console.error("\nStopping");
      isInterrupted = true;
      supervisor.requestStop();
    });
  }
  try {
    await startServices(supervisor);
    await aborted(supervisor.signal, supervisor);
    supervisor.signal.throwIfAborted();
  } catch (error) {
    if (!isInterrupted) console.error(error instanceof LauncherError ? error.message : error);
  }
  await supervisor.stopAll();
  process.exit(isInterrupted ? 0 : 1);
}
