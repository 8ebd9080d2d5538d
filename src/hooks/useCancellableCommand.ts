import { useEffect, useRef, useState } from 'react';

import type { CommandContext } from '../utils/commands/CommandContext';
import { TaskCancelledError, type TaskControl } from '../utils/common/taskControl';
import { type CommandOptions, useCommand } from './useCommand';

export interface CancellableCommand<Input, Result> {
  startCommand: (input: Input) => void;
  cancelCommand: () => void;
  /** Clears `result` and `error`. */
  resetCommand: () => void;
  isRunning: boolean;
  /** 0 to 1. */
  progressFraction: number;
  result: Result | undefined;
  /** A cancellation is not an error. */
  error: Error | null;
}

export type ControlledCommand<Input, Result> = (
  context: CommandContext,
  input: Input,
  control: TaskControl,
) => Promise<Result>;

interface CancellableCommandOptions<Input, Result> extends Omit<
  CommandOptions<Input, Result>,
  'onError'
> {
  /** Runs once the command has stopped. It does not run when the command finishes first. */
  onCancelled?: () => void;
}

/** Runs a long command with progress. Unmounting cancels it. The caller displays `error`. */
export function useCancellableCommand<Input, Result>(
  command: ControlledCommand<Input, Result>,
  { onCancelled, ...options }: CancellableCommandOptions<Input, Result>,
): CancellableCommand<Input, Result> {
  const controllerRef = useRef<AbortController | null>(null);
  const [progressFraction, setProgressFraction] = useState(0);
  const mutation = useCommand<Input, Result>(
    (context, input) =>
      command(context, input, {
        signal: controllerRef.current?.signal,
        onProgress: setProgressFraction,
      }),
    {
      ...options,
      onError: (error) => {
        if (error instanceof TaskCancelledError) onCancelled?.();
      },
    },
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startCommand(input: Input): void {
    // A second run would replace the controller, and the first could no longer be cancelled.
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProgressFraction(0);
    mutation.mutate(input, {
      onSettled: () => {
        controllerRef.current = null;
      },
    });
  }

  return {
    startCommand,
    cancelCommand: () => controllerRef.current?.abort(),
    resetCommand: mutation.reset,
    isRunning: mutation.isPending,
    progressFraction,
    result: mutation.data,
    error: mutation.error instanceof TaskCancelledError ? null : mutation.error,
  };
}
