import type { RequestListener } from 'node:http';

import { LOOPBACK_ADDRESS, startHttpServer, type HttpService } from '@/dev/stack/network';

import { createHttpApi } from '../createHttpApi';
import { REQUEST_TIMEOUT_MS } from '../httpClient';

let server: HttpService;

async function connectTo(listener: RequestListener, onUnauthorized?: () => void) {
  server = await startHttpServer(listener);
  const baseUrl = `http://${LOOPBACK_ADDRESS}:${server.port}`;
  return createHttpApi({ baseUrl, token: 'token', onUnauthorized });
}

afterEach(() => {
  jest.useRealTimers();
  return server.stop();
});

test('a request without a response times out after 15 seconds', async () => {
  const api = await connectTo(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

  await expect(api.getProfile()).rejects.toMatchObject({ code: 'timeout' });
});

test('a dropped connection is a network error', async () => {
  const api = await connectTo((request) => request.destroy());

  await expect(api.getProfile()).rejects.toMatchObject({ code: 'network_error' });
});

test('a captive portal’s page is a network error, not a result', async () => {
  const api = await connectTo((_request, response) => response.end('<html>Sign in to Wi-Fi</html>'));

  await expect(api.deleteRecord('customers', 'id', 1)).rejects.toMatchObject({ code: 'network_error' });
});

test('a 401 from the API reports the end of the session', async () => {
  const onUnauthorized = jest.fn();
  const body = JSON.stringify({ code: 'unauthenticated', detail: '' });
  const api = await connectTo((_request, response) => response.writeHead(401).end(body), onUnauthorized);

  await api.getProfile().catch(() => undefined);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a search query stays text in the URL', async () => {
  const api = await connectTo((request, response) => {
    const query = new URL(request.url ?? '', 'http://server').searchParams.get('query');
    response.end(JSON.stringify({ items: [], nextCursor: query }));
  });

  const page = await api.listRecords('customers', { query: 'A&B #1 + 100%' });

  expect(page.nextCursor).toBe('A&B #1 + 100%');
});
