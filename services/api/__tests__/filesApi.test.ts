import { createFilesApi, type UploadableFile } from '../filesApi';
import { REQUEST_TIMEOUT_MS } from '../httpClient';

function importFile(upload: UploadableFile['upload'], signal?: AbortSignal) {
  return createFilesApi({ baseUrl: 'https://api.example.com', token: 'token' }).importFile({
    entity: 'leads',
    file: { name: 'fair.csv', byteCount: 1, upload },
    mapping: {},
    options: {},
    isDryRun: true,
    signal,
    onProgress: () => undefined,
  });
}

function respondAfter(delayMs: number): UploadableFile['upload'] {
  return ({ signal }) =>
    new Promise((resolve, reject) => {
      setTimeout(() => resolve({ status: 200, body: '{"createdCount":2}' }), delayMs);
      signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('an import outlasts the timeout of other requests', async () => {
  const report = importFile(respondAfter(4 * REQUEST_TIMEOUT_MS));
  await jest.advanceTimersByTimeAsync(4 * REQUEST_TIMEOUT_MS);

  await expect(report).resolves.toEqual({ createdCount: 2 });
});

test("the caller's signal cancels the upload", async () => {
  const controller = new AbortController();
  const report = importFile(respondAfter(1000), controller.signal);
  controller.abort();

  await expect(report).rejects.toMatchObject({ code: 'network_error' });
});

test("a proxy's error page is an unexpected response", async () => {
  const report = importFile(async () => ({ status: 502, body: '<html>Bad gateway</html>' }));

  await expect(report).rejects.toMatchObject({ status: 502, code: 'unexpected_response' });
});
