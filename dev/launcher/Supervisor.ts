import { setTimeout as delay } from "node:timers/promises";

import { execa, type Options, type ResultPromise } from "execa";

import { LauncherError } from "./LauncherError";

const STOP_TIMEOUT_MS = 30_000;
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

export function signalProcessGroup({ pid }: { pid?: number }, signal: NodeJS.Signals): void {
  try {
    if (pid !== undefined) process.kill(-pid, signal);
  } catch {
    // The group has already exited.
  }
}

/** Owns the launcher's child processes and timers, and stops them in reverse order of start. */
export class Supervisor {
  private readonly controller = new AbortController();
  private readonly stopCallbacks: (() => unknown)[] = [];
  /** Aborted when a stop is requested, or with a `LauncherError` when a child exits by itself. */
  readonly signal: AbortSignal = this.controller.signal;

  onStop(callback: () => unknown): void {
    this.stopCallbacks.unshift(callback);
  }

  /**
   * Starts `command` in its own process group. It then gets exactly one SIGINT, from `stopAll`:
   * on a second one the Firebase CLI exits without stopping the Firestore emulator.
   * Returns a signal that is aborted when the process exits.
   */
  startProcess(
    command: string,
    commandArguments: string[],
    options: Options,
    exitMessage: string,
  ): AbortSignal {
    this.signal.throwIfAborted();
    const subprocess: ResultPromise = execa(command, commandArguments, {
      stdin: "ignore",
      ...options,
      detached: true,
      reject: false,
      buffer: false,
    });
    const exitController = new AbortController();
    const exit = subprocess.then(() => {
      for (const controller of [exitController, this.controller])
        controller.abort(new LauncherError(exitMessage));
    });
    this.onStop(async () => {
      signalProcessGroup(subprocess, "SIGINT");
      await Promise.race([exit, delay(STOP_TIMEOUT_MS, undefined, { ref: false })]);
      signalProcessGroup(subprocess, "SIGKILL");
    });
    return exitController.signal;
  }

  async waitUntil(
    isReady: () => Promise<boolean>,
    serviceName: string,
    signal: AbortSignal = this.signal,
  ): Promise<void> {
    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await isReady().catch(() => false))) {
      if (Date.now() > deadlineMs)
        throw new LauncherError(`${serviceName} did not start within ${START_TIMEOUT_MS} ms.`);
      await delay(POLL_INTERVAL_MS);
      signal.throwIfAborted();
    }
  }

  requestStop(): void {
    this.controller.abort();
  }

  async stopAll(): Promise<void> {
    this.requestStop();
    for (const callback of this.stopCallbacks.splice(0)) await callback();
  }
}
