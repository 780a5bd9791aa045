export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
}

export const deviceClock: Clock = { getTime: () => Date.now() };
