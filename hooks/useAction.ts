import { useRef, useState } from 'react';

import { isRefusal } from '@/services/api/ApiError';

import { useSnackbar } from './useApp';

export interface Action<Arguments extends unknown[]> {
  run(...actionArguments: Arguments): void;
  isRunning: boolean;
}

/** Run an async action from a tap: a second tap is ignored, and a failure shows the retry snackbar. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { showError } = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // State would be stale for a second tap in the same frame.
  const isRunningRef = useRef(false);

  function run(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void perform(...actionArguments)
      .catch((error: unknown) =>
        showError(error, isRefusal(error) ? undefined : () => run(...actionArguments)),
      )
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
