import { useCallback, useInsertionEffect, useRef } from 'react';

/** An event handler that keeps its identity and calls the newest `callback`. Never call it during a render. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callbackArguments: Arguments) => Result,
): (...callbackArguments: Arguments) => Result {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), []);
}
