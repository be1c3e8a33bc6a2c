import { describe, expect, it, onTestFinished, vi } from "vitest";

import { buildBikeDataset } from "../../test/realtime/buildBikeDataset";
import { parseTestTime } from "../../test/support/testTime";
import { Simulator } from "./Simulator";

const dataset = buildBikeDataset("X A 08:00 B 08:30 C 09:00");
const startMs = parseTestTime("08:15");

describe("Simulator", () => {
  it("posts only between resume and pause", async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const call = vi.fn();
    const clock = { getNowMs: async () => startMs };
    const simulator = new Simulator({ dataset, clock, client: { call }, seed: 1 });

    await vi.advanceTimersByTimeAsync(10_000);
    simulator.resume();
    await vi.advanceTimersByTimeAsync(10_000);
    await simulator.pause();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(call).toHaveBeenCalledTimes(6);
  });
});
