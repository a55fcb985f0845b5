import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 60_000;

/** Milliseconds since the epoch, refreshed once a minute. */
export function useCurrentMinute(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
