/** Connects a long-running task to its progress bar and Cancel button. */
export interface TaskControl {
  signal?: AbortSignal;
  /** `progressFraction` is between 0 and 1. */
  onProgress?: (progressFraction: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal');
    this.name = 'TaskCancelledError';
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled({ signal }: TaskControl): void {
  if (signal?.aborted) throw new TaskCancelledError();
}

/** Records `unitCount` more units of completed work. Throws when the task is cancelled. */
export type ProgressCounter = (unitCount: number) => void;

/** Calls `onProgress` once per percent, so that thousands of files cause at most 100 renders. */
export function createProgressCounter(
  control: TaskControl,
  totalUnitCount: number,
): ProgressCounter {
  let completedUnitCount = 0;
  let reportedPercent = 0;
  return (unitCount) => {
    throwIfCancelled(control);
    completedUnitCount += unitCount;
    const percent = Math.min(100, Math.floor((100 * completedUnitCount) / totalUnitCount));
    if (percent > reportedPercent) {
      reportedPercent = percent;
      control.onProgress?.(percent / 100);
    }
  };
}

const TIME_SLICE_MS = 40;

let lastYieldTime = 0;

/** A timer costs up to one frame, so a long calculation yields once per time slice. */
export function isYieldDue(): boolean {
  return performance.now() - lastYieldTime > TIME_SLICE_MS;
}

/** Lets the event loop deliver touches during a long calculation. Throws when cancelled. */
export async function yieldToEventLoop(control: TaskControl): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastYieldTime = performance.now();
  throwIfCancelled(control);
}

/** For a loop whose I/O can resolve without returning to the event loop. Throws when cancelled. */
export async function yieldIfDue(control: TaskControl = {}): Promise<void> {
  if (isYieldDue()) await yieldToEventLoop(control);
  else throwIfCancelled(control);
}
