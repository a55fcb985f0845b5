import type { EventHandlers } from '../../api/eventsApi';
import { startLiveUpdates } from '../liveUpdates';

function startClient() {
  const sockets: (EventHandlers & { close: jest.Mock })[] = [];
  const callbacks = { onResume: jest.fn(), onChange: jest.fn() };
  function openEventSocket(handlers: EventHandlers) {
    const close = jest.fn();
    sockets.push({ ...handlers, close });
    return close;
  }
  return { sockets, ...callbacks, stop: startLiveUpdates({ api: { openEventSocket }, ...callbacks }) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a burst of signals causes one refresh', () => {
  const { sockets, onChange } = startClient();

  for (let index = 0; index < 5; index++) sockets[0].onEvent({ type: 'changed', mode: 'recent' });
  jest.advanceTimersByTime(50);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('one signal for a complete pull makes its whole burst complete', () => {
  const { sockets, onChange } = startClient();

  for (const mode of ['recent', 'complete', 'recent'] as const) sockets[0].onEvent({ type: 'changed', mode });
  jest.advanceTimersByTime(500);
  sockets[0].onEvent({ type: 'changed', mode: 'recent' });
  jest.advanceTimersByTime(500);

  expect(onChange.mock.calls).toEqual([['complete'], ['recent']]);
});

test('the sync resumes every 5 minutes without a signal', () => {
  const { onResume } = startClient();

  jest.advanceTimersByTime(10 * 60_000);

  expect(onResume).toHaveBeenCalledTimes(2);
});

test('continuous signals refresh twice a second', () => {
  const { sockets, onChange } = startClient();

  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 10) {
    sockets[0].onEvent({ type: 'changed', mode: 'recent' });
    jest.advanceTimersByTime(10);
  }

  expect(onChange).toHaveBeenCalledTimes(4);
});

test('each connection resumes the sync', () => {
  const { sockets, onResume } = startClient();
  sockets[0].onEvent({ type: 'ready' });

  sockets[0].onClose(false);
  jest.advanceTimersByTime(1000);
  sockets[1].onEvent({ type: 'ready' });

  expect(onResume).toHaveBeenCalledTimes(2);
});

test('the reconnection delay doubles up to 30 s', () => {
  const { sockets } = startClient();

  const delaysMs = Array.from({ length: 7 }, (_, index) => {
    const closeTime = Date.now();
    sockets[index].onClose(false);
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTime;
  });

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a silent connection is replaced', () => {
  const { sockets } = startClient();

  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('heartbeats keep the connection and refresh nothing', () => {
  const { sockets, onChange } = startClient();

  for (let index = 0; index < 5; index++) {
    jest.advanceTimersByTime(25_000);
    sockets[0].onEvent({ type: 'heartbeat' });
  }

  expect(sockets).toHaveLength(1);
  expect(onChange).not.toHaveBeenCalled();
});

test('stopping closes the socket and leaves no timer', () => {
  const { sockets, stop } = startClient();
  sockets[0].onEvent({ type: 'changed', mode: 'recent' });

  stop();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
