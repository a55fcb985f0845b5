import { useEffect, useReducer } from 'react';

import { useFormat } from './useFormat';

const MINUTE_MS = 60_000;
const NO_BREAK_SPACE = '\u00A0';

/** "12 min ago" as one unbreakable phrase, kept current while the caller is mounted. */
export function useTimeAgo(instant: string): string {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(renderAgain, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return useFormat().formatTimeAgo(instant).replaceAll(' ', NO_BREAK_SPACE);
}
