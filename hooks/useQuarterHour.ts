import { useSyncExternalStore } from 'react';

const QUARTER_HOUR_MS = 15 * 60_000;
const CHECK_INTERVAL_MS = 60_000;

// Every row subscribes, so they share one timer.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((notify) => notify()), CHECK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

function getQuarterHour(): number {
  return Math.floor(Date.now() / QUARTER_HOUR_MS);
}

/** Renders the caller again in each quarter of an hour, which includes every time zone's midnight. */
export function useQuarterHour(): number {
  return useSyncExternalStore(subscribe, getQuarterHour);
}
