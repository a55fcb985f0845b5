import { getDocumentAsync } from 'expo-document-picker';

import type { UploadableFile, UploadRequest } from '@/services/api/filesApi';
import type { Documents } from '@/services/device/documents';

function uploadFile(file: File, request: UploadRequest): ReturnType<UploadableFile['upload']> {
  const form = new FormData();
  Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', file);
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = xhr.onabort = () => reject(new Error('the upload got no response'));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}

/** The browser's file chooser, and a download in place of the share sheet. */
export const browserDocuments: Documents = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return null;
    return { name: file.name, byteCount: file.size, upload: (request) => uploadFile(file, request) };
  },
  async shareCsv(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};
