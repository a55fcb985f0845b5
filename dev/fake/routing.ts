import type { RoutingProgress } from '@/services/api/integrationsApi';
import type { Lead, Schemas } from '@/services/api/types';

import { createRuleError, type FakeRequest } from './FakeRequest';
import { getReadable } from './visibility';

export const ENGINE_FAILURE_MESSAGE = 'Could not reach the engine.';
const RETRY_INTERVAL_MS = 15 * 60_000;

export function attemptRouting(request: FakeRequest, lead: Lead): Schemas['RoutingResultRead'] {
  const { draft, switches, integrations } = request;
  if (switches.isWorkflowEngineFailing) {
    draft.put('leads', { ...lead, routingStatus: 'pending' });
    return { ownerId: null, error: ENGINE_FAILURE_MESSAGE };
  }
  const ownerId = integrations.routedOwnerId ?? lead.ownerId;
  draft.put('leads', { ...lead, routingStatus: 'routed', ownerId });
  return { ownerId, error: null };
}

/** The fake has no worker, so the first attempt is part of the create. */
export function routeNewLead(request: FakeRequest, lead: Lead): void {
  const isWithCreator = lead.ownerId === request.user.id;
  if (request.integrations.byKind.workflow.enabled && isWithCreator) attemptRouting(request, lead);
}

export function getRoutingProgress(request: FakeRequest, leadId: string): RoutingProgress {
  const { routingStatus, createdAt } = getReadable(request, 'leads', leadId);
  if (routingStatus !== 'pending') throw createRuleError('routing_not_pending');
  const nextAttemptAt = new Date(Date.parse(createdAt) + RETRY_INTERVAL_MS).toISOString();
  return { attemptCount: 1, nextAttemptAt, lastError: ENGINE_FAILURE_MESSAGE };
}
