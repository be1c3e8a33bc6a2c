import { act } from "expo-router/testing-library";

/** Advances Jest's fake timers, and renders the resulting updates. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
