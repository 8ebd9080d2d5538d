export const FOLLOW_UP_DAY_COUNTS = [7, 10, 14] as const;

/** The longest time from a log to its follow-up, and between two repetitions: ten years. */
export const MAX_FOLLOW_UP_DAY_COUNT = 3653;
