import { createHttpClient, sendRequest, type HttpConnection } from './httpClient';
import type { ListParams, Schemas } from './types';

export interface PipelineApi {
  /** Counts and totals per stage, over all pages of the list that `params` select. */
  getStageTotals(params: ListParams<'opportunities'>): Promise<Schemas['StageTotalsRead']>;
  /** A stage that has opportunities needs `destinationStageId`, the open stage that takes them. */
  deleteStage(id: string, version: number, destinationStageId?: string): Promise<void>;
}

export function createPipelineApi(connection: HttpConnection): PipelineApi {
  const client = createHttpClient(connection);
  return {
    getStageTotals: (query) =>
      sendRequest(connection, (signal) =>
        client.GET('/opportunities/stage-totals', { params: { query }, signal }),
      ),
    deleteStage: (id, version, destinationStageId) => {
      const params = { path: { id }, query: { version, destinationStageId } };
      return sendRequest(connection, (signal) => client.DELETE('/stages/{id}', { params, signal }));
    },
  };
}
