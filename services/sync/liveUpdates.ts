import type { EventsApi } from '../api/eventsApi';
import type { PullMode } from '../api/types';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 s.
const SILENCE_TIMEOUT_MS = 60_000;
// One action often commits several transactions in a row.
const SIGNAL_DEBOUNCE_MS = 50;
const MIN_REFRESH_INTERVAL_MS = 500;
// Covers a lost signal, and a row that committed too late for a recent pull.
const COMPLETE_PULL_INTERVAL_MS = 5 * 60_000;

interface LiveUpdatesOptions {
  api: EventsApi;
  /** Called when records may have changed without a signal: on connection, periodically, and when the session ends. */
  onResume(): void;
  /** Called soon after a signal, and at most once per MIN_REFRESH_INTERVAL_MS. */
  onChange(mode: PullMode): void;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Keeps one socket open until the returned function is called. */
export function startLiveUpdates({ api, onResume, onChange }: LiveUpdatesOptions): () => void {
  let closeSocket: () => void;
  // The silence timeout while a socket exists, and the reconnection delay otherwise.
  let connectionTimer: Timer;
  let refreshTimer: Timer;
  let refreshMode: PullMode = 'recent';
  let failureCount = 0;
  let lastRefreshTime = -Infinity;

  function setConnectionTimer(callback: () => void, delayMs: number): void {
    clearTimeout(connectionTimer);
    connectionTimer = setTimeout(callback, delayMs);
  }

  function scheduleRefresh(mode: PullMode): void {
    if (refreshMode === 'recent') refreshMode = mode;
    const delayMs = lastRefreshTime + MIN_REFRESH_INTERVAL_MS - Date.now();
    refreshTimer ??= setTimeout(
      () => {
        refreshTimer = undefined;
        lastRefreshTime = Date.now();
        onChange(refreshMode);
        refreshMode = 'recent';
      },
      // The upper bound holds when the phone's clock is set back.
      Math.min(Math.max(delayMs, SIGNAL_DEBOUNCE_MS), MIN_REFRESH_INTERVAL_MS),
    );
  }

  function reconnect(): void {
    closeSocket();
    const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS);
    // Jitter spreads the reconnections that follow a server restart.
    setConnectionTimer(connect, maxDelayMs * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    setConnectionTimer(reconnect, SILENCE_TIMEOUT_MS);
    closeSocket = api.openEventSocket({
      onEvent(event) {
        failureCount = 0;
        setConnectionTimer(reconnect, SILENCE_TIMEOUT_MS);
        if (event.type === 'ready') onResume();
        if (event.type === 'changed') scheduleRefresh(event.mode);
      },
      onClose(hasSessionEnded) {
        if (hasSessionEnded) onResume();
        reconnect();
      },
    });
  }

  connect();
  const completePullTimer = setInterval(onResume, COMPLETE_PULL_INTERVAL_MS);
  return () => {
    clearInterval(completePullTimer);
    clearTimeout(connectionTimer);
    clearTimeout(refreshTimer);
    closeSocket();
  };
}
