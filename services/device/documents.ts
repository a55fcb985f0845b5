import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { UploadableFile } from '../api/filesApi';
import { deleteCacheDirectory, EXPORT_DIRECTORY_NAME } from './cachedFiles';

/** Spreadsheet files, from the phone's file picker and to its share sheet. */
export interface Documents {
  /** Null when the user cancels. */
  pickFile(): Promise<UploadableFile | null>;
  shareCsv(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
}

export const nativeDocuments: Documents = {
  async pickFile() {
    // Any type is offered, because providers label CSV files inconsistently. The server checks the content.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return {
      name: assets[0].name,
      byteCount: assets[0].size ?? file.size,
      upload: ({ url, headers, fields, signal, onProgress }) =>
        file.upload(url, {
          uploadType: UploadType.MULTIPART,
          fieldName: 'file',
          mimeType: 'application/octet-stream',
          parameters: fields,
          headers,
          signal,
          // An iOS background session waits for a connection instead of failing.
          sessionType: 'foreground',
          onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
        }),
    };
  },
  async shareCsv(fileName, content) {
    // The receiving app may read the file after the sheet has closed, so the next export deletes it.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: fileName,
    });
  },
};
