import { act } from "expo-router/testing-library";

import { advanceTimers } from "./advanceTimers";

/** Runs responses and short timers until the app makes no further call of `requestMock`. */
export async function waitForResponses(requestMock: jest.Mock) {
  const { mock } = requestMock;
  let requestCount;
  do {
    requestCount = mock.calls.length;
    await act(() => Promise.allSettled(mock.results.map(({ value }) => value)));
    for (let step = 0; step < 4; step++) await advanceTimers(20);
  } while (mock.calls.length > requestCount);
}
