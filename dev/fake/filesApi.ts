import type { ExportEntity, FilesApi, ImportReport, ImportRequest } from '@/services/api/filesApi';

import { createForbiddenError, createRuleError, requireManager, type HandleRequest } from './FakeRequest';

/** Only the server reads and writes spreadsheets, so a test supplies the reply. */
export class FakeFiles {
  importRequests: ImportRequest[] = [];
  exportRequests: { entity: ExportEntity; params: object }[] = [];
  answerImport: (request: ImportRequest) => ImportReport = () => {
    throw createRuleError('not_a_table');
  };
}

export function createFakeFilesApi(handle: HandleRequest, files: FakeFiles): FilesApi {
  return {
    importFile(request) {
      request.onProgress(1);
      return handle(({ user }) => {
        if (request.entity !== 'leads' && user.role !== 'admin') {
          throw createForbiddenError(`only an admin may import ${request.entity}`);
        }
        files.importRequests.push(request);
        return files.answerImport(request);
      });
    },
    async exportRecords(entity, params) {
      await handle(requireManager);
      files.exportRequests.push({ entity, params });
      return new Uint8Array();
    },
  };
}
