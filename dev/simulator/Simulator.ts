import type { Clock } from "@thonder/backend/handlers";
import type { Dataset } from "@thonder/transit";

import type { FunctionsClient } from "../../packages/cli/src/operator/createFunctionsClient";
import { buildSeedDisruptions } from "./buildSeedDisruptions";
import { simulateFeeds } from "./simulateFeeds";

const STEP_INTERVAL_MS = 5000;

export interface SimulatorDependencies {
  dataset: Dataset;
  /** The server's clock, so that the simulation follows a test that moves it. */
  clock: Clock;
  /** Signed in as an operator. */
  client: FunctionsClient;
  seed: number;
}

/** Stands in for an operator's realtime system. It is paused until `resume` is called. */
export class Simulator {
  private readonly dependencies: SimulatorDependencies;
  private timer: NodeJS.Timeout | undefined;
  private runningStep: Promise<void> | undefined;

  constructor(dependencies: SimulatorDependencies) {
    this.dependencies = dependencies;
  }

  /** Posts every feed once, as of the clock's current time. */
  async publishFeeds(): Promise<void> {
    const { dataset, clock, client, seed } = this.dependencies;
    // In sequence, since the emulator starts another worker for each concurrent request.
    for (const feed of simulateFeeds(dataset, seed, await clock.getNowMs()))
      await client.call("publishRealtimeFeed", feed);
  }

  async publishDisruptions(): Promise<void> {
    const { dataset, clock, client } = this.dependencies;
    await client.call("publishDisruptions", buildSeedDisruptions(dataset, await clock.getNowMs()));
  }

  /** Posts the feeds on an interval. A failed step is logged, and a slow one is not overlapped. */
  resume(): void {
    this.timer ??= setInterval(() => {
      this.runningStep ??= this.publishFeeds()
        .catch((error: Error) => console.error(`Simulator step failed: ${error.message}`))
        .finally(() => (this.runningStep = undefined));
    }, STEP_INTERVAL_MS);
  }

  /** Resolves when nothing more will be posted. */
  async pause(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    await this.runningStep;
  }
}
