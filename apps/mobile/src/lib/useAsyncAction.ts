import { useState } from 'react';

interface AsyncAction<Input> {
  runAction: (input: Input) => Promise<void>;
  isRunning: boolean;
  /** What the latest run threw. */
  error: unknown;
}

/** Tracks an action of several steps, as a mutation hook tracks one request. */
export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<void>,
): AsyncAction<Input> {
  const [state, setState] = useState({ isRunning: false, error: null as unknown });

  async function runAction(input: Input): Promise<void> {
    if (state.isRunning) return;
    setState({ isRunning: true, error: null });
    try {
      await action(input);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
    }
  }

  return { ...state, runAction };
}
