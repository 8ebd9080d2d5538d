/** The longest time from a log to its follow-up, and between two repetitions: ten years. */
export const MAX_FOLLOW_UP_DAY_COUNT = 3653;
