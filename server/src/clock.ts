/** The time now, in epoch milliseconds. Passed in so that tests can move it. */
export type Clock = () => number;

export const isoTime = (epochMs: number): string => new Date(epochMs).toISOString();
