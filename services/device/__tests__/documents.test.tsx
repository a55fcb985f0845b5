import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeDocuments } from '../documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/1234.csv', name: 'fair.csv', size: 80, lastModified: 0 };

test('cancelling the picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocuments.pickFile()).toBeNull();
});

test('a picked file uploads as a form and reports its progress as a fraction', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 20, totalBytes: 80 });
    return { status: 200, body: '{}', headers: {} };
  });
  const onProgress = jest.fn();
  const fields = { dryRun: 'true' };

  const file = await nativeDocuments.pickFile();
  await file?.upload({
    url: 'https://api.example.com',
    headers: {},
    fields,
    signal: new AbortController().signal,
    onProgress,
  });

  expect(upload.mock.calls[0][1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
  });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('an export is shared as a file that replaces the previous one', async () => {
  await nativeDocuments.shareCsv('leads.csv', new Uint8Array([1]));
  await nativeDocuments.shareCsv('customers.csv', new Uint8Array([2]));

  const storedUris = new Directory(Paths.cache, 'exports').list().map((file) => file.uri);
  expect(storedUris).toEqual([expect.stringMatching(/customers\.csv$/)]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    storedUris[0],
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
