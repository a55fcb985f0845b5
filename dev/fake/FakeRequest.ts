import { ApiError } from '@/services/api/ApiError';
import type { RuleContext } from '@/services/sync/rules/EntityRules';
import type { Scope } from '@/utils/scope';

import type { FakeIntegrations } from './FakeIntegrations';

export interface FakeSwitches {
  latencyMs: number;
  isOffline: boolean;
  /** Every write is refused with 403. */
  isForbidding: boolean;
  /** Every update, delete and conversion is refused with 409. */
  isConflicting: boolean;
  isWorkflowEngineFailing: boolean;
  /** Sockets that open from now on receive signals. Otherwise a test decides when the app pulls. */
  isSignalling: boolean;
}

/** One authenticated call. Its draft is committed only when the handler returns. */
export interface FakeRequest extends RuleContext {
  scope: Scope;
  switches: FakeSwitches;
  integrations: FakeIntegrations;
  createId(): string;
}

/** Runs a handler as the server would: after the switches and authentication, in one transaction. */
export type HandleRequest = <Result>(handler: (request: FakeRequest) => Result) => Promise<Result>;

export function createForbiddenError(detail: string): ApiError {
  return new ApiError(403, { code: 'forbidden', detail });
}

export function createRuleError(code: string, fieldErrors: Record<string, string> = {}): ApiError {
  return new ApiError(422, { code, detail: code, fieldErrors });
}

export function requireManager({ user }: FakeRequest): void {
  if (user.role === 'rep') throw createForbiddenError('only a manager or an admin may do this');
}

export function requireAdmin({ user }: FakeRequest): void {
  if (user.role !== 'admin') throw createForbiddenError('only an admin may do this');
}
