export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getNowMs(): Promise<number>;
}

export const systemClock: Clock = { getNowMs: () => Promise.resolve(Date.now()) };
