export const systemClock = {
  /** Returns the current instant as an ISO string. */
  now: () => new Date().toISOString(),
};
