import type { Schemas } from './types';

/** Some refusals add fields, such as `matchingCustomers`. */
export type ErrorBody = Schemas['ErrorRead'] & Record<string, unknown>;

export const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  constructor(
    /** The HTTP status, or NO_RESPONSE_STATUS after a network failure or a timeout. */
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`${body.code}: ${body.detail}`);
    this.name = 'ApiError';
  }

  get code(): string {
    return this.body.code;
  }
}

export function createConnectionError(code: 'network_error' | 'timeout' | 'offline'): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, { code, detail: 'the server sent no response' });
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** A refusal is the server's decision about the request. Sending it again gives the same answer. */
export function isRefusal(error: unknown): error is ApiError {
  return hasStatus(error, 403, 404, 409, 413, 422) && error.code !== 'unexpected_response';
}
